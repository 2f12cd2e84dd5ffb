import struct
from datetime import timedelta

import pytest
from sqlalchemy import select

from kkachi.clock import get_current_time
from kkachi.media.models import MediaImage
from kkachi.media.service import delete_unattached_images
from tests.support.factory import build_image
from tests.support.requests import build_batch_request

JPEG_DATA = build_image((400, 300))


def upload_image(client, data):
    return client.post("/media", files={"file": ("photo.jpg", data, "image/jpeg")})


def test_uploaded_image_is_returned_unchanged(client):
    key = upload_image(client, JPEG_DATA).json()["key"]

    response = client.get(f"/media/{key}")

    assert (response.headers["content-type"], response.content) == ("image/jpeg", JPEG_DATA)


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(307_200, 201), (307_201, 413), (2_000_000, 413)]
)
def test_size_limit_is_307200_bytes(client, byte_count, expected_status):
    assert upload_image(client, JPEG_DATA.ljust(byte_count, b"\0")).status_code == expected_status


@pytest.mark.parametrize(("size", "expected_status"), [((1280, 8), 201), ((1281, 8), 422), ((8, 1281), 422)])
def test_longest_side_is_at_most_1280_pixels(client, size, expected_status):
    assert upload_image(client, build_image(size)).status_code == expected_status


@pytest.mark.parametrize(
    "data",
    [build_image(image_format="PNG"), JPEG_DATA[: len(JPEG_DATA) // 2], JPEG_DATA[:22], b""],
    ids=["PNG renamed .jpg", "truncated pixels", "truncated header", "empty"],
)
def test_file_that_is_not_a_whole_jpeg_is_refused(client, session, data):
    response = upload_image(client, data)

    assert (response.status_code, response.json()["code"]) == (422, "invalidImage")
    assert session.scalar(select(MediaImage)) is None


def test_header_that_declares_billions_of_pixels_is_refused(client):
    data = JPEG_DATA.replace(struct.pack(">HH", 300, 400), struct.pack(">HH", 60_000, 60_000), 1)

    assert upload_image(client, data).json()["code"] == "invalidImage"


def test_upload_is_refused_without_an_mms_subscription(client, factory, academy):
    factory.update_row(academy, mms_enabled=False)

    assert upload_image(client, JPEG_DATA).json()["code"] == "mmsNotSubscribed"


def test_only_uploads_unattached_for_a_day_are_deleted(client, session, factory):
    now = get_current_time()
    factory.create_image(key="abandoned", created_at=now - timedelta(hours=25))
    factory.create_image(key="attached", created_at=now - timedelta(hours=25))
    factory.create_image(key="recent", created_at=now - timedelta(hours=23))
    client.post("/batches", json=build_batch_request(imageKeys=["attached"])).raise_for_status()

    delete_unattached_images(session, now=now)

    assert set(session.scalars(select(MediaImage.key))) == {"attached", "recent"}
