from typing import Annotated

from pydantic import Field

from kkachi.schemas import ApiModel, StorableText

MAX_MESSAGE_ID_LENGTH = 255


class DeliveryReport(ApiModel):
    """The gateway's statement about one text. Other fields are ignored."""

    message_id: Annotated[StorableText, Field(min_length=1, max_length=MAX_MESSAGE_ID_LENGTH)] = Field(
        description="The mail's Message-ID, with or without its angle brackets."
    )
    action: str = Field(
        min_length=1, description="`delivered`, `relayed` or `failed`. Any other action is ignored."
    )
    status: str | None = Field(default=None, description="An RFC 3463 status code, such as 5.1.1.")
    detail: str | None = Field(default=None, description="The gateway's own description.")
