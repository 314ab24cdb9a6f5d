from functools import cache

from pydantic import EmailStr, Field
from pydantic_settings import BaseSettings


class GuestSettings(BaseSettings):
    # The first three apply to each API process.
    guest_image_cache_megabytes: int = Field(default=64, ge=4)
    guest_max_sockets: int = Field(default=10_000, ge=1)
    guest_max_sockets_per_event: int = Field(default=3_000, ge=1)
    # The operator's address, which the privacy page shows.
    privacy_contact_email: EmailStr | None = None


@cache
def get_guest_settings() -> GuestSettings:
    return GuestSettings()
