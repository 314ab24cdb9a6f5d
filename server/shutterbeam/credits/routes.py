from typing import Annotated

from fastapi import APIRouter, Query

from shutterbeam.accounts.dependencies import ClientAddress, CurrentUser
from shutterbeam.core.database import Database
from shutterbeam.core.errors import RateLimitedError, describe_errors
from shutterbeam.core.pagination import RequestedPage
from shutterbeam.core.rate_limits import enforce_rate_limit
from shutterbeam.core.schemas import Page, TimeZoneName
from shutterbeam.credits import errors
from shutterbeam.credits.ledger import fetch_ledger_page
from shutterbeam.credits.packs import CREDITS_BY_PRODUCT_ID
from shutterbeam.credits.promo_codes import redeem_promo_code
from shutterbeam.credits.purchases import handle_app_store_notification, submit_purchase
from shutterbeam.credits.schemas import (
    AppStoreNotification,
    CreditBalance,
    CreditGrant,
    CreditPack,
    CreditPackList,
    LedgerEntry,
    PromoRedemption,
    PurchaseSubmission,
)
from shutterbeam.credits.service import LOW_BALANCE
from shutterbeam.credits.settings import get_credit_settings

router = APIRouter(prefix="/credits", tags=["credits"])


@router.get("")
async def get_balance(user: CurrentUser) -> CreditBalance:
    return CreditBalance(balance=user.credit_balance, is_low=user.credit_balance <= LOW_BALANCE)


@router.post(
    "/redeem",
    responses=describe_errors(
        errors.PromoCodeUnknownError,
        errors.PromoCodeAlreadyUsedError,
        errors.PromoCodeExpiredError,
        errors.PromoCodeUsedUpError,
        RateLimitedError,
    ),
)
def redeem_code(
    redemption: PromoRedemption, user: CurrentUser, address: ClientAddress, database: Database
) -> CreditGrant:
    settings = get_credit_settings()
    enforce_rate_limit(settings.promo_address_limit, "promo-address", address)
    enforce_rate_limit(settings.promo_user_limit, "promo-user", user.id)
    return redeem_promo_code(database, user.id, redemption.code)


@router.get("/ledger")
def list_ledger_entries(
    user: CurrentUser,
    page: RequestedPage,
    database: Database,
    time_zone: Annotated[TimeZoneName, Query(alias="timeZone")] = "UTC",
) -> Page[LedgerEntry]:
    return fetch_ledger_page(database, user.id, time_zone, page)


@router.get("/packs")
async def list_packs(_user: CurrentUser) -> CreditPackList:
    return CreditPackList(
        packs=[
            CreditPack(product_id=product_id, credits=credits)
            for product_id, credits in CREDITS_BY_PRODUCT_ID.items()
        ]
    )


@router.post(
    "/purchases",
    responses=describe_errors(
        errors.PurchaseOfAnotherUserError,
        errors.PurchasePendingError,
        errors.PurchaseRevokedError,
        errors.InvalidReceiptError,
        errors.StoreUnavailableError,
        RateLimitedError,
    ),
)
def create_purchase(
    submission: PurchaseSubmission, user: CurrentUser, database: Database
) -> CreditGrant:
    """Verifies a store receipt and grants its credits once. Safe to repeat."""
    enforce_rate_limit(get_credit_settings().purchase_user_limit, "purchase", user.id)
    return submit_purchase(database, user.id, submission)


@router.post(
    "/app-store/notifications",
    status_code=204,
    responses=describe_errors(errors.InvalidReceiptError, errors.StoreUnavailableError),
)
def receive_app_store_notification(notification: AppStoreNotification, database: Database) -> None:
    """App Store Server Notifications, Version 2. Apple's signature authenticates the call."""
    handle_app_store_notification(database, notification.signed_payload)
