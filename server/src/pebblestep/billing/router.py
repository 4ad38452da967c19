"""Billing routes."""

from fastapi import APIRouter

from pebblestep.accounts.schemas import Profile
from pebblestep.accounts.service import build_profile
from pebblestep.auth.dependencies import CurrentUser
from pebblestep.billing.schemas import EntitlementRequest
from pebblestep.billing.service import apply_receipt
from pebblestep.context import Context

router = APIRouter(tags=["billing"])


@router.put("/me/entitlement")
async def update_entitlement(body: EntitlementRequest, user: CurrentUser, context: Context) -> Profile:
    return build_profile(context, await apply_receipt(context, user, body.receipt))
