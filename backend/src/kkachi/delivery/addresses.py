"""Mail addresses made from phone numbers, by templates such as `{national}@sms.example.com`."""

import re

from kkachi.phone import format_phone

COUNTRY_CODE = "82"
ADDRESS_PATTERN = re.compile(r"[A-Za-z0-9._+=-]+@[A-Za-z0-9.-]+")
EXAMPLE_NUMBER = "010-2345-6789"


def format_address(template: str, hyphenated_number: str) -> str:
    national_digits = re.sub(r"[^0-9]", "", hyphenated_number)
    international_digits = COUNTRY_CODE + national_digits.removeprefix("0")
    return template.format(
        e164=f"+{international_digits}",
        digits=international_digits,
        national=national_digits,
        hyphenated=hyphenated_number,
    )


def format_mobile_address(template: str, phone: str) -> str:
    return format_address(template, format_phone(phone))


def validate_address(address: str) -> str:
    if not ADDRESS_PATTERN.fullmatch(address):
        raise ValueError(f"address={address!r} does not have the form local-part@domain")
    return address


def validate_address_template(template: str) -> str:
    message = f"template={template!r} must contain one of {{e164}}, {{digits}}, {{national}}, {{hyphenated}}"
    try:
        address = format_address(template, EXAMPLE_NUMBER)
    except (LookupError, AttributeError, ValueError) as error:
        raise ValueError(f"{message}, and no other field") from error
    if address == template:
        raise ValueError(message)
    validate_address(address)
    return template
