from typing import Annotated

from pydantic import Field

from kkachi.schemas import ResponseModel, StorableText

ImageKey = Annotated[StorableText, Field(max_length=100)]


class MediaResponse(ResponseModel):
    key: str
