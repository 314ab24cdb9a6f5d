from functools import cache
from typing import Self

from pydantic import Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class AccountSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    password_hash_rounds: int = Field(default=12, ge=4, le=20)

    # Per IP address.
    login_address_limit: str = "60/10 minutes"
    registration_address_limit: str = "20/hour"
    account_mail_address_limit: str = "20/hour"
    # Per account or email address.
    password_attempt_limit: str = "10/5 minutes"
    account_mail_limit: str = "5/hour"

    # The only addresses to which a social sign-in returns its code.
    sign_in_redirect_uris: list[str] = ["shutterbeam://sign-in"]

    google_client_id: str | None = None
    google_client_secret: SecretStr | None = None
    google_authorization_url: str = "https://accounts.google.com/o/oauth2/v2/auth"
    google_token_url: str = "https://oauth2.googleapis.com/token"
    google_keys_url: str = "https://www.googleapis.com/oauth2/v3/certs"

    apple_services_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None
    apple_auth_url: str = "https://appleid.apple.com/auth"

    @model_validator(mode="after")
    def reject_partial_provider(self) -> Self:
        for names in (
            ("google_client_id", "google_client_secret"),
            ("apple_services_id", "apple_team_id", "apple_key_id", "apple_private_key"),
        ):
            missing_names = [name.upper() for name in names if getattr(self, name) is None]
            if 0 < len(missing_names) < len(names):
                raise ValueError(f"A sign-in provider also needs {', '.join(missing_names)}")
        return self


@cache
def get_account_settings() -> AccountSettings:
    return AccountSettings()
