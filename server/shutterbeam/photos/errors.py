from uuid import UUID

from shutterbeam.core.errors import ApiError, NotFoundError


class InsufficientCreditsError(ApiError):
    status_code = 402
    code = "insufficient_credits"


class PhotoNotFoundError(NotFoundError):
    code = "photo_not_found"


class RenditionNotFoundError(NotFoundError):
    code = "rendition_not_found"


class ExportNotFoundError(NotFoundError):
    code = "export_not_found"


class DuplicatePhotoError(ApiError):
    status_code = 409
    code = "duplicate_photo"

    def __init__(self, photo_id: UUID, *, is_deleted: bool) -> None:
        super().__init__(
            f"The file repeats photo {photo_id}" + (", which was deleted" if is_deleted else ""),
            details={"photoId": photo_id, "isDeleted": is_deleted},
        )


class UnknownSessionError(ApiError):
    status_code = 422
    code = "session_not_found"


class EmptyFileError(ApiError):
    status_code = 422
    code = "empty_file"
