"""Accounts."""

from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from pebblestep.database import Base

Plan = Literal["free", "premium"]


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    birth_year_ok: Mapped[bool] = mapped_column(default=False)
    disclaimer_accepted_at: Mapped[datetime | None]
    timezone: Mapped[str] = mapped_column(default="UTC")
    key_id: Mapped[str | None]
    premium_expires_at: Mapped[datetime | None]
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)
    sync_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # Grows with every pushed record, edits included. Rows are counted only when it exceeds the record limit.
    record_count_upper_bound: Mapped[int] = mapped_column(BigInteger, server_default="0")

    def get_plan(self, now: datetime) -> Plan:
        is_premium = self.premium_expires_at is not None and self.premium_expires_at > now
        return "premium" if is_premium else "free"


class AccountTombstone(Base):
    """Lets the other phones of a deleted account learn that they must erase their copy."""

    __tablename__ = "account_tombstones"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    deleted_at: Mapped[datetime]
