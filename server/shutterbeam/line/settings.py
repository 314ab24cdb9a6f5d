from functools import cache
from typing import Self

from pydantic import Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

CREDENTIAL_NAMES = (
    "line_login_channel_id",
    "line_login_channel_secret",
    "line_messaging_channel_secret",
    "line_messaging_access_token",
)


class LineSettings(BaseSettings):
    """The server's LINE channels. Without credentials, LINE delivery is unavailable."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    line_login_channel_id: str = ""
    line_login_channel_secret: SecretStr = SecretStr("")
    line_messaging_channel_secret: SecretStr = SecretStr("")
    line_messaging_access_token: SecretStr = SecretStr("")

    line_api_url: str = "https://api.line.me"
    line_authorization_url: str = "https://access.line.me/oauth2/v2.1/authorize"
    # The upper bound keeps a push and its quota lookups within line.sending.LEASE_DURATION.
    line_timeout_seconds: float = Field(default=10, gt=0, le=15)

    @model_validator(mode="after")
    def reject_partial_credentials(self) -> Self:
        missing_names = [name.upper() for name in CREDENTIAL_NAMES if not getattr(self, name)]
        if 0 < len(missing_names) < len(CREDENTIAL_NAMES):
            raise ValueError(f"LINE delivery also needs {', '.join(missing_names)}")
        return self

    @property
    def has_channel(self) -> bool:
        return bool(self.line_login_channel_id)


@cache
def get_line_settings() -> LineSettings:
    return LineSettings()
