from uuid import uuid4

from shutterbeam.accounts.locking import lock_user
from shutterbeam.core.database import create_session
from shutterbeam.credits.service import charge_photo


def redeem_code(account, code):
    return account.post("/credits/redeem", json={"code": code})


def submit_receipt(account, store, receipt, product_id="credits_100"):
    body = {"store": store, "productId": product_id, "receipt": receipt}
    return account.post("/credits/purchases", json=body)


def spend_credits(account, photo_count, event=None):
    """Charge for photos without uploading them."""
    event = event or account.create_event()
    with create_session() as database:
        user = lock_user(database, account.id)
        for _ in range(photo_count):
            charge_photo(database, user, event["id"], event["name"], uuid4())
        database.commit()


def list_ledger(account, *field_names, **parameters):
    """Return the named fields of each ledger entry, newest first."""
    entries = account.get("/credits/ledger", params=parameters).raise_for_status().json()["items"]
    return [tuple(entry[name] for name in field_names) for entry in entries]
