"""A `PurchaseVerifier` for the receipts of the app's fake `Billing`."""

from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from pebblestep.billing.verifier import InvalidReceiptError
from pebblestep.schemas import Timestamp

RECEIPT_PREFIX = "fake-receipt:"


class FakePurchaseVerifier:
    """Accepts `fake-receipt:<expiry timestamp>`."""

    async def verify_receipt(self, receipt: str, user_id: UUID) -> datetime:
        if not receipt.startswith(RECEIPT_PREFIX):
            raise InvalidReceiptError
        try:
            return TypeAdapter(Timestamp).validate_python(receipt.removeprefix(RECEIPT_PREFIX))
        except ValidationError as error:
            raise InvalidReceiptError from error
