"""Live events, between two API processes that share a private Redis server."""

import json
from contextlib import ExitStack, contextmanager

import httpx2
import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from dev.processes import find_free_port, run_api
from dev.settings import build_dev_settings
from kkachi.clock import get_current_time
from tests.support.factory import PASSWORD
from tests.support.redis_server import PrivateRedisServer
from tests.support.requests import build_batch_request

TIMEOUT_SECONDS = 15


@pytest.fixture(scope="module")
def redis_server():
    with PrivateRedisServer() as server:
        yield server


@pytest.fixture(scope="module")
def api_ports(settings, redis_server):
    process_settings = build_dev_settings(database_url=settings.database_url, redis_url=redis_server.url)
    ports = [find_free_port(), find_free_port()]
    with ExitStack() as stack:
        for port in ports:
            stack.enter_context(run_api(process_settings, port=port))
        yield ports


@pytest.fixture
def writer(api_ports, factory):
    """A signed-in client of the first process."""
    base_url = f"http://127.0.0.1:{api_ports[0]}"
    with httpx2.Client(
        base_url=base_url, headers=factory.create_auth_headers(), timeout=TIMEOUT_SECONDS
    ) as client:
        yield client


@pytest.fixture
def events_url(api_ports):
    return f"ws://127.0.0.1:{api_ports[1]}/events"


@pytest.fixture
def stop_redis(redis_server):
    yield redis_server.stop
    redis_server.start()


@contextmanager
def subscribe_to_events(events_url, access_token):
    with connect(events_url) as socket:
        socket.send(json.dumps({"accessToken": access_token}))
        assert receive_event(socket) == {"type": "ready"}
        yield socket


def receive_event(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as raised:
        socket.recv(TIMEOUT_SECONDS)
    return raised.value.rcvd.code


def mark_arrived(client, factory, student, headers=None):
    update = {"status": "arrived", "date": str(factory.academy.get_local_date(get_current_time()))}
    return client.put(f"/attendance/{student.id}", json=update, headers=headers).raise_for_status().json()


def test_mark_reaches_a_phone_connected_to_another_process(writer, events_url, factory):
    with subscribe_to_events(events_url, factory.create_access_token()) as socket:
        record = mark_arrived(writer, factory, factory.create_student())

        assert receive_event(socket) == {"type": "attendance", "records": [record]}


def test_new_batch_is_announced(writer, events_url, factory):
    with subscribe_to_events(events_url, factory.create_access_token()) as socket:
        batch = writer.post("/batches", json=build_batch_request()).json()

        assert receive_event(socket) == {"type": "batch", "batchIds": [batch["id"]]}


def test_change_in_another_academy_is_not_received(writer, events_url, factory):
    other_academy = factory.create_academy()
    other_headers = factory.create_auth_headers(factory.create_staff(academy=other_academy))

    with subscribe_to_events(events_url, factory.create_access_token()) as socket:
        mark_arrived(writer, factory, factory.create_student(academy=other_academy), other_headers)
        own_record = mark_arrived(writer, factory, factory.create_student())

        assert receive_event(socket)["records"] == [own_record]


@pytest.mark.parametrize("frame", ['{"accessToken": "wrong"}', "{}", "not JSON", b"\x00"])
def test_first_frame_without_a_valid_token_closes_the_socket(events_url, frame):
    with connect(events_url) as socket:
        socket.send(frame)

        assert receive_close_code(socket) == 4401


def test_sign_out_closes_the_sessions_socket(writer, events_url):
    credentials = {"academyCode": "haneul", "username": "sera", "password": PASSWORD}
    tokens = writer.post("/auth/sign-in", json=credentials).json()

    with subscribe_to_events(events_url, tokens["accessToken"]) as socket:
        writer.post("/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})

        assert receive_close_code(socket) == 4401


def test_terminated_process_closes_its_sockets_and_exits_without_an_error(settings, factory, capfd):
    port = find_free_port()
    url = f"ws://127.0.0.1:{port}/events"
    with (
        run_api(settings, port=port) as process,
        subscribe_to_events(url, factory.create_access_token()) as socket,
        connect(url) as unauthenticated_socket,
    ):
        process.terminate()

        assert [receive_close_code(socket), receive_close_code(unauthenticated_socket)] == [1012, 1012]
        process.wait(TIMEOUT_SECONDS)
    assert '"level": "error"' not in capfd.readouterr().err


def test_losing_redis_closes_the_socket(events_url, factory, stop_redis):
    with subscribe_to_events(events_url, factory.create_access_token()) as socket:
        stop_redis()

        assert receive_close_code(socket) == 1013


def test_events_resume_after_redis_restarts(writer, events_url, factory, redis_server):
    redis_server.stop()
    redis_server.start()

    with subscribe_to_events(events_url, factory.create_access_token()) as socket:
        record = mark_arrived(writer, factory, factory.create_student())

        assert receive_event(socket)["records"] == [record]


def test_mark_is_saved_with_redis_down(writer, factory, stop_redis):
    stop_redis()

    assert mark_arrived(writer, factory, factory.create_student())["status"] == "arrived"


def test_send_now_is_accepted_with_redis_down(writer, stop_redis):
    stop_redis()

    assert writer.post("/batches", json=build_batch_request()).json()["state"] == "sending"


def test_sign_in_works_with_redis_down(writer, stop_redis):
    stop_redis()

    credentials = {"academyCode": "haneul", "username": "sera", "password": PASSWORD}
    assert writer.post("/auth/sign-in", json=credentials).status_code == 200


def test_health_reports_redis_down(writer, stop_redis):
    stop_redis()

    assert writer.get("/health").json() == {"database": True, "redis": False, "worker": False}
