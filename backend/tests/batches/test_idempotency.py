from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import func, select

from kkachi.batches.models import MessageBatch
from tests.support.requests import build_batch_request

KEY_HEADER = {"Idempotency-Key": "draft-1"}


def post_batch(client, headers=None, **fields):
    return client.post("/batches", json=build_batch_request(**fields), headers=KEY_HEADER | (headers or {}))


def test_concurrent_requests_with_one_key_create_one_batch(client, session):
    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: post_batch(client), range(8)))

    assert len({response.json()["id"] for response in responses}) == 1
    assert session.scalar(select(func.count(MessageBatch.id))) == 1


def test_repeat_returns_the_first_batch_although_its_time_is_now_too_close(client, set_time):
    set_time("2027-01-11T10:00:00+09:00")
    first_batch = post_batch(client, requestedAt="2027-01-11T10:05:00+09:00").json()
    set_time("2027-01-11T10:02:00+09:00")

    assert post_batch(client, requestedAt="2027-01-11T10:05:00+09:00").json() == first_batch


def test_same_key_with_another_body_returns_409_with_the_first_batch_id(client):
    first_batch = post_batch(client).json()

    response = post_batch(client, body="다른 내용")

    assert (response.status_code, response.json()["details"]) == (409, {"batchId": first_batch["id"]})


def test_preview_with_a_used_key_returns_409_with_the_batch_id(client):
    batch = post_batch(client).json()

    response = client.post("/batches/preview", json=build_batch_request(), headers=KEY_HEADER)

    assert (response.status_code, response.json()["details"]) == (409, {"batchId": batch["id"]})


def test_refused_request_does_not_use_up_its_key(client):
    post_batch(client, body="")

    assert post_batch(client).status_code == 201


def test_keys_of_two_academies_do_not_collide(client, factory):
    other_headers = factory.create_auth_headers(factory.create_staff(academy=factory.create_academy()))

    assert post_batch(client).json()["id"] != post_batch(client, other_headers).json()["id"]
