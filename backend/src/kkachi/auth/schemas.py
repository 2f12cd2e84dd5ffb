from typing import Annotated
from uuid import UUID

from pydantic import Field

from kkachi.auth.models import StaffRole
from kkachi.auth.passwords import MAX_PASSWORD_LENGTH
from kkachi.schemas import RequestModel, ResponseModel, StorableText

Identifier = Annotated[StorableText, Field(min_length=1, max_length=100)]
Token = Annotated[StorableText, Field(max_length=1000)]


class SignInRequest(RequestModel):
    academy_code: Identifier
    username: Identifier
    password: StorableText = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)


class RefreshTokenRequest(RequestModel):
    refresh_token: Token


class StaffResponse(ResponseModel):
    id: UUID
    academy_id: UUID
    display_name: str
    role: StaffRole


class SessionResponse(ResponseModel):
    access_token: str
    refresh_token: str
    staff: StaffResponse
