"""Identifies the sender of a request."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pebblestep.accounts.models import User
from pebblestep.auth.service import accept_token, authenticate_user
from pebblestep.auth.tokens import TokenClaims
from pebblestep.context import AppContext, Context
from pebblestep.errors import ApiError

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def get_access_claims(context: AppContext, credentials: HTTPAuthorizationCredentials | None) -> TokenClaims:
    if credentials is None:
        raise ApiError(401, "invalid_token", "The Authorization header has no bearer token")
    return accept_token(context, credentials.credentials, "access")


async def get_current_user(context: Context, credentials: BearerCredentials) -> User:
    """Returns a detached row, so the route holds no database connection on entry."""
    return await authenticate_user(context, get_access_claims(context, credentials))


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_client_host(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientHost = Annotated[str, Depends(get_client_host)]
