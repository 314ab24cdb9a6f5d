"""Verifies the transactions and notifications that the App Store signs. Makes no network call."""

import json
from base64 import b64decode
from dataclasses import replace
from datetime import datetime
from fractions import Fraction
from typing import Any

from cryptography import x509
from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.hashes import SHA256
from jose import JOSEError, jws
from OpenSSL import crypto
from pydantic import ValidationError

from shutterbeam.core.schemas import Schema
from shutterbeam.credits.errors import InvalidReceiptError, StoreUnavailableError
from shutterbeam.credits.models import Store
from shutterbeam.credits.settings import get_credit_settings
from shutterbeam.credits.stores.verified_purchase import VerifiedPurchase

# Apple's root also issues developers' certificates; these extensions mark the App Store's own.
SIGNER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
FULL_REVOCATION = 100_000
PURCHASE_NOTIFICATION_TYPES = ("ONE_TIME_CHARGE", "REFUND", "REFUND_REVERSED")


class SignedPayload(Schema):
    signed_date: datetime


class Transaction(SignedPayload):
    transaction_id: str
    bundle_id: str
    environment: str
    product_id: str
    type: str
    quantity: int = 1
    app_account_token: str | None = None
    revocation_date: datetime | None = None
    revocation_percentage: int = FULL_REVOCATION


def verify_chain(encoded_chain: list[str], signed_at: datetime) -> x509.Certificate:
    """Return the signer's certificate if it chained to the trusted root at `signed_at`."""
    signer, intermediate, root = (
        x509.load_der_x509_certificate(b64decode(encoded)) for encoded in encoded_chain
    )
    if root.fingerprint(SHA256()).hex() != get_credit_settings().app_store_root_fingerprint:
        raise InvalidReceiptError("The signature does not chain to APP_STORE_ROOT_FINGERPRINT")
    signer.verify_directly_issued_by(intermediate)
    signer.extensions.get_extension_for_oid(SIGNER_OID)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)

    trust_store = crypto.X509Store()
    trust_store.add_cert(crypto.X509.from_cryptography(root))
    trust_store.set_time(signed_at)
    crypto.X509StoreContext(
        trust_store,
        crypto.X509.from_cryptography(signer),
        [crypto.X509.from_cryptography(intermediate)],
    ).verify_certificate()
    return signer


def verify_signature(signed_data: str) -> dict[str, Any]:
    """Return the payload of a JWS that the App Store signed."""
    try:
        unverified = SignedPayload.model_validate_json(jws.get_unverified_claims(signed_data))
        signer = verify_chain(jws.get_unverified_header(signed_data)["x5c"], unverified.signed_date)
        return dict(json.loads(jws.verify(signed_data, signer.public_key(), ["ES256"])))
    except (
        JOSEError,
        InvalidSignature,
        KeyError,
        TypeError,
        ValueError,
        crypto.X509StoreContextError,
        x509.ExtensionNotFound,
    ) as error:
        raise InvalidReceiptError("The App Store signature is malformed or invalid") from error


def verify_transaction(signed_transaction: str) -> VerifiedPurchase:
    bundle_id = get_credit_settings().app_store_bundle_id
    if bundle_id is None:
        raise StoreUnavailableError("APP_STORE_BUNDLE_ID is not set")
    try:
        transaction = Transaction.model_validate(verify_signature(signed_transaction))
    except ValidationError as error:
        raise InvalidReceiptError("The signed payload is not a transaction") from error
    if transaction.bundle_id != bundle_id or transaction.type != "Consumable":
        raise InvalidReceiptError(f"The transaction is not for a consumable of {bundle_id}")

    revocation = transaction.revocation_percentage if transaction.revocation_date else 0
    return VerifiedPurchase(
        store=Store.APPLE,
        transaction_id=transaction.transaction_id,
        order_id=transaction.transaction_id,
        product_id=transaction.product_id,
        quantity=transaction.quantity,
        account_id=transaction.app_account_token,
        is_test=transaction.environment != "Production",
        refunded_share=Fraction(revocation, FULL_REVOCATION),
        reported_at=transaction.signed_date,
    )


def verify_notification(signed_payload: str) -> VerifiedPurchase | None:
    """Return the transaction of a Version 2 notification, or None if its type changes nothing."""
    notification = verify_signature(signed_payload)
    notification_type = notification.get("notificationType")
    if notification_type not in PURCHASE_NOTIFICATION_TYPES:
        return None
    purchase = verify_transaction(notification["data"]["signedTransactionInfo"])
    if notification_type == "REFUND_REVERSED":
        return replace(purchase, refunded_share=Fraction(0))
    return purchase
