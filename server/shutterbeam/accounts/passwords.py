import logging
import unicodedata
from functools import cache

from passlib.context import CryptContext

from shutterbeam.accounts.settings import get_account_settings

# passlib logs a traceback when it looks for a version attribute that bcrypt 4 does not have.
logging.getLogger("passlib.handlers.bcrypt").setLevel(logging.ERROR)


@cache
def get_password_context() -> CryptContext:
    # Plain bcrypt ignores every byte after the 72nd, which is 24 Thai or Japanese characters.
    return CryptContext(
        schemes=["bcrypt_sha256"],
        bcrypt_sha256__rounds=get_account_settings().password_hash_rounds,
    )


def normalize_password(password: str) -> str:
    """Keyboards encode the same accented or full-width character in different ways."""
    return unicodedata.normalize("NFKC", password)


def hash_password(password: str) -> str:
    return str(get_password_context().hash(normalize_password(password)))


def verify_password(password: str, password_hash: str | None) -> bool:
    """With no `password_hash`, take as long as a real comparison and return False."""
    return bool(get_password_context().verify(normalize_password(password), password_hash))
