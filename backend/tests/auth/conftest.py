import pytest

from tests.support.factory import PASSWORD


@pytest.fixture
def sign_in(anonymous_client, staff):
    credentials = {"academyCode": "haneul", "username": "sera", "password": PASSWORD}
    return lambda **fields: anonymous_client.post("/auth/sign-in", json=credentials | fields)
