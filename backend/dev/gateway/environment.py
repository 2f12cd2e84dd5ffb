"""The settings that point a worker at the stand-in."""

from dev.processes import LOOPBACK_HOST


def build_gateway_environment(smtp_port: int) -> dict[str, str]:
    # Every variable that could redirect a text is named, so that none is inherited from the shell.
    return {
        "GATEWAY_HOST": LOOPBACK_HOST,
        "GATEWAY_PORT": str(smtp_port),
        "GATEWAY_SECURITY": "none",
        "GATEWAY_USERNAME": "",
        "GATEWAY_PASSWORD": "",
        "GATEWAY_FROM_TEMPLATE": "{hyphenated}@kkachi.test",
        "GATEWAY_RECIPIENT_TEMPLATE": "{e164}@sms.gateway.test",
        "GATEWAY_MMS_RECIPIENT_TEMPLATE": "{e164}@mms.gateway.test",
        "GATEWAY_REPORT_ADDRESS": "reports@kkachi.test",
        "GATEWAY_SENDS_REPORTS": "true",
    }
