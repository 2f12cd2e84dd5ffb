"""The development stand-in, as a process that reports to a real API."""

import httpx2
import pytest

from dev.processes import LOOPBACK_HOST, find_free_port, run_api, run_python_module, wait_for_port
from dev.settings import build_environment
from dev.waiting import wait_until
from tests.delivery.rows import load_outcomes, load_state

PHONES = ["+821055510001", "+821055500177", "+821055500142", "+821055500199"]


@pytest.fixture(scope="module")
def stand_in_ports(settings):
    api_port, smtp_port, inbox_port = find_free_port(), find_free_port(), find_free_port()
    arguments = ["dev.gateway", f"--smtp-port={smtp_port}", f"--inbox-port={inbox_port}"]
    arguments.append(f"--api-url=http://{LOOPBACK_HOST}:{api_port}")
    with (
        run_python_module(arguments, build_environment(settings)) as process,
        run_api(settings, port=api_port),
    ):
        wait_for_port(inbox_port, process)
        yield smtp_port, inbox_port


@pytest.fixture
def inbox(stand_in_ports, set_gateway_settings):
    smtp_port, inbox_port = stand_in_ports
    set_gateway_settings(port=smtp_port, sends_reports=True)
    with httpx2.Client(
        base_url=f"http://{LOOPBACK_HOST}:{inbox_port}", trust_env=False, timeout=30
    ) as client:
        yield client


@pytest.mark.usefixtures("inbox")
def test_stand_in_reports_each_text_and_fails_its_fixed_numbers(session, factory, run_delivery):
    batch = factory.create_batch(recipients=[{"phone": phone} for phone in PHONES])

    run_delivery()
    wait_until(lambda: load_state(session, batch) == "done")

    assert load_outcomes(session, batch) == ["sent", "invalidNumber", "unreachable", "blocked"]


def test_stand_in_lists_a_text_as_json(factory, inbox, run_delivery):
    image_keys = [factory.create_image().key]
    factory.create_batch(type="MMS", title="안내", image_keys=image_keys, recipients=[{"phone": PHONES[0]}])

    run_delivery()

    text = inbox.get("/texts").json()[-1]
    assert text == {
        "phone": PHONES[0],
        "senderNumber": "02-555-0100",
        "title": "안내",
        "body": "휴원 안내",
        "imageCount": 1,
        "receivedAt": text["receivedAt"],
    }


def test_inbox_page_shows_markup_as_text(factory, inbox, run_delivery):
    factory.create_batch(body="<b>안내</b>")

    run_delivery()

    assert "&lt;b&gt;안내&lt;/b&gt;" in inbox.get("/").text
