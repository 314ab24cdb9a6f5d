"""Raises the account rate limits, because test runs send every request from one address."""

from pathlib import Path

from fastapi import APIRouter

router = APIRouter()

LIMIT_NAMES = (
    "ACCOUNT_MAIL_ADDRESS_LIMIT",
    "LOGIN_ADDRESS_LIMIT",
    "PROMO_ADDRESS_LIMIT",
    "REGISTRATION_ADDRESS_LIMIT",
)


def create_environment(base_url: str, data_directory: Path) -> dict[str, str]:
    return {
        **dict.fromkeys(LIMIT_NAMES, "100000/minute"),
        "PASSWORD_ATTEMPT_LIMIT": "30/minute",
        "PASSWORD_HASH_ROUNDS": "4",
    }
