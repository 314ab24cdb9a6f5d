from pathlib import Path

import pytest

import shutterbeam
from shutterbeam.core.translations import LANGUAGES, Catalog, negotiate_language

PACKAGE_DIRECTORY = Path(shutterbeam.__file__).parent
CATALOG_DIRECTORIES = sorted(path.parent for path in PACKAGE_DIRECTORY.rglob("en.json"))


def list_keys(messages):
    """Thai and Japanese have no singular form."""
    return {key for key in messages if not key.endswith("_one")}


@pytest.mark.parametrize("language", LANGUAGES[1:])
@pytest.mark.parametrize("directory", CATALOG_DIRECTORIES, ids=lambda path: path.parent.name)
def test_language_has_every_key(directory, language):
    messages = Catalog(directory).messages

    assert list_keys(messages[language]) == list_keys(messages["en"])


@pytest.mark.parametrize(
    ("header", "expected_language"),
    [(None, "en"), ("fr", "en"), ("TH-th", "th"), ("fr, ja-JP;q=0.8, en;q=0.5", "ja")],
)
def test_first_supported_language_is_chosen(header, expected_language):
    assert negotiate_language(header) == expected_language
