from functools import cache

from pydantic import FilePath
from pydantic_settings import BaseSettings, SettingsConfigDict

APPLE_ROOT_CA_G3_FINGERPRINT = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"


class CreditSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    promo_user_limit: str = "10/10 minutes"
    promo_address_limit: str = "100/hour"
    purchase_user_limit: str = "60/10 minutes"

    # Sandbox, TestFlight and license-tester purchases cost the buyer nothing.
    accept_test_purchases: bool = False

    app_store_bundle_id: str | None = None
    # SHA-256 of the only root certificate that App Store signatures may chain to.
    app_store_root_fingerprint: str = APPLE_ROOT_CA_G3_FINGERPRINT

    google_play_package_name: str | None = None
    google_play_credentials_path: FilePath | None = None
    google_play_api_url: str = "https://androidpublisher.googleapis.com/androidpublisher/v3"


@cache
def get_credit_settings() -> CreditSettings:
    return CreditSettings()
