"""Creates the demo account and the promo codes for development: `python -m dev.seed`."""

from datetime import UTC, datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

import shutterbeam.models  # noqa: F401
from shutterbeam.accounts.models import SignInMethod, User, format_auth_subject
from shutterbeam.accounts.passwords import hash_password
from shutterbeam.core.database import create_session
from shutterbeam.credits.promo_codes import create_promo_code

DEMO_EMAIL = "demo@example.com"
DEMO_PASSWORD = "shutterbeam-demo"
MAX_USES = 1_000_000
FUTURE_TIME = datetime(2100, 1, 1, tzinfo=UTC)
PAST_TIME = datetime(2020, 1, 1, tzinfo=UTC)


def seed_database(database: Session) -> None:
    """Add whatever is missing. Like any new account, the demo account starts with 0 credits."""
    database.execute(
        insert(User)
        .values(
            auth_subject=format_auth_subject(SignInMethod.EMAIL, DEMO_EMAIL),
            display_name="Demo Photographer",
            email=DEMO_EMAIL,
            is_email_verified=True,
            password_hash=hash_password(DEMO_PASSWORD),
        )
        .on_conflict_do_nothing()
    )
    database.commit()
    create_promo_code(database, "DEV10", 10, MAX_USES, FUTURE_TIME)
    create_promo_code(database, "DEV1000", 1000, MAX_USES, FUTURE_TIME)
    create_promo_code(database, "EXPIRED", 100, MAX_USES, PAST_TIME)


if __name__ == "__main__":
    with create_session() as session:
        seed_database(session)
