"""Checks store receipts."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID


class InvalidReceiptError(Exception):
    pass


class PurchasesUnavailableError(Exception):
    pass


@dataclass(frozen=True)
class Purchase:
    """One paid period. `revoked_at` is set if the store ended it before `expires_at`, as a refund does."""

    expires_at: datetime
    revoked_at: datetime | None = None


class PurchaseVerifier(Protocol):
    async def verify_receipt(self, receipt: str, user_id: UUID) -> Purchase:
        """Returns the purchase as the store reports it now, so a receipt from before a refund shows it.

        Raises `InvalidReceiptError` unless `user_id` may use `receipt`.
        """


class UnavailablePurchaseVerifier:
    """The verifier of a deployment with no store integration: it accepts no receipt."""

    async def verify_receipt(self, receipt: str, user_id: UUID) -> Purchase:
        raise PurchasesUnavailableError
