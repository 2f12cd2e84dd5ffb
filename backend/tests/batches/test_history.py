from datetime import datetime

import pytest

SENT = {"status": "sent"}
FAILED = {"status": "failed", "fail_reason": "unreachable"}


@pytest.fixture
def create_batch_at(factory):
    return lambda timestamp, **values: factory.create_batch(
        scheduled_at=datetime.fromisoformat(timestamp), **values
    )


def list_all_day_recipients(client, **parameters):
    rows, cursor = [], {}
    while True:
        page = client.get("/recipients", params=parameters | cursor).json()
        rows += page["items"]
        if page["nextCursor"] is None:
            return rows
        cursor = {"cursor": page["nextCursor"]}


def test_month_has_the_batches_of_the_academy_month_in_time_order(client, create_batch_at):
    create_batch_at("2027-01-31T23:59:00+09:00", body="January")
    create_batch_at("2027-02-28T23:59:00+09:00", body="last")
    create_batch_at("2027-02-01T00:00:00+09:00", body="first")
    create_batch_at("2027-03-01T00:00:00+09:00", body="March")

    batches = client.get("/batches", params={"month": "2027-02"}).json()

    assert [batch["body"] for batch in batches] == ["first", "last"]


def test_batch_has_counts_by_status_and_its_author(client, factory):
    batch = factory.create_batch(recipients=[SENT, SENT, FAILED, {}])

    result = client.get(f"/batches/{batch.id}").json()

    assert result["counts"] == {"scheduled": 1, "sent": 2, "failed": 1, "cancelled": 0}
    assert (result["recipientCount"], result["createdByName"]) == (4, "윤세라")


def test_batch_recipients_are_filtered_by_status(client, factory):
    batch = factory.create_batch(recipients=[SENT, FAILED])

    rows = client.get(f"/batches/{batch.id}/recipients", params={"status": "failed"}).json()

    assert [row["failReason"] for row in rows] == ["unreachable"]


def test_provider_message_id_is_never_returned(client, factory):
    batch = factory.create_batch(recipients=[{"provider_message_id": "secret-id"}])

    assert "secret-id" not in client.get(f"/batches/{batch.id}/recipients").text


def test_day_pages_list_every_recipient_once_with_the_latest_batch_first(client, create_batch_at):
    create_batch_at("2027-01-11T00:00:00+09:00", body="early", recipients=[SENT] * 150)
    create_batch_at("2027-01-11T18:00:00+09:00", body="late", recipients=[SENT] * 150)
    create_batch_at("2027-01-11T18:00:00+09:00", body="late", recipients=[SENT] * 150)
    create_batch_at("2027-01-12T00:00:00+09:00", body="next day")

    rows = list_all_day_recipients(client, date="2027-01-11")

    assert [row["renderedBody"] for row in rows] == ["late"] * 300 + ["early"] * 150
    assert len({row["id"] for row in rows}) == 450


@pytest.mark.parametrize(
    ("timestamp", "expected_count"),
    [
        ("2027-01-10T23:59:59+09:00", 0),
        ("2027-01-11T00:00:00+09:00", 1),
        ("2027-01-11T23:59:59+09:00", 1),
        ("2027-01-12T00:00:00+09:00", 0),
    ],
)
def test_day_of_recipients_is_the_academys_day(client, factory, timestamp, expected_count):
    factory.create_batch(scheduled_at=datetime.fromisoformat(timestamp))

    assert len(client.get("/recipients?date=2027-01-11").json()["items"]) == expected_count


def test_day_recipients_are_filtered_by_status(client, create_batch_at):
    create_batch_at("2027-01-11T10:00:00+09:00", recipients=[SENT, FAILED])

    rows = list_all_day_recipients(client, date="2027-01-11", status="failed")

    assert [row["status"] for row in rows] == ["failed"]


def test_lists_exclude_another_academy(client, factory, create_batch_at):
    create_batch_at("2027-01-11T10:00:00+09:00", staff=factory.create_staff(academy=factory.create_academy()))

    assert client.get("/batches", params={"month": "2027-01"}).json() == []
    assert list_all_day_recipients(client, date="2027-01-11") == []
