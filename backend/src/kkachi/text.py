"""What a Korean text message can carry: the CP949 character set."""

import unicodedata

ENCODING = "cp949"
# Characters that keyboards and word processors insert, mapped to their CP949 equivalent or to nothing.
LOOK_ALIKE_TABLE = str.maketrans(
    {
        **dict.fromkeys("\u00a0\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a\u202f", " "),
        **dict.fromkeys("\u2010\u2011\u2012\u2013\u2014\u2212", "-"),
        **dict.fromkeys("\u2022\u2219\u30fb", "·"),
        **dict.fromkeys("\r\u2028\u2029", "\n"),
        **dict.fromkeys("\u200b\u200c\u200d\u200e\u200f\u202a\u202b\u202c\u202d\u202e", None),
        **dict.fromkeys("\u2060\ufe0e\ufe0f\ufeff", None),
        "\u20a9": "\uffe6",
    }
)


def normalize_text(text: str) -> str:
    return unicodedata.normalize("NFC", text.replace("\r\n", "\n").translate(LOOK_ALIKE_TABLE))


def count_bytes(text: str) -> int:
    """Count 1 byte for an ASCII character and 2 for any other, as CP949 does."""
    ascii_count = len(text.encode("ascii", errors="ignore"))
    return 2 * len(text) - ascii_count


def find_unsupported_characters(text: str) -> list[str]:
    """Return each character of `text` that a message cannot carry, once, in order of appearance."""
    return [character for character in dict.fromkeys(text) if not is_character_supported(character)]


def is_character_supported(character: str) -> bool:
    if unicodedata.category(character) == "Cc":
        return character in "\n\t"
    return bool(character.encode(ENCODING, errors="ignore"))
