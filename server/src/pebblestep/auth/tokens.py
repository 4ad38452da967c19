"""Signs and checks access and refresh tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Literal
from uuid import UUID

import jwt

from pebblestep.auth.models import AuthSession
from pebblestep.auth.schemas import TokenPair
from pebblestep.context import AppContext
from pebblestep.errors import ApiError

TokenKind = Literal["access", "refresh"]

ALGORITHM = "HS256"
TOKEN_LIFETIMES: dict[TokenKind, timedelta] = {
    "access": timedelta(minutes=15),
    "refresh": timedelta(days=180),
}


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    auth_session_id: UUID
    expires_at: datetime


def load_token_key(secret: str) -> jwt.Key:
    return jwt.Key.load(secret, ALGORITHM)


def encode_token(context: AppContext, auth_session: AuthSession, kind: TokenKind) -> str:
    claims = {
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "aud": kind,
        "exp": context.services.clock.get_time() + TOKEN_LIFETIMES[kind],
    }
    return jwt.encode(claims, context.token_key, ALGORITHM)


def create_token_pair(context: AppContext, auth_session: AuthSession) -> TokenPair:
    return TokenPair(
        access_token=encode_token(context, auth_session, "access"),
        refresh_token=encode_token(context, auth_session, "refresh"),
    )


def decode_token(context: AppContext, token: str, kind: TokenKind) -> TokenClaims:
    """Leaves expiry to the caller, because a deleted account answers 410 to an expired token too."""
    try:
        claims = jwt.decode(
            token,
            context.token_key,
            algorithms=[ALGORITHM],
            audience=kind,
            options={"verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(401, "invalid_token", f"The {kind} token is invalid") from error
    return TokenClaims(
        user_id=UUID(claims["sub"]),
        auth_session_id=UUID(claims["sid"]),
        expires_at=datetime.fromtimestamp(claims["exp"], UTC),
    )
