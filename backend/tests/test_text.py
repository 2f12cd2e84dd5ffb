import sys

import pytest

from kkachi.text import count_bytes, find_unsupported_characters, is_character_supported, normalize_text
from tests.support.rule_cases import parametrize_cases


@parametrize_cases("normalizeText")
def test_normalize_text_matches_the_shared_case(case):
    assert normalize_text(case["input"]) == case["expected"]


@parametrize_cases("findUnsupportedCharacters")
def test_find_unsupported_characters_matches_the_shared_case(case):
    assert find_unsupported_characters(case["input"]) == case["expected"]


@pytest.mark.parametrize("character", ["\x07", "\x1b", "\x7f"])
def test_control_character_is_unsupported(character):
    assert find_unsupported_characters(f"a{character}\n") == [character]


def test_byte_count_equals_the_cp949_length_of_every_supported_character():
    supported_text = "".join(filter(is_character_supported, map(chr, range(min(sys.maxunicode, 0xFFFF)))))

    assert count_bytes(supported_text) == len(supported_text.encode("cp949"))
