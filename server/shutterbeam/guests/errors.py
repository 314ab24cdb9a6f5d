from shutterbeam.core.errors import ForbiddenError, NotFoundError


class EventNotAvailableError(NotFoundError):
    code = "event_not_available"

    def __init__(self) -> None:
        super().__init__("Event not available")


class PinNotEnteredError(ForbiddenError):
    code = "pin_not_entered"


class WrongPinError(ForbiddenError):
    code = "wrong_pin"


class InvalidSlideshowTokenError(ForbiddenError):
    code = "invalid_slideshow_token"


class OwnPhotosOnlyError(ForbiddenError):
    code = "own_photos_only"


class DownloadsDisabledError(ForbiddenError):
    code = "downloads_disabled"


class GuestFaceNotFoundError(NotFoundError):
    code = "guest_face_not_found"


class RemovalRequestNotFoundError(NotFoundError):
    code = "removal_request_not_found"
