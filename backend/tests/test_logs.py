import json

import httpx2
import pytest

from dev.processes import find_free_port, run_api
from kkachi.logs import redact_personal_data


@pytest.mark.parametrize("phone", ["+821023456789", "821023456789", "01023456789", "010-2345-6789"])
def test_phone_number_is_masked(phone):
    event = redact_personal_data(None, "info", {"detail": f"550 <{phone}@sms.example> unknown"})

    assert event == {"detail": "550 <010-****-6789@sms.example> unknown"}


@pytest.mark.parametrize("template", ["<sms-{}@example>", "<{}_mms@example>", "번호{}는", r"Unknown:\n{}"])
def test_phone_number_that_adjoins_other_text_is_masked(template):
    event = redact_personal_data(None, "info", {"error": template.format("01023456789")})

    assert event == {"error": template.format("010-****-6789")}


def test_id_that_contains_the_digits_of_a_phone_number_is_unchanged():
    request_id = "a01023456789bcdef0123456789abcde"

    assert redact_personal_data(None, "info", {"request_id": request_id}) == {"request_id": request_id}


def test_row_quoted_by_a_database_error_is_removed():
    exception = "CheckViolation: new row\nDETAIL:  Failing row contains (민지\n결석).\n[SQL: INSERT]"

    event = redact_personal_data(None, "error", {"exception": exception})

    assert event == {"exception": "CheckViolation: new row\n[SQL: INSERT]"}


def test_request_is_logged_as_json_with_its_id_and_without_its_query(settings, capfd):
    port = find_free_port()

    with run_api(settings, port=port):
        response = httpx2.get(f"http://127.0.0.1:{port}/health?name=Minji")

    output = capfd.readouterr()
    [line] = [line for line in map(json.loads, output.err.splitlines()[1:]) if line["event"] == "request"]
    assert (line["request_id"], line["path"], line["status"]) == (
        response.headers["x-request-id"],
        "/health",
        200,
    )
    assert "Minji" not in output.out + output.err
