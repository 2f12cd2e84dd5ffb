"""The frames of the `/events` WebSocket."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from kkachi.attendance.schemas import AttendanceRecordResponse
from kkachi.auth.schemas import Token
from kkachi.schemas import RequestModel, ResponseModel


class AuthenticationFrame(RequestModel):
    """The client's first frame."""

    access_token: Token


class ReadyEvent(ResponseModel):
    """The subscription is active: no later change is missed while the socket stays open."""

    type: Literal["ready"] = "ready"


class HeartbeatEvent(ResponseModel):
    type: Literal["heartbeat"] = "heartbeat"


class AttendanceEvent(ResponseModel):
    type: Literal["attendance"] = "attendance"
    records: list[AttendanceRecordResponse]


class BatchEvent(ResponseModel):
    """The state, time or recipients of these batches changed."""

    type: Literal["batch"] = "batch"
    batch_ids: list[UUID]


class RosterEvent(ResponseModel):
    """Students, guardians, classes or sessions changed."""

    type: Literal["roster"] = "roster"


class AcademyEvent(ResponseModel):
    """The academy's settings changed."""

    type: Literal["academy"] = "academy"


ChangeEvent = AttendanceEvent | BatchEvent | RosterEvent | AcademyEvent


class ServerEvent(
    RootModel[Annotated[ReadyEvent | HeartbeatEvent | ChangeEvent, Field(discriminator="type")]]
):
    """Any frame that the server sends."""
