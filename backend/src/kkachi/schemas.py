"""The base model and field types that all API schemas share."""

from datetime import date, time
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, PlainSerializer, StringConstraints
from pydantic.alias_generators import to_camel

# PostgreSQL stores neither NUL nor a lone surrogate. Matching any pattern rejects the latter.
StorableText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
# The bounds keep day and time zone arithmetic inside the range of `datetime`.
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2099, 12, 31))]
CalendarMonth = Annotated[str, StringConstraints(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$")]
ClockTime = Annotated[time, PlainSerializer(lambda value: f"{value:%H:%M}", return_type=str)]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(ApiModel):
    # A misspelt `requestedAt` must not be read as "send now".
    model_config = ConfigDict(extra="forbid")


class ResponseModel(ApiModel):
    # Responses are built from Python names. Trying the alias first costs a failed lookup for each field.
    model_config = ConfigDict(from_attributes=True, validate_by_alias=False)
