"""Limits the size of request bodies. FastAPI's own limit answers in plain text, not as an `ErrorResponse`."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 2 * 1024 * 1024


def enforce_body_limit(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        # FastAPI turns any other exception from reading a body into a 400.
        raise HTTPException(413, f"The request body exceeds {MAX_BODY_BYTES} bytes")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            enforce_body_limit(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            # A chunked body declares no length.
            received_byte_count += len(message.get("body", b""))
            enforce_body_limit(received_byte_count)
            return message

        await self._app(scope, receive_within_limit if scope["type"] == "http" else receive, send)
