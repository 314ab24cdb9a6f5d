from fastapi import APIRouter

from shutterbeam.accounts.dependencies import ClientAddress, CurrentUser
from shutterbeam.core.database import Database
from shutterbeam.core.errors import RateLimitedError, describe_errors
from shutterbeam.core.rate_limits import enforce_rate_limit
from shutterbeam.credits import errors
from shutterbeam.credits.promo_codes import redeem_promo_code
from shutterbeam.credits.schemas import CreditBalance, CreditGrant, PromoRedemption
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
