from shutterbeam.core.errors import ApiError


class FaceSearchDisabledError(ApiError):
    status_code = 403
    code = "face_search_disabled"


class FaceSearchEndedError(ApiError):
    status_code = 410
    code = "face_search_ended"


class ConsentRequiredError(ApiError):
    status_code = 422
    code = "consent_required"


class InvalidSelfieError(ApiError):
    status_code = 422
    code = "invalid_selfie"


class NoFaceError(ApiError):
    status_code = 422
    code = "no_face"


class MatchNotFoundError(ApiError):
    status_code = 404
    code = "match_not_found"
