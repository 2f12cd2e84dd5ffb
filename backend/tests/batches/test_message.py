import pytest

from kkachi.batches.message import classify_message, prepare_message, render_body
from kkachi.errors import ValidationFailedError
from kkachi.text import count_bytes
from tests.support.rule_cases import parametrize_cases

LMS_BODY = "가" * 46


def prepare_text_message(body, *, title=None, student_name_lists=(["민지"],)):
    return prepare_message(body=body, title=title, image_count=0, student_name_lists=student_name_lists)


@parametrize_cases("renderBody")
def test_render_body_matches_the_shared_case(case):
    assert render_body(case["body"], case["studentNames"]) == case["expected"]


@parametrize_cases("classifyMessage")
def test_classify_message_matches_the_shared_case(case):
    byte_count = count_bytes(case["body"])

    message_type = classify_message(byte_count=byte_count, image_count=case["imageCount"])

    assert {"byteCount": byte_count, "type": message_type} == case["expected"]


def test_type_follows_the_longest_rendered_body():
    message = prepare_text_message("[학생]" + "a" * 84, student_name_lists=[["민지"], ["민지", "민준"]])

    assert (message.byte_count, message.type) == (94, "LMS")


def test_title_is_dropped_from_an_sms():
    assert prepare_text_message("휴원", title="안내").title is None


def test_title_of_40_bytes_is_kept_with_an_lms():
    assert prepare_text_message(LMS_BODY, title="가" * 20).title == "가" * 20


def test_line_break_in_a_title_becomes_a_space():
    assert prepare_text_message(LMS_BODY, title="휴원\r\n안내\n").title == "휴원 안내"


@pytest.mark.parametrize(
    ("arguments", "expected_code"),
    [
        ({"body": " \n"}, "blankBody"),
        ({"body": "[Student] ", "student_name_lists": [["민지"], []]}, "blankBody"),
        ({"body": "a" * 2001}, "bodyTooLong"),
        ({"body": "a" * 1997 + "[Student]"}, "bodyTooLong"),
        ({"body": LMS_BODY, "title": "가" * 20 + "a"}, "titleTooLong"),
        ({"body": LMS_BODY, "title": "[학생] 안내"}, "placeholderInTitle"),
        ({"body": "[Student]", "student_name_lists": [["Zoé"]]}, "unsupportedCharacters"),
    ],
)
def test_invalid_message_is_refused_with_its_code(arguments, expected_code):
    with pytest.raises(ValidationFailedError) as raised:
        prepare_text_message(**arguments)

    assert raised.value.code == expected_code


def test_unsupported_characters_of_title_and_body_are_named_together():
    with pytest.raises(ValidationFailedError) as raised:
        prepare_text_message(LMS_BODY + "😊", title="✅")

    assert raised.value.details == {"characters": ["✅", "😊"]}
