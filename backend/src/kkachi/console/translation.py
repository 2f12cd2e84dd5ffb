"""English is the source language. Every `locales/<language>/*.po` file is compiled when it is first used."""

from enum import StrEnum
from functools import cache
from io import BytesIO
from pathlib import Path

from babel import negotiate_locale
from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po
from babel.support import Translations
from fastapi import Request

LOCALES_DIRECTORY = Path(__file__).parent / "locales"
LANGUAGE_COOKIE = "kkachi_language"


class Language(StrEnum):
    KOREAN = "ko"
    ENGLISH = "en"


def get_language(request: Request) -> Language:
    """Return the chosen language, else the browser's, else Korean."""
    browser_tags = [
        item.split(";")[0].strip() for item in request.headers.get("accept-language", "").split(",")
    ]
    preferred_tags = [request.cookies.get(LANGUAGE_COOKIE, ""), *browser_tags]
    tag = negotiate_locale(preferred_tags, list(Language), sep="-", aliases={})
    return Language(tag.lower()) if tag else Language.KOREAN


@cache
def load_translations(language: Language) -> Translations:
    catalogs = [compile_catalog(path) for path in sorted(LOCALES_DIRECTORY.glob(f"{language}/*.po"))]
    # The first catalog supplies the plural rule.
    translations = catalogs[0] if catalogs else Translations()
    for catalog in catalogs[1:]:
        translations.merge(catalog)
    return translations


def compile_catalog(path: Path) -> Translations:
    compiled_file = BytesIO()
    with path.open("rb") as source_file:
        write_mo(compiled_file, read_po(source_file, locale=path.parent.name, abort_invalid=True))
    compiled_file.seek(0)
    return Translations(compiled_file)


def translate_text(request: Request, text: str, **parameters: object) -> str:
    """Translate `text` and fill its `%(name)s` placeholders, as `_()` does in a template."""
    return load_translations(get_language(request)).gettext(text) % parameters
