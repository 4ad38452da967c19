"""Sign-in routes."""

from fastapi import APIRouter

from pebblestep.auth import codes, service
from pebblestep.auth.dependencies import BearerCredentials, ClientHost, get_access_claims
from pebblestep.auth.schemas import CodeRequest, RefreshRequest, TokenPair, VerifyRequest
from pebblestep.context import Context
from pebblestep.errors import ApiError

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
async def request_code(body: CodeRequest, client_host: ClientHost, context: Context) -> None:
    await codes.send_code(context, body.email, client_host)


@router.post("/verify")
async def verify_code(body: VerifyRequest, client_host: ClientHost, context: Context) -> TokenPair:
    if not await codes.consume_code(context, body.email, body.code, client_host):
        raise ApiError(401, "invalid_code", "code is wrong or has expired")
    return await service.start_auth_session(context, body.email)


@router.post("/refresh")
async def refresh_tokens(body: RefreshRequest, context: Context) -> TokenPair:
    claims = service.accept_token(context, body.refresh_token, "refresh")
    return await service.extend_auth_session(context, claims)


@router.post("/logout", status_code=204)
async def revoke_tokens(credentials: BearerCredentials, context: Context) -> None:
    claims = get_access_claims(context, credentials)
    await service.authenticate_user(context, claims)
    await service.revoke_auth_session(context, claims)
