"""Plays Google's token endpoint and the purchase routes of the Play Developer API."""

import json
import os
import secrets
from pathlib import Path
from typing import Annotated, Any

from authlib.jose import JsonWebToken
from fastapi import APIRouter, Depends, Form, Header, HTTPException

from dev.keys import encode_private_key, generate_rsa_key
from dev.stand_ins.app_store import Order, Receipt

PACKAGE_NAME = "app.shutterbeam"
ACCESS_TOKEN = "development-access-token"
SCOPE = "https://www.googleapis.com/auth/androidpublisher"
VOIDED_PAGE_SIZE = 2
CANCELED_STATE = 1


class PlayOrder(Order):
    # Fields of the ProductPurchase resource that differ from a normal purchase.
    overrides: dict[str, Any] = {}  # noqa: RUF012


class Refund(Receipt):
    voided_quantity: int | None = None


def check_access_token(authorization: Annotated[str, Header()] = "") -> None:
    if authorization != f"Bearer {ACCESS_TOKEN}":
        raise HTTPException(401)


router = APIRouter()
api = APIRouter(
    prefix=f"/applications/{PACKAGE_NAME}/purchases", dependencies=[Depends(check_access_token)]
)
purchases: dict[str, dict[str, Any]] = {}
voided_purchases: list[dict[str, Any]] = []


@router.post("/token")
def issue_access_token(assertion: Annotated[str, Form()]) -> dict[str, Any]:
    credentials = json.loads(Path(os.environ["GOOGLE_PLAY_CREDENTIALS_PATH"]).read_text())
    if JsonWebToken(["RS256"]).decode(assertion, credentials["private_key"])["scope"] != SCOPE:
        raise HTTPException(400, "invalid_scope")
    return {"access_token": ACCESS_TOKEN, "token_type": "Bearer", "expires_in": 3600}


@router.post("/orders")
def create_order(order: PlayOrder) -> Receipt:
    token = f"{secrets.token_hex(12)}.AO-{secrets.token_urlsafe(48)}"
    purchases[token] = {
        "kind": "androidpublisher#productPurchase",
        "productId": order.product_id,
        "purchaseState": 0,
        "consumptionState": 0,
        "orderId": f"GPA.0000-0000-0000-{len(purchases):05}",
        "obfuscatedExternalAccountId": order.account_id,
        **order.overrides,
    }
    return Receipt(receipt=token)


@router.get("/orders/{token}")
def get_order(token: str) -> dict[str, Any]:
    return purchases[token]


@router.post("/refunds", status_code=204)
def refund_order(refund: Refund) -> None:
    voided_purchase: dict[str, Any] = {"purchaseToken": refund.receipt, "voidedReason": 1}
    if refund.voided_quantity is None:
        purchases[refund.receipt]["purchaseState"] = CANCELED_STATE
    else:
        voided_purchase["voidedQuantity"] = refund.voided_quantity
    voided_purchases.append(voided_purchase)


@api.get("/products/{product_id}/tokens/{token}")
def get_purchase(product_id: str, token: str) -> dict[str, Any]:
    if purchases.get(token, {}).get("productId") != product_id:
        raise HTTPException(400, "Invalid Value")
    return purchases[token]


@api.post("/products/{product_id}/tokens/{token}:consume", status_code=204)
def consume_purchase(product_id: str, token: str) -> None:
    get_purchase(product_id, token)["consumptionState"] = 1


@api.get("/voidedpurchases")
def list_voided_purchases(token: int = 0) -> dict[str, Any]:
    end_index = token + VOIDED_PAGE_SIZE
    page: dict[str, Any] = {"voidedPurchases": voided_purchases[token:end_index]}
    if end_index < len(voided_purchases):
        page["tokenPagination"] = {"nextPageToken": str(end_index)}
    return page


router.include_router(api)


def create_environment(base_url: str, data_directory: Path) -> dict[str, str]:
    credentials = {
        "type": "service_account",
        "client_email": "purchases@example.com",
        "private_key": encode_private_key(generate_rsa_key()),
        "token_uri": f"{base_url}/token",
    }
    data_directory.mkdir(parents=True, exist_ok=True)
    path = data_directory / "google-play-credentials.json"
    path.write_text(json.dumps(credentials))
    return {
        "GOOGLE_PLAY_PACKAGE_NAME": PACKAGE_NAME,
        "GOOGLE_PLAY_CREDENTIALS_PATH": str(path),
        "GOOGLE_PLAY_API_URL": base_url,
    }
