"""What the API, the workers and the FTP server do before they accept work."""

from shutterbeam.accounts.settings import get_account_settings
from shutterbeam.core.logs import configure_logging
from shutterbeam.core.mail import get_mail_settings
from shutterbeam.core.settings import get_settings
from shutterbeam.credits.settings import get_credit_settings
from shutterbeam.ftp.settings import get_ftp_settings
from shutterbeam.line.settings import get_line_settings

SETTINGS_LOADERS = [
    get_settings,
    get_mail_settings,
    get_account_settings,
    get_credit_settings,
    get_ftp_settings,
    get_line_settings,
]


def prepare_process() -> None:
    """Raise if a setting is missing or invalid, so that a bad deployment fails at its start."""
    for load_settings in SETTINGS_LOADERS:
        load_settings()
    configure_logging()
