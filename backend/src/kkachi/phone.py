"""Korean mobile numbers: 010 followed by 7 or 8 digits."""

import re
import unicodedata

MOBILE_NUMBER_PATTERN = re.compile(r"(?:\+?820?|0)(10[0-9]{7,8})")
# Spaces, dots, parentheses, dashes, and the invisible marks that address books put around a number.
SEPARATOR_PATTERN = re.compile(r"[\s.()\-\u2010-\u2015\u2212\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]")


def normalize_phone(text: str) -> str | None:
    """Return `text` in E.164 form, or None if it is not a Korean mobile number."""
    compact_text = SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKC", text))
    match = MOBILE_NUMBER_PATTERN.fullmatch(compact_text)
    return f"+82{match[1]}" if match else None


def format_phone(phone: str) -> str:
    """Return the national form of the E.164 mobile number `phone`, such as 010-2345-6789."""
    subscriber_digits = phone.removeprefix("+8210")
    return f"010-{subscriber_digits[:-4]}-{subscriber_digits[-4:]}"
