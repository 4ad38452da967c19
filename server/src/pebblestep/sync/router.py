"""Sync routes."""

from typing import Annotated

from fastapi import APIRouter, Query, WebSocket

from pebblestep.auth.dependencies import CurrentUser
from pebblestep.context import Context
from pebblestep.sync import events, service
from pebblestep.sync.cursor import CURSOR_PATTERN, Cursor, parse_cursor
from pebblestep.sync.schemas import PullResponse, PushRequest

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("", status_code=204)
async def push_records(body: PushRequest, user: CurrentUser, context: Context) -> None:
    await service.store_records(context, user.id, body.records)


@router.get("")
async def pull_records(
    user: CurrentUser, context: Context, since: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None
) -> PullResponse:
    cursor = parse_cursor(since) if since else Cursor(user.sync_epoch, revision=0)
    return await service.list_changes(context, user, cursor)


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await events.serve_connection(websocket, context)
