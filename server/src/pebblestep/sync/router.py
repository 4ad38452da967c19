"""Sync routes."""

from typing import Annotated

from fastapi import APIRouter, Query, Response, WebSocket
from pydantic_core import to_json

from pebblestep.auth.dependencies import CurrentUser
from pebblestep.context import Context
from pebblestep.sync import events, service
from pebblestep.sync.cursor import CURSOR_PATTERN, Cursor, parse_cursor
from pebblestep.sync.schemas import PullResponse, PushRequest

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("", status_code=204)
async def push_records(body: PushRequest, user: CurrentUser, context: Context) -> None:
    await service.store_records(context, user.id, body.records)


@router.get("", response_model=PullResponse)
async def pull_records(
    user: CurrentUser, context: Context, since: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None
) -> Response:
    cursor = parse_cursor(since) if since else Cursor(user.sync_epoch, revision=0)
    page = await service.list_changes(context, user, cursor)
    PullResponse.model_validate(page, by_name=False, extra="forbid")
    # Serialising the validated model would format every timestamp again, which doubles the time of a pull.
    return Response(to_json(page), media_type="application/json")


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await events.serve_connection(websocket, context)
