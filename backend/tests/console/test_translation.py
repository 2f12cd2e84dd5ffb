import re
from collections import defaultdict

import pytest

from kkachi.console.rendering import get_environment
from kkachi.console.translation import Language
from kkachi.roster_import.problems import FileProblem, RowProblem
from kkachi.validation import InvalidValueError, ValueErrorCode
from tests.support.messages import extract_source_messages, read_korean_messages
from tests.support.pages import get_page_text


@pytest.fixture(scope="module")
def source_ids():
    # Templates pass these enums' values to `gettext`, where extraction cannot see them.
    problem_texts = {problem.value for problem in (*FileProblem, *RowProblem)}
    return {message_id for _, message_id in extract_source_messages() if message_id} | problem_texts


@pytest.fixture(scope="module")
def korean_messages():
    return read_korean_messages()


def get_first_form(text):
    return text if isinstance(text, str) else text[0]


def list_placeholders(text):
    return set(re.findall(r"%\(\w+\)[sd]", get_first_form(text)))


def test_every_english_string_has_a_korean_translation(source_ids, korean_messages):
    translated_ids = {message.id for message in korean_messages if get_first_form(message.string)}

    assert source_ids - translated_ids == set()


def test_every_korean_translation_is_used(source_ids, korean_messages):
    assert {message.id for message in korean_messages} - source_ids == set()


def test_translations_keep_their_placeholders(korean_messages):
    mismatched_ids = [
        message.id
        for message in korean_messages
        if list_placeholders(message.id) != list_placeholders(message.string)
    ]

    assert mismatched_ids == []


def test_catalogs_agree_on_a_string_that_they_share(korean_messages):
    translations_by_id = defaultdict(set)
    for message in korean_messages:
        translations_by_id[message.id].add(message.string)

    assert {key: texts for key, texts in translations_by_id.items() if len(texts) > 1} == {}


@pytest.mark.parametrize("code", ValueErrorCode)
def test_every_error_code_has_a_text(code):
    macros = get_environment(Language.KOREAN).get_template("macros/errors.html").module
    error = InvalidValueError(code, "message", limit=1, characters="x", student_id="x")

    assert re.search("[가-힣]", macros.describe_error(error))


@pytest.mark.parametrize(
    ("accept_language", "expected_text"),
    [("ko-KR,ko;q=0.9,en;q=0.8", "출석부"), ("en-US,en;q=0.9", "Overview"), ("ja", "출석부"), ("", "출석부")],
)
def test_the_language_follows_the_browser_and_defaults_to_korean(console, accept_language, expected_text):
    response = console.get("/admin/", headers={"Accept-Language": accept_language})

    assert expected_text in get_page_text(response)


def test_a_chosen_language_overrides_the_browser_on_the_same_page(console):
    response = console.get("/admin/language/ko", params={"next": "/admin/students"})

    assert "아직 학생이 없어요" in get_page_text(response)
