from shutterbeam.core.errors import ApiError, NotFoundError


class EventNotFoundError(NotFoundError):
    code = "event_not_found"


class UnknownPresetError(ApiError):
    status_code = 422
    code = "preset_not_found"


class UnknownCoverPhotoError(ApiError):
    status_code = 422
    code = "photo_not_found"


class PinRequiredError(ApiError):
    status_code = 422
    code = "event_pin_missing"


class FaceSearchRequiredError(ApiError):
    status_code = 422
    code = "face_search_required"
