"""Composes mail as text and HTML in the user's language.

No mail holds the display name, since anyone can register with another person's address.
"""

from collections.abc import Mapping

from shutterbeam.accounts.templating import catalog, render_template
from shutterbeam.core.mail import MAIL_ERRORS, send_mail
from shutterbeam.core.outages import OUTAGE_ERRORS
from shutterbeam.core.translations import Language

MAIL_TASK_ERRORS = MAIL_ERRORS + OUTAGE_ERRORS


def send_account_mail(
    recipient: str,
    language: Language,
    name: str,
    *,
    action_url: str | None = None,
    details: Mapping[str, str] | None = None,
) -> None:
    """Send the messages under `mail.<name>`. `details` maps message keys to a table's values."""
    context = {"key": f"mail.{name}", "action_url": action_url, "details": details or {}}
    send_mail(
        recipient,
        subject=catalog.get_translator(language)(f"mail.{name}.subject"),
        text=render_template("mail.txt", language, **context),
        html=render_template("mail.html", language, **context),
    )
