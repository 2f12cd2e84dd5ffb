"""Login sessions: starting, checking, extending and revoking them."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.orm import Session, joinedload

from kkachi.auth.credentials import require_active_account, verify_credentials
from kkachi.auth.models import LoginSession, StaffAccount
from kkachi.auth.schemas import SessionResponse, SignInRequest, StaffResponse
from kkachi.auth.tokens import TokenClaims, TokenKind, decode_token, encode_token
from kkachi.config import Settings
from kkachi.errors import ErrorCode, UnauthorizedError
from kkachi.events.publisher import publish_revocation_after_commit
from kkachi.resources import Resources

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
APP_SESSION_LIFETIME = timedelta(days=60)

LOGIN_SESSION_QUERY = (
    select(LoginSession)
    .options(joinedload(LoginSession.staff, innerjoin=True).joinedload(StaffAccount.academy, innerjoin=True))
    .where(LoginSession.id == bindparam("login_session_id"))
)


def sign_in(
    session: Session, resources: Resources, credentials: SignInRequest, *, now: datetime
) -> SessionResponse:
    staff = verify_credentials(session, resources, credentials)
    login_session = create_login_session(session, staff=staff, expires_at=now + APP_SESSION_LIFETIME)
    return issue_tokens(login_session, resources.settings, now=now)


def refresh_session(
    session: Session, settings: Settings, refresh_token: str, *, now: datetime
) -> SessionResponse:
    """Extend the session. Earlier tokens stay valid, so a lost response signs nobody out."""
    claims = decode_token(refresh_token, settings, expected_kind=TokenKind.REFRESH)
    login_session = get_login_session(session, claims)
    require_active_account(login_session.staff)
    require_valid_session(login_session, now=now)
    login_session.expires_at = now + APP_SESSION_LIFETIME
    session.commit()
    return issue_tokens(login_session, settings, now=now)


def sign_out(session: Session, claims: TokenClaims, *, now: datetime) -> None:
    revoke_sessions(session, LoginSession.id == claims.login_session_id, now=now)
    session.commit()


def authenticate_staff(session: Session, claims: TokenClaims, *, now: datetime) -> StaffAccount:
    login_session = get_login_session(session, claims)
    require_valid_session(login_session, now=now)
    return login_session.staff


def create_login_session(session: Session, *, staff: StaffAccount, expires_at: datetime) -> LoginSession:
    login_session = LoginSession(staff=staff, expires_at=expires_at)
    session.add(login_session)
    session.commit()
    return login_session


def revoke_sessions(session: Session, condition: ColumnElement[bool], *, now: datetime) -> None:
    """Revoke the sessions that match `condition`. Their WebSockets close when the caller commits."""
    revoked_ids = session.scalars(
        update(LoginSession)
        .where(condition, LoginSession.revoked_at.is_(None))
        .values(revoked_at=now)
        .returning(LoginSession.id)
    )
    for login_session_id in revoked_ids:
        publish_revocation_after_commit(session, login_session_id)


def delete_expired_sessions(session: Session, *, now: datetime) -> None:
    session.execute(delete(LoginSession).where(LoginSession.expires_at < now))
    session.commit()


def get_login_session(session: Session, claims: TokenClaims) -> LoginSession:
    login_session = session.scalar(LOGIN_SESSION_QUERY, {"login_session_id": claims.login_session_id})
    if login_session is None:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "The token's session does not exist")
    return login_session


def require_valid_session(login_session: LoginSession, *, now: datetime) -> None:
    if not (login_session.is_valid_at(now) and login_session.staff.active):
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "The token's session is expired or revoked")


def issue_tokens(login_session: LoginSession, settings: Settings, *, now: datetime) -> SessionResponse:
    access_claims = TokenClaims(TokenKind.ACCESS, login_session.id, now + ACCESS_TOKEN_LIFETIME)
    return SessionResponse(
        access_token=encode_token(access_claims, settings),
        refresh_token=encode_token(TokenClaims(TokenKind.REFRESH, login_session.id), settings),
        staff=StaffResponse.model_validate(login_session.staff),
    )
