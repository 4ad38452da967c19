"""Changes the plan on a verified receipt."""

from pebblestep.accounts.models import User
from pebblestep.accounts.service import update_user
from pebblestep.billing.verifier import InvalidReceiptError, PurchasesUnavailableError
from pebblestep.context import AppContext
from pebblestep.errors import ApiError


async def apply_receipt(context: AppContext, user: User, receipt: str) -> User:
    try:
        expires_at = await context.services.purchase_verifier.verify_receipt(receipt, user.id)
    except InvalidReceiptError as error:
        raise ApiError(422, "invalid_receipt", "receipt was rejected by the store") from error
    except PurchasesUnavailableError as error:
        raise ApiError(403, "purchases_unavailable", "This server verifies no purchases") from error
    return await update_user(context, user, {"premium_expires_at": expires_at})
