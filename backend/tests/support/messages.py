"""The console's source strings and their Korean catalogs."""

from pathlib import Path

from babel.messages.extract import DEFAULT_KEYWORDS, extract_from_dir
from babel.messages.pofile import read_po

import kkachi
from kkachi.console.translation import LOCALES_DIRECTORY

EXTRACTION_METHODS = [("**.py", "python"), ("**.html", "jinja2.ext:babel_extract")]
KEYWORDS = DEFAULT_KEYWORDS | {"translate_text": (2,)}


def extract_source_messages():
    """Return (path, message id) pairs. The id of a plural message is a tuple."""
    source_directory = Path(kkachi.__file__).parent
    options = {"**.html": {"silent": "false"}}
    return [
        (path, tuple(filter(None, message)) if isinstance(message, tuple) else message)
        for path, _, message, _, _ in extract_from_dir(
            source_directory, EXTRACTION_METHODS, options, KEYWORDS
        )
    ]


def read_korean_messages():
    messages = []
    for path in LOCALES_DIRECTORY.glob("ko/*.po"):
        with path.open("rb") as catalog_file:
            messages += [message for message in read_po(catalog_file, locale="ko") if message.id]
    return messages
