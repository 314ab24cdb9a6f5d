"""Plays the App Store: signs the transaction of an order, and notifies the server of a refund."""

import os
import secrets
import time
from pathlib import Path
from typing import Any
from uuid import uuid4

import httpx
from fastapi import APIRouter
from jose import jwt

from dev.app_store_signer import AppStoreSigner, create_signer
from dev.keys import write_once
from shutterbeam.core.schemas import Schema

BUNDLE_ID = "app.shutterbeam"

router = APIRouter()


class Order(Schema):
    product_id: str
    account_id: str


class Receipt(Schema):
    receipt: str


def load_signer() -> AppStoreSigner:
    return AppStoreSigner.model_validate_json(Path(os.environ["APP_STORE_SIGNER_PATH"]).read_text())


def get_epoch_milliseconds() -> int:
    return int(time.time() * 1000)


def create_transaction(product_id: str, account_id: str) -> dict[str, Any]:
    return {
        "transactionId": str(2 * 10**15 + secrets.randbelow(10**15)),
        "bundleId": BUNDLE_ID,
        "environment": "Production",
        "productId": product_id,
        "type": "Consumable",
        "quantity": 1,
        "appAccountToken": account_id,
        "signedDate": get_epoch_milliseconds(),
    }


def sign_notification(notification_type: str, transaction: dict[str, Any]) -> str:
    signer = load_signer()
    return signer.sign(
        {
            "notificationType": notification_type,
            "notificationUUID": str(uuid4()),
            "version": "2.0",
            "signedDate": transaction["signedDate"],
            "data": {"bundleId": BUNDLE_ID, "signedTransactionInfo": signer.sign(transaction)},
        }
    )


@router.post("/orders")
def create_order(order: Order) -> Receipt:
    transaction = create_transaction(order.product_id, order.account_id)
    return Receipt(receipt=load_signer().sign(transaction))


@router.post("/refunds", status_code=204)
def refund_order(order: Receipt) -> None:
    now = get_epoch_milliseconds()
    changes = {"signedDate": now, "revocationDate": now}
    httpx.post(
        f"{os.environ['PUBLIC_BASE_URL']}/credits/app-store/notifications",
        json={
            "signedPayload": sign_notification(
                "REFUND", jwt.get_unverified_claims(order.receipt) | changes
            )
        },
    ).raise_for_status()


def create_environment(base_url: str, data_directory: Path) -> dict[str, str]:
    path = data_directory / "app-store-signer.json"
    signer = AppStoreSigner.model_validate_json(write_once(path, create_signer().model_dump_json()))
    return {
        "APP_STORE_BUNDLE_ID": BUNDLE_ID,
        "APP_STORE_ROOT_FINGERPRINT": signer.root_fingerprint,
        "APP_STORE_SIGNER_PATH": str(path),
    }
