"""Serves one connection of `WS /sync/events`."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from fastapi.websockets import WebSocketState
from pydantic import ValidationError

from pebblestep.auth.service import accept_token, authenticate_user
from pebblestep.auth.tokens import TokenClaims
from pebblestep.context import AppContext
from pebblestep.database import DATABASE_ERRORS
from pebblestep.errors import ApiError, DatabaseUnavailableError, log_database_error
from pebblestep.sync.schemas import SubscribeMessage

FIRST_MESSAGE_TIMEOUT_SECONDS = 10
# An event loop timer can fire slightly early, when the token is still valid.
TIMER_TOLERANCE_SECONDS = 0.05
# A close code is this offset plus the HTTP status of the same error.
CLOSE_CODE_OFFSET = 4000


async def receive_access_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(FIRST_MESSAGE_TIMEOUT_SECONDS):
            message = await websocket.receive()
    except TimeoutError as error:
        raise ApiError(408, "invalid_request", "The first message did not arrive in time") from error
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    try:
        return SubscribeMessage.model_validate_json(message.get("text") or "").access_token
    except ValidationError as error:
        raise ApiError(422, "invalid_request", "The first message must be JSON with accessToken") from error


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def send_changes(websocket: WebSocket, context: AppContext, claims: TokenClaims) -> None:
    """Authenticates before each message, because expiry, sign-out and account deletion also end the wait."""
    with context.change_listener.subscribe_to_user(claims.user_id) as wakeup:
        disconnect_task = asyncio.create_task(wait_for_disconnect(websocket))
        disconnect_task.add_done_callback(lambda _task: wakeup.set())
        try:
            while not disconnect_task.done():
                wakeup.clear()
                await authenticate_user(context, claims)
                # The client can disconnect during the query.
                if disconnect_task.done():
                    return
                await websocket.send_json({"type": "changed"})
                time_to_expiry = claims.expires_at - context.services.clock.get_time()
                with suppress(TimeoutError):
                    async with asyncio.timeout(time_to_expiry.total_seconds() + TIMER_TOLERANCE_SECONDS):
                        await wakeup.wait()
        finally:
            disconnect_task.cancel()


async def close_with_error(websocket: WebSocket, error: ApiError) -> None:
    if websocket.client_state is WebSocketState.CONNECTED:
        await websocket.close(CLOSE_CODE_OFFSET + error.status_code, str(error))


async def serve_connection(websocket: WebSocket, context: AppContext) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        try:
            claims = accept_token(context, await receive_access_token(websocket), "access")
            await send_changes(websocket, context, claims)
        except ApiError as error:
            await close_with_error(websocket, error)
        except DATABASE_ERRORS as error:
            log_database_error(websocket, error)
            await close_with_error(websocket, DatabaseUnavailableError())
