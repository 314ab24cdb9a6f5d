"""Settings that every server process needs, read from environment variables."""

import re
from functools import cache
from pathlib import Path
from typing import Literal

from limits import parse
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_WORDS = re.compile("change|develop|example|password|secret", re.IGNORECASE)


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=15, ge=1)
    redis_url: str
    s3_endpoint_url: str | None = None
    s3_region: str = "us-east-1"
    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr
    secret_key: SecretStr
    public_base_url: str = Field(pattern=r"^https?://")
    user_request_limit: str = "6000/minute"
    render_lease_seconds: int = Field(default=60, ge=5, le=60)
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    assets_directory: Path = Path(__file__).parents[2] / "assets"

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
            or PLACEHOLDER_WORDS.search(value)
        ):
            raise ValueError(
                f"SECRET_KEY must have at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("user_request_limit")
    @classmethod
    def check_rate_syntax(cls, limit: str) -> str:
        parse(limit)
        return limit

    @field_validator("public_base_url")
    @classmethod
    def remove_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")


@cache
def get_settings() -> Settings:
    return Settings()
