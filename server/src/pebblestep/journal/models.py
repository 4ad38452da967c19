"""The daily message count. Journal text is never stored here."""

from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pebblestep.database import Base


class JournalUsage(Base):
    __tablename__ = "journal_usage"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    local_date: Mapped[date] = mapped_column(primary_key=True)
    message_count: Mapped[int]
