"""Changes the plan on a verified receipt."""

from datetime import datetime

from sqlalchemy import ColumnElement, case, func

from pebblestep.accounts.models import User
from pebblestep.accounts.service import update_user
from pebblestep.billing.verifier import InvalidReceiptError, Purchase, PurchasesUnavailableError
from pebblestep.context import AppContext
from pebblestep.errors import ApiError


def build_expiry_expression(purchase: Purchase) -> ColumnElement[datetime]:
    """Only the purchase that set `premium_expires_at` can shorten it.

    Any other receipt can only extend it, so a phone that sends an old one cannot undo a renewal or an
    operator's grant.
    """
    ends_at = min(purchase.expires_at, purchase.revoked_at or purchase.expires_at)
    return case(
        (User.premium_expires_at == purchase.expires_at, ends_at),
        else_=func.greatest(User.premium_expires_at, ends_at),
    )


async def apply_receipt(context: AppContext, user: User, receipt: str) -> User:
    try:
        purchase = await context.services.purchase_verifier.verify_receipt(receipt, user.id)
    except InvalidReceiptError as error:
        raise ApiError(422, "invalid_receipt", "receipt was rejected by the store") from error
    except PurchasesUnavailableError as error:
        raise ApiError(403, "purchases_unavailable", "This server verifies no purchases") from error
    return await update_user(context, user, {"premium_expires_at": build_expiry_expression(purchase)})
