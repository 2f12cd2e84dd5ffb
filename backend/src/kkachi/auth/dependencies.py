from typing import Annotated

from fastapi import Depends
from fastapi.security import OAuth2PasswordBearer

from kkachi.auth import service
from kkachi.auth.models import StaffAccount
from kkachi.auth.tokens import TokenKind, decode_token
from kkachi.clock import get_current_time
from kkachi.dependencies import AppResources, DatabaseSession

BearerToken = Annotated[
    str, Depends(OAuth2PasswordBearer(tokenUrl="auth/sign-in", refreshUrl="auth/refresh"))
]


def get_current_staff(token: BearerToken, session: DatabaseSession, resources: AppResources) -> StaffAccount:
    claims = decode_token(token, resources.settings, expected_kind=TokenKind.ACCESS)
    return service.authenticate_staff(session, claims, now=get_current_time())


CurrentStaff = Annotated[StaffAccount, Depends(get_current_staff)]
