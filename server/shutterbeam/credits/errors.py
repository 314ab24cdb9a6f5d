from shutterbeam.core.errors import ApiError


class PromoCodeUnknownError(ApiError):
    status_code = 404
    code = "promo_unknown"


class PromoCodeAlreadyUsedError(ApiError):
    status_code = 409
    code = "promo_already_used"


class PromoCodeExpiredError(ApiError):
    status_code = 410
    code = "promo_expired"


class PromoCodeUsedUpError(ApiError):
    status_code = 410
    code = "promo_used_up"


class PurchaseOfAnotherUserError(ApiError):
    status_code = 403
    code = "purchase_of_another_user"


class PurchasePendingError(ApiError):
    status_code = 409
    code = "purchase_pending"


class PurchaseRevokedError(ApiError):
    status_code = 410
    code = "purchase_revoked"


class InvalidReceiptError(ApiError):
    status_code = 422
    code = "invalid_receipt"


class StoreUnavailableError(ApiError):
    status_code = 503
    code = "store_unavailable"
