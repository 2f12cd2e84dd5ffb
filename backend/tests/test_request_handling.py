"""Behaviour that all routes share: errors, limits, compression and concurrency."""

import asyncio

import httpx2
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url, text

from dev.processes import find_free_port, run_api
from dev.settings import build_dev_settings
from kkachi.main import create_app
from tests.support.factory import PASSWORD

JSON_HEADER = {"Content-Type": "application/json"}
TERMINATE_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 15000) FROM pg_stat_activity"
    " WHERE datname = current_database() AND application_name = :application_name"
)


@pytest.mark.parametrize(
    "content",
    [
        r'{"body": "a\u0000", "recipients": []}',
        r'{"body": "\ud800", "recipients": []}',
        r'{"body": "a", "recipients": [], "\ud800": 1}',
        r'{"body": "a", "recipients": [{"source": "\ud800"}]}',
        '{"body": NaN, "recipients": []}',
        "[" * 200_000,
        "{",
        b"\xff\xfe{",
    ],
    ids=["NUL", "surrogate", "surrogate key", "surrogate tag", "NaN", "deep nesting", "cut off", "not UTF-8"],
)
def test_malformed_json_gets_a_coded_error(client, content):
    response = client.post("/batches", content=content, headers=JSON_HEADER)

    assert (response.is_client_error, response.json()["code"]) == (True, "invalidRequest")


def test_validation_error_names_the_field_without_echoing_its_value(anonymous_client):
    credentials = {"academyCode": "haneul", "username": "sera", "password": "secret" * 100}

    response = anonymous_client.post("/auth/sign-in", json=credentials)

    assert response.json()["details"] == {"fields": ["body.password"]}
    assert "secret" not in response.text


def test_json_body_over_1_mb_is_refused(client):
    assert client.post("/batches", content=" " * 1_048_577, headers=JSON_HEADER).status_code == 413


def test_unknown_path_gets_a_coded_error(anonymous_client):
    assert anonymous_client.get("/nothing").json()["code"] == "notFound"


def test_large_response_is_gzipped(client, factory):
    batch = factory.create_batch(recipients=[{}] * 10)

    assert client.get(f"/batches/{batch.id}/recipients").headers["content-encoding"] == "gzip"


@pytest.mark.parametrize("path", ["/students", "/media/img_1"])
def test_personal_data_is_not_cached(client, factory, path):
    factory.create_image(key="img_1")

    assert client.get(path).raise_for_status().headers["Cache-Control"] == "no-store"


def test_tokens_are_not_cached(anonymous_client, academy, staff):
    credentials = {"academyCode": academy.code, "username": staff.auth_user.username, "password": PASSWORD}

    response = anonymous_client.post("/auth/sign-in", json=credentials).raise_for_status()

    assert response.headers["Cache-Control"] == "no-store"


def test_production_app_sends_no_cors_header(anonymous_client):
    response = anonymous_client.get("/health", headers={"Origin": "https://example.com"})

    assert "access-control-allow-origin" not in response.headers


@pytest.mark.parametrize("path", ["/health", "/academy"])
def test_unreachable_database_gets_503(factory, path):
    settings = build_dev_settings(database_url=f"postgresql://127.0.0.1:{find_free_port()}/kkachi")

    with TestClient(create_app(settings), headers=factory.create_auth_headers()) as client:
        assert client.get(path).status_code == 503


def test_requests_succeed_again_after_the_database_drops_every_connection(settings, session, factory):
    application_name = "api_under_test"
    database_url = make_url(str(settings.database_url)).update_query_dict(
        {"application_name": application_name}
    )
    app = create_app(build_dev_settings(database_url=database_url.render_as_string(hide_password=False)))
    with TestClient(app, headers=factory.create_auth_headers()) as client:
        client.get("/academy")
        session.execute(TERMINATE_CONNECTIONS, {"application_name": application_name})

        assert [client.get("/academy").status_code for _ in range(2)] == [503, 200]


def test_200_concurrent_clients_get_no_error(settings, factory):
    factory.create_student()
    port = find_free_port()

    async def request_concurrently():
        async with httpx2.AsyncClient(
            headers=factory.create_auth_headers(), limits=httpx2.Limits(max_connections=200), timeout=60
        ) as client:
            url = f"http://127.0.0.1:{port}/attendance?scope=all"
            return await asyncio.gather(*(client.get(url) for _ in range(200)))

    with run_api(settings, port=port, quiet=True):
        responses = asyncio.run(request_concurrently())

    assert {response.status_code for response in responses} == {200}
