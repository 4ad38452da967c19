"""The health check."""

from fastapi import APIRouter
from sqlalchemy import select

from pebblestep.context import Context
from pebblestep.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: str


@router.get("/health")
async def check_health(context: Context) -> HealthResponse:
    async with context.session_factory() as session:
        await session.execute(select(1))
    return HealthResponse(status="ok")
