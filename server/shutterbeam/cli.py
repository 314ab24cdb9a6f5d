"""Commands for the server's operator: `python -m shutterbeam.cli --help`."""

from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID, uuid4

import typer
from rich.console import Console
from rich.table import Table
from sqlalchemy import Text, cast, or_, select
from sqlalchemy.orm import Session

import shutterbeam.models  # noqa: F401
from shutterbeam.accounts.locking import lock_user
from shutterbeam.accounts.models import User
from shutterbeam.accounts.schemas import normalize_email
from shutterbeam.core.database import create_session, get_current_time
from shutterbeam.credits import promo_codes, service
from shutterbeam.credits.models import PromoCode

MAX_CREDITS = 1_000_000
MAX_USES = 1_000_000_000
MAX_CODE_LENGTH = 32

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.command()
def create_promo_code(
    code: Annotated[str, typer.Argument(help="Letters, digits and hyphens; case is ignored.")],
    credits: Annotated[int, typer.Option(min=1, max=MAX_CREDITS, help="Credits per redemption.")],
    max_uses: Annotated[int, typer.Option(min=1, max=MAX_USES, help="Users who can redeem it.")],
    last_day: Annotated[
        datetime, typer.Option(formats=["%Y-%m-%d"], help="Valid to the end of this day in UTC.")
    ],
) -> None:
    """Create a promo code that each user can redeem once."""
    code = promo_codes.normalize_code(code)
    if not code.replace("-", "").isalnum() or len(code) > MAX_CODE_LENGTH:
        raise typer.BadParameter(
            f"must be 1 to {MAX_CODE_LENGTH} letters, digits or hyphens", param_hint="CODE"
        )
    expires_at = last_day.replace(hour=23, minute=59, second=59, tzinfo=UTC)
    if expires_at <= get_current_time():
        raise typer.BadParameter("is in the past", param_hint="--last-day")
    with create_session() as database:
        if not promo_codes.create_promo_code(database, code, credits, max_uses, expires_at):
            raise typer.BadParameter(f"{code} already exists", param_hint="CODE")
    typer.echo(f"Created {code}: {credits} credits, {max_uses} uses, until {last_day:%Y-%m-%d}")


@app.command()
def list_promo_codes() -> None:
    """List every promo code, newest first."""
    table = Table("Code", "Credits", "Uses", "Expires (UTC)", box=None)
    with create_session() as database:
        for promo in database.scalars(select(PromoCode).order_by(PromoCode.created_at.desc())):
            uses = f"{promo.use_count}/{promo.max_uses}"
            table.add_row(
                promo.code, str(promo.credits), uses, f"{promo.expires_at:%Y-%m-%d %H:%M}"
            )
    Console().print(table)


def resolve_user_id(database: Session, account: str) -> UUID:
    identifier = normalize_email(account)
    users = database.scalars(
        select(User).where(or_(User.email == identifier, cast(User.id, Text) == identifier))
    ).all()
    if not users:
        raise typer.BadParameter(f"no account matches {account}", param_hint="ACCOUNT")
    if len(users) > 1:
        choices = ", ".join(f"{user.id} ({user.sign_in_method})" for user in users)
        raise typer.BadParameter(f"matches several; pass one of {choices}", param_hint="ACCOUNT")
    return users[0].id


@app.command()
def grant_credits(
    account: Annotated[str, typer.Argument(help="The user's email address or id.")],
    credits: Annotated[int, typer.Argument(min=1, max=MAX_CREDITS)],
    note: Annotated[str | None, typer.Option(help="Shown in the user's history.")] = None,
) -> None:
    """Give a user free credits."""
    with create_session() as database:
        user = lock_user(database, resolve_user_id(database, account))
        service.grant_credits(database, user, credits, f"operator/{uuid4()}", note)
        database.commit()
    typer.echo(f"Granted {credits} credits to {user.email}; the balance is {user.credit_balance}")


if __name__ == "__main__":
    app()
