"""Languages of the server's pages and mail, and their JSON message catalogs."""

import json
from collections.abc import Callable
from pathlib import Path
from typing import Literal, cast, get_args

from babel import negotiate_locale

Language = Literal["en", "th", "ja"]
LANGUAGES: tuple[Language, ...] = get_args(Language)
DEFAULT_LANGUAGE: Language = "en"


def negotiate_language(accept_language: str | None) -> Language:
    """Return the first supported language of an Accept-Language header, or the default."""
    preferred = [item.split(";")[0].strip() for item in (accept_language or "").lower().split(",")]
    match = negotiate_locale(preferred, LANGUAGES, sep="-", aliases={})
    return cast(Language, match or DEFAULT_LANGUAGE)


class Catalog:
    """The messages of a directory that holds one flat `<language>.json` file per language."""

    def __init__(self, directory: Path) -> None:
        self.messages: dict[Language, dict[str, str]] = {
            language: json.loads((directory / f"{language}.json").read_text(encoding="utf-8"))
            for language in LANGUAGES
        }

    def get_translator(self, language: Language) -> Callable[..., str]:
        """Return `translate(key, **values)`, which fills the message's `{placeholders}`."""

        def translate(key: str, **values: object) -> str:
            return self.messages[language][key].format(**values)

        return translate
