"""A `PurchaseVerifier` for the receipts of the app's fake `Billing`."""

from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from pebblestep.billing.verifier import InvalidReceiptError, Purchase
from pebblestep.schemas import Timestamp

RECEIPT_PREFIX = "fake-receipt:"
TIMESTAMP_ADAPTER: TypeAdapter[datetime] = TypeAdapter(Timestamp)


class FakePurchaseVerifier:
    """Accepts `fake-receipt:<expires_at>` and `fake-receipt:<expires_at>/<revoked_at>`."""

    async def verify_receipt(self, receipt: str, user_id: UUID) -> Purchase:
        if not receipt.startswith(RECEIPT_PREFIX):
            raise InvalidReceiptError
        expires_at, _, revoked_at = receipt.removeprefix(RECEIPT_PREFIX).partition("/")
        try:
            return Purchase(
                expires_at=TIMESTAMP_ADAPTER.validate_python(expires_at),
                revoked_at=TIMESTAMP_ADAPTER.validate_python(revoked_at) if revoked_at else None,
            )
        except ValidationError as error:
            raise InvalidReceiptError from error
