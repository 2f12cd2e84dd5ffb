import pytest
from pydantic import ValidationError

from kkachi.delivery.settings import GatewaySettings


def test_starttls_is_the_default(set_gateway_settings):
    set_gateway_settings(security="")

    assert GatewaySettings().security == "starttls"


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"host": ""}, "host"),
        ({"sends_reports": ""}, "sends_reports"),
        ({"recipient_template": "everyone@gateway.test"}, "must contain one of"),
        ({"recipient_template": "{phone}@gateway.test"}, "no other field"),
        ({"from_template": "{national}"}, "local-part@domain"),
        ({"report_address": "reports"}, "local-part@domain"),
        ({"ca_file": "missing.pem"}, "ca_file"),
        ({"username": "kkachi"}, "set together"),
        ({"username": "kkachi", "password": "secret"}, "unencrypted"),
        ({"username": "kkachi", "password": "비밀", "security": "tls"}, "ASCII"),
    ],
)
def test_invalid_setting_is_refused(set_gateway_settings, values, expected_message):
    set_gateway_settings(**values)

    with pytest.raises(ValidationError, match=expected_message):
        GatewaySettings()
