"""Generated requests against the committed OpenAPI file: no server error, no response outside the schema."""

import pytest
import schemathesis
from hypothesis import HealthCheck, seed
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.processes import find_free_port, run_api
from tests.support.rule_cases import CONTRACT_DIRECTORY

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]

schemathesis.serializer.alias("message/rfc822", "application/octet-stream")
schema = schemathesis.openapi.from_path(CONTRACT_DIRECTORY / "openapi.json")


@pytest.fixture(scope="module")
def api_url(settings):
    port = find_free_port()
    with run_api(settings, port=port, quiet=True):
        yield f"http://127.0.0.1:{port}"


@pytest.fixture
def headers(factory):
    factory.create_student(classes=[factory.create_class()])
    factory.create_batch()
    return factory.create_auth_headers()


@schema.parametrize()
@seed(1)
@hypothesis_settings(max_examples=25, deadline=None, database=None, suppress_health_check=list(HealthCheck))
def test_response_conforms_to_the_openapi_file(case, api_url, headers, settings):
    if case.path == "/delivery-reports":
        headers = {"Authorization": f"Bearer {settings.delivery_report_secret.get_secret_value()}"}

    case.call_and_validate(base_url=api_url, headers=headers, checks=CHECKS)
