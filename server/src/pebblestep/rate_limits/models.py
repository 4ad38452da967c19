"""Request counters, kept in PostgreSQL so that all server processes share them."""

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from pebblestep.database import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    window_ends_at: Mapped[datetime]
    request_count: Mapped[int]
