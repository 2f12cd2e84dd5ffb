from http import HTTPStatus

from fastapi import APIRouter

from kkachi.auth import service
from kkachi.auth.schemas import RefreshTokenRequest, SessionResponse, SignInRequest
from kkachi.auth.tokens import TokenKind, decode_token
from kkachi.clock import get_current_time
from kkachi.dependencies import AppResources, DatabaseSession

router = APIRouter(tags=["auth"])


@router.post("/auth/sign-in")
def sign_in(credentials: SignInRequest, session: DatabaseSession, resources: AppResources) -> SessionResponse:
    return service.sign_in(session, resources, credentials, now=get_current_time())


@router.post("/auth/refresh")
def refresh_session(
    request: RefreshTokenRequest, session: DatabaseSession, resources: AppResources
) -> SessionResponse:
    return service.refresh_session(session, resources.settings, request.refresh_token, now=get_current_time())


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
def sign_out(request: RefreshTokenRequest, session: DatabaseSession, resources: AppResources) -> None:
    claims = decode_token(request.refresh_token, resources.settings, expected_kind=TokenKind.REFRESH)
    service.sign_out(session, claims, now=get_current_time())
