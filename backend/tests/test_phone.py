import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from kkachi.phone import format_phone, normalize_phone
from tests.support.rule_cases import parametrize_cases

subscriber_digits = st.text("0123456789", min_size=7, max_size=8)


@parametrize_cases("normalizePhone")
def test_normalize_phone_matches_the_shared_case(case):
    assert normalize_phone(case["input"]) == case["expected"]


@pytest.mark.parametrize(
    ("phone", "expected"), [("+821023456789", "010-2345-6789"), ("+82102345678", "010-234-5678")]
)
def test_format_phone_returns_the_national_form(phone, expected):
    assert format_phone(phone) == expected


@seed(1)
@given(
    digits=subscriber_digits,
    prefix=st.sampled_from(["010", "+8210", "8210", "+82 (0)10"]),
    separator=st.sampled_from(["", " ", "-", ".", "\u2011", "\u00a0", "\u202d"]),
)
def test_every_spelling_of_a_number_normalizes_to_one_value(digits, prefix, separator):
    assert normalize_phone(separator.join([prefix, *digits])) == f"+8210{digits}"


@seed(1)
@given(digits=subscriber_digits)
def test_formatted_number_normalizes_back_to_itself(digits):
    assert normalize_phone(format_phone(f"+8210{digits}")) == f"+8210{digits}"
