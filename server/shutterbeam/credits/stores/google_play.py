"""A client of the Google Play Developer API (androidpublisher v3) for one-time products."""

from collections.abc import Iterator
from datetime import timedelta
from fractions import Fraction
from functools import cache, partial
from typing import Any

import httpx
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials

from shutterbeam.core.database import get_current_time
from shutterbeam.core.schemas import Schema
from shutterbeam.credits.errors import (
    InvalidReceiptError,
    PurchasePendingError,
    PurchaseRevokedError,
    StoreUnavailableError,
)
from shutterbeam.credits.models import Store
from shutterbeam.credits.settings import get_credit_settings
from shutterbeam.credits.stores.verified_purchase import VerifiedPurchase

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
HTTP_TIMEOUT_SECONDS = 10
# The API lists at most the last 30 days.
VOIDED_PURCHASE_PERIOD = timedelta(days=29)
# The statuses for a token that is malformed, for another product or no longer known.
INVALID_TOKEN_STATUSES = (400, 404, 410)

PURCHASED_STATE = 0
PENDING_STATE = 2
TEST_PURCHASE_TYPE = 0


class ProductPurchase(Schema):
    purchase_state: int
    consumption_state: int = 0
    order_id: str | None = None
    purchase_type: int | None = None
    quantity: int = 1
    obfuscated_external_account_id: str | None = None


class VoidedPurchase(Schema):
    purchase_token: str
    # Present only when a part of a multi-quantity purchase was refunded.
    voided_quantity: int | None = None


def is_configured() -> bool:
    settings = get_credit_settings()
    return bool(settings.google_play_package_name and settings.google_play_credentials_path)


@cache
def load_credentials() -> Credentials:
    path = get_credit_settings().google_play_credentials_path
    credentials: Credentials = Credentials.from_service_account_file(path, scopes=[SCOPE])  # type: ignore[no-untyped-call]
    return credentials


def get_access_token() -> str:
    credentials = load_credentials()
    if not credentials.valid:
        credentials.refresh(partial(Request(), timeout=HTTP_TIMEOUT_SECONDS))  # type: ignore[no-untyped-call]
    return str(credentials.token)


def call_api(method: str, path: str, parameters: dict[str, Any] | None = None) -> Any:
    if not is_configured():
        raise StoreUnavailableError(
            "GOOGLE_PLAY_PACKAGE_NAME and GOOGLE_PLAY_CREDENTIALS_PATH are not both set"
        )
    settings = get_credit_settings()
    base_url = f"{settings.google_play_api_url}/applications/{settings.google_play_package_name}"
    try:
        response = httpx.request(
            method,
            f"{base_url}/purchases/{path}",
            params=parameters,
            headers={"Authorization": f"Bearer {get_access_token()}"},
            timeout=HTTP_TIMEOUT_SECONDS,
        )
    except (GoogleAuthError, httpx.HTTPError) as error:
        raise StoreUnavailableError("Google Play could not be reached") from error
    if response.status_code in INVALID_TOKEN_STATUSES:
        raise InvalidReceiptError(f"Google Play refused the token with {response.status_code}")
    if not response.is_success:
        raise StoreUnavailableError(f"Google Play answered with {response.status_code}")
    return response.json() if response.content else None


def fetch_purchase(product_id: str, token: str) -> ProductPurchase:
    return ProductPurchase.model_validate(call_api("GET", f"products/{product_id}/tokens/{token}"))


def verify_purchase(product_id: str, token: str) -> VerifiedPurchase:
    purchase = fetch_purchase(product_id, token)
    if purchase.purchase_state == PENDING_STATE:
        raise PurchasePendingError("The payment is not complete yet")
    if purchase.purchase_state != PURCHASED_STATE:
        raise PurchaseRevokedError("The purchase was cancelled or refunded")
    return VerifiedPurchase(
        store=Store.GOOGLE,
        transaction_id=token,
        order_id=purchase.order_id,
        product_id=product_id,
        quantity=purchase.quantity,
        account_id=purchase.obfuscated_external_account_id,
        is_test=purchase.purchase_type == TEST_PURCHASE_TYPE,
        refunded_share=Fraction(0),
        reported_at=get_current_time(),
        needs_consumption=purchase.consumption_state == 0,
    )


def consume_purchase(product_id: str, token: str) -> None:
    """Consume the purchase unless the app has done so or it was cancelled."""
    purchase = fetch_purchase(product_id, token)
    if purchase.purchase_state == PURCHASED_STATE and purchase.consumption_state == 0:
        call_api("POST", f"products/{product_id}/tokens/{token}:consume")


def iterate_voided_purchases() -> Iterator[VoidedPurchase]:
    start_time = get_current_time() - VOIDED_PURCHASE_PERIOD
    parameters: dict[str, Any] = {
        "startTime": int(start_time.timestamp() * 1000),
        "includeQuantityBasedPartialRefund": "true",
    }
    while True:
        page = call_api("GET", "voidedpurchases", parameters)
        yield from map(VoidedPurchase.model_validate, page.get("voidedPurchases", []))
        next_page_token = page.get("tokenPagination", {}).get("nextPageToken")
        if not next_page_token:
            return
        parameters["token"] = next_page_token
