"""Base classes and field types of the API's request and response bodies."""

import unicodedata
from datetime import UTC, datetime
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, AwareDatetime, BaseModel, BeforeValidator, ConfigDict
from pydantic.alias_generators import to_camel

MIN_YEAR = 1900
MAX_YEAR = 2200

get_time_zone_names = cache(available_timezones)


class Schema(BaseModel):
    """A JSON body with camelCase keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class Page[Item](Schema):
    items: list[Item]
    cursor: str | None
    has_more: bool


def normalize_text(value: object) -> object:
    """Trim and NFC-normalize a string, and reject the characters that PostgreSQL cannot store."""
    if not isinstance(value, str):
        return value
    if any(character == "\0" or unicodedata.category(character) == "Cs" for character in value):
        raise ValueError("text must not contain NUL characters or unpaired surrogates")
    return unicodedata.normalize("NFC", value).strip()


def normalize_line(value: object) -> object:
    """Apply normalize_text, and replace each run of whitespace with one space."""
    text = normalize_text(value)
    return " ".join(text.split()) if isinstance(text, str) else text


def convert_to_utc(value: datetime) -> datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {value.year}")
    return value.astimezone(UTC)


def check_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("timeZone must be an IANA name such as Asia/Bangkok")
    return name


# Put these after the length constraints: Annotated[str, Field(max_length=80), SingleLine].
SingleLine = BeforeValidator(normalize_line)
MultiLine = BeforeValidator(normalize_text)

TimeZoneName = Annotated[str, AfterValidator(check_time_zone)]
Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
