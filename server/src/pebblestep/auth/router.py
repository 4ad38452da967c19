"""Sign-in routes."""

from fastapi import APIRouter, Depends, Request

from pebblestep.auth import codes, service
from pebblestep.auth.dependencies import AccessClaims, get_current_user
from pebblestep.auth.schemas import CodeRequest, RefreshRequest, TokenPair, VerifyRequest
from pebblestep.auth.tokens import decode_token
from pebblestep.context import Context
from pebblestep.errors import ApiError

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
async def request_code(body: CodeRequest, request: Request, context: Context) -> None:
    client_host = request.client.host if request.client else "unknown"
    await codes.send_code(context, body.email, client_host)


@router.post("/verify")
async def verify_code(body: VerifyRequest, context: Context) -> TokenPair:
    if not await codes.consume_code(context, body.email, body.code):
        raise ApiError(401, "invalid_code", "code is wrong or has expired")
    return await service.start_auth_session(context, body.email)


@router.post("/refresh")
async def refresh_tokens(body: RefreshRequest, context: Context) -> TokenPair:
    return await service.extend_auth_session(context, decode_token(context, body.refresh_token, "refresh"))


@router.post("/logout", status_code=204, dependencies=[Depends(get_current_user)])
async def revoke_tokens(claims: AccessClaims, context: Context) -> None:
    await service.revoke_auth_session(context, claims.auth_session_id)
