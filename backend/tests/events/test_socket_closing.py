"""When the server closes an event socket, and with which code."""

from contextlib import contextmanager
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from dev.processes import find_free_port
from dev.settings import build_dev_settings
from kkachi.auth import accounts
from kkachi.auth.service import ACCESS_TOKEN_LIFETIME
from kkachi.clock import get_current_time
from kkachi.main import create_app
from tests.support.factory import PASSWORD


@pytest.fixture
def access_token(anonymous_client, staff, set_time):
    set_time("2027-01-11T15:00:00+09:00")
    credentials = {"academyCode": "haneul", "username": "sera", "password": PASSWORD}
    return anonymous_client.post("/auth/sign-in", json=credentials).json()["accessToken"]


@contextmanager
def open_socket(client, access_token):
    with client.websocket_connect("/events") as socket:
        socket.send_json({"accessToken": access_token})
        yield socket


def receive_close_code(socket):
    while (message := socket.receive())["type"] != "websocket.close":
        pass
    return message["code"]


def test_disabling_the_account_closes_its_socket(anonymous_client, session, staff, access_token):
    with open_socket(anonymous_client, access_token) as socket:
        socket.receive_json()

        accounts.disable_account(session, staff=staff, now=get_current_time())

        assert socket.receive().get("code") == 4401


def test_expiry_of_the_token_closes_its_socket(anonymous_client, access_token, time_machine, monkeypatch):
    monkeypatch.setattr("kkachi.events.router.HEARTBEAT_INTERVAL_SECONDS", 0.01)
    with open_socket(anonymous_client, access_token) as socket:
        socket.receive_json()

        time_machine.shift(ACCESS_TOKEN_LIFETIME + timedelta(seconds=1))

        assert receive_close_code(socket) == 4401


def test_unreachable_database_closes_the_socket_as_a_gap(factory):
    settings = build_dev_settings(database_url=f"postgresql://127.0.0.1:{find_free_port()}/kkachi")
    with (
        TestClient(create_app(settings)) as client,
        open_socket(client, factory.create_access_token()) as socket,
    ):
        assert socket.receive().get("code") == 1013
