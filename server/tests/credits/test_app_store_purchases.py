import json
from concurrent.futures import ThreadPoolExecutor

import pytest
from jose import jws
from jose.utils import base64url_encode

from dev.app_store_signer import AppStoreSigner, create_signer
from dev.stand_ins.app_store import create_transaction, load_signer, sign_notification
from shutterbeam.credits.settings import CreditSettings
from tests.support.account import PASSWORD
from tests.support.credits import list_ledger, spend_credits, submit_receipt
from tests.support.mail import Inbox
from tests.support.responses import get_error

INVALID_RECEIPT = (422, "invalid_receipt")


@pytest.fixture
def transaction(buyer):
    return create_transaction("credits_100", str(buyer.id))


@pytest.fixture
def submit(buyer, transaction):
    def submit_transaction(signer=None, **changes):
        return submit_receipt(buyer, "apple", (signer or load_signer()).sign(transaction | changes))

    return submit_transaction


@pytest.fixture
def notify(client, transaction):
    def send_notification(notification_type, seconds_later=1, **changes):
        signed_date = transaction["signedDate"] + seconds_later * 1000
        if notification_type == "REFUND":
            changes["revocationDate"] = signed_date
        payload = sign_notification(
            notification_type, transaction | {"signedDate": signed_date, **changes}
        )
        return client.post("/credits/app-store/notifications", json={"signedPayload": payload})

    return send_notification


def test_amount_comes_from_the_signed_product_and_quantity(submit):
    assert submit(productId="credits_500", quantity=2).json() == {"credits": 1000, "balance": 1000}


def test_replayed_receipt_grants_nothing(submit):
    submit()

    assert submit().json() == {"credits": 0, "balance": 100}


def test_concurrent_submissions_grant_once(submit):
    with ThreadPoolExecutor(6) as executor:
        credits = executor.map(lambda _index: submit().json()["credits"], range(6))

    assert sorted(credits) == [0, 0, 0, 0, 0, 100]


def test_purchase_sends_one_receipt_mail(buyer, submit, transaction, stand_ins_url, run_tasks):
    submit()
    submit()

    _verification, receipt = Inbox(stand_ins_url, run_tasks).list_messages(buyer.email)
    assert "Credits: 100" in receipt["text"].splitlines()
    assert transaction["transactionId"] in receipt["html"]


def test_receipt_of_another_user_returns_403(account, transaction):
    response = submit_receipt(account, "apple", load_signer().sign(transaction))

    assert get_error(response) == (403, "purchase_of_another_user")


def test_receipt_without_an_account_token_returns_403(submit):
    assert submit(appAccountToken=None).status_code == 403


def test_altered_payload_is_refused(buyer, transaction):
    header, _payload, signature = load_signer().sign(transaction).split(".")
    payload = base64url_encode(json.dumps(transaction | {"quantity": 10}).encode()).decode()

    response = submit_receipt(buyer, "apple", f"{header}.{payload}.{signature}")

    assert get_error(response) == INVALID_RECEIPT


@pytest.mark.parametrize("trusted_certificate_count", [0, 1, 2, 3])
def test_signature_by_an_untrusted_key_is_refused(submit, trusted_certificate_count):
    forger = create_signer()
    index = 3 - trusted_certificate_count
    chain = forger.chain[:index] + load_signer().chain[index:]

    response = submit(AppStoreSigner(private_key=forger.private_key, chain=chain))

    assert get_error(response) == INVALID_RECEIPT


@pytest.mark.parametrize("missing_marker", ["signer_oid", "intermediate_oid"])
def test_certificate_without_the_app_store_marker_is_refused(
    submit, change_setting, missing_marker
):
    signer = create_signer(**{missing_marker: None})
    change_setting("app_store_root_fingerprint", signer.root_fingerprint)

    assert get_error(submit(signer)) == INVALID_RECEIPT


def test_receipt_with_another_algorithm_is_refused(buyer, transaction):
    receipt = jws.sign(transaction, "secret", {"x5c": load_signer().chain}, "HS256")

    assert get_error(submit_receipt(buyer, "apple", receipt)) == INVALID_RECEIPT


@pytest.mark.parametrize("receipt", ["garbage", "e30.e30.e30", "W10.W10.W10"])
def test_malformed_receipt_is_refused(buyer, receipt):
    assert get_error(submit_receipt(buyer, "apple", receipt)) == INVALID_RECEIPT


@pytest.mark.parametrize(
    "changes",
    [
        {"bundleId": "com.example.other"},
        {"productId": "unknown"},
        {"type": "Non-Consumable"},
        {"environment": "Sandbox"},
        pytest.param({"signedDate": 1_500_000_000_000}, id="signed before the certificate"),
    ],
)
def test_transaction_with_a_wrong_field_is_refused(submit, changes):
    assert get_error(submit(**changes)) == INVALID_RECEIPT


def test_sandbox_purchase_is_granted_when_enabled(submit, change_setting):
    change_setting("accept_test_purchases", True)

    assert submit(environment="Sandbox").json()["credits"] == 100


def test_default_settings_do_not_trust_the_development_root(submit, change_setting):
    default_fingerprint = CreditSettings.model_fields["app_store_root_fingerprint"].default
    change_setting("app_store_root_fingerprint", default_fingerprint)

    assert get_error(submit()) == INVALID_RECEIPT


def test_refunded_receipt_is_refused_and_adds_nothing(buyer, submit, transaction):
    assert get_error(submit(revocationDate=transaction["signedDate"])) == (410, "purchase_revoked")
    assert buyer.get_balance() == 0


def test_refund_of_spent_credits_makes_the_balance_negative(buyer, submit, notify):
    submit()
    spend_credits(buyer, 30)

    notify("REFUND")

    assert buyer.get_balance() == -30
    assert list_ledger(buyer, "kind", "amount")[0] == ("refund", -100)


def test_negative_balance_blocks_uploads(buyer, submit, notify):
    submit()
    spend_credits(buyer, 1)
    notify("REFUND")

    assert buyer.upload(buyer.create_event()).status_code == 402


def test_repeated_refund_counts_once(buyer, submit, notify):
    submit()
    notify("REFUND")
    notify("REFUND", seconds_later=2)

    assert buyer.get_balance() == 0


def test_partial_refund_takes_its_share(buyer, submit, notify):
    submit()
    notify("REFUND", revocationPercentage=25_000)

    assert buyer.get_balance() == 75


def test_reversed_refund_restores_the_credits(buyer, submit, notify):
    submit()
    notify("REFUND")
    notify("REFUND_REVERSED", seconds_later=2)

    assert buyer.get_balance() == 100


def test_receipt_from_before_its_refund_grants_nothing(submit, notify):
    notify("REFUND")

    assert submit().json() == {"credits": 0, "balance": 0}


def test_charge_notification_grants_a_purchase_that_the_app_did_not_submit(buyer, notify):
    notify("ONE_TIME_CHARGE")

    assert buyer.get_balance() == 100


def test_other_notification_types_change_nothing(buyer, notify):
    assert notify("CONSUMPTION_REQUEST").status_code == 204
    assert buyer.get_balance() == 0


def test_notification_for_a_deleted_account_is_acknowledged(buyer, notify):
    buyer.post("/users/me/delete", json={"currentPassword": PASSWORD})

    assert notify("REFUND").status_code == 204


def test_forged_notification_is_refused(client, transaction):
    payload = create_signer().sign({"notificationType": "REFUND", **transaction})

    response = client.post("/credits/app-store/notifications", json={"signedPayload": payload})

    assert get_error(response) == INVALID_RECEIPT
