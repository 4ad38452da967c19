"""Checks store receipts."""

from datetime import datetime
from typing import Protocol
from uuid import UUID


class InvalidReceiptError(Exception):
    pass


class PurchasesUnavailableError(Exception):
    pass


class PurchaseVerifier(Protocol):
    async def verify_receipt(self, receipt: str, user_id: UUID) -> datetime:
        """Returns the subscription's expiry. Raises `InvalidReceiptError` unless `user_id` may use it."""


class UnavailablePurchaseVerifier:
    """The verifier of a deployment with no store integration: it accepts no receipt."""

    async def verify_receipt(self, receipt: str, user_id: UUID) -> datetime:
        raise PurchasesUnavailableError
