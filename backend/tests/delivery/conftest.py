from threading import Event

import pytest

from dev.gateway.environment import build_gateway_environment
from kkachi.clock import get_current_time
from kkachi.delivery.dispatcher import dispatch_texts
from kkachi.delivery.sender import send_due_texts
from kkachi.delivery.settings import GatewaySettings
from tests.delivery.gateway import ScriptedGateway


@pytest.fixture
def gateway():
    gateway = ScriptedGateway()
    gateway.start()
    yield gateway
    gateway.stop()


@pytest.fixture
def gateway_environment(gateway):
    """Without reports, so a text that the gateway accepts counts as sent."""
    return build_gateway_environment(gateway.port) | {"GATEWAY_SENDS_REPORTS": "false"}


@pytest.fixture
def set_gateway_settings(gateway_environment, monkeypatch):
    def set_gateway_settings(**values):
        for name, value in values.items():
            monkeypatch.setenv(f"GATEWAY_{name.upper()}", str(value))

    for name, value in gateway_environment.items():
        monkeypatch.setenv(name, value)
    return set_gateway_settings


@pytest.fixture
def run_dispatcher(resources, session):
    return lambda: dispatch_texts(resources, now=get_current_time())


@pytest.fixture
def run_sender(resources, session, set_gateway_settings):
    return lambda: send_due_texts(resources, GatewaySettings(), Event())


@pytest.fixture
def run_delivery(run_dispatcher, run_sender):
    """Do in this process, on the test's clock, what a worker does for one dispatcher run."""

    def run_delivery():
        run_dispatcher()
        while run_sender():
            pass

    return run_delivery


@pytest.fixture
def post_report(anonymous_client, settings):
    def post_report(report, *, content_type="application/json"):
        secret = settings.delivery_report_secret.get_secret_value()
        headers = {"Authorization": f"Bearer {secret}", "Content-Type": content_type}
        body = {"content": report} if isinstance(report, bytes) else {"json": report}
        return anonymous_client.post("/delivery-reports", headers=headers, **body)

    return post_report
