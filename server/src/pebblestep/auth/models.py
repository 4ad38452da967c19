"""Sign-in codes and sessions."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pebblestep.database import Base


class SignInChallenge(Base):
    """One row per address, so that a new code does not reset `failed_attempt_count`."""

    __tablename__ = "sign_in_challenges"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]


class AuthSession(Base):
    """One signed-in phone. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
