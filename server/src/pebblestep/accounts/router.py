"""Routes for the signed-in account."""

from fastapi import APIRouter

from pebblestep.accounts import service
from pebblestep.accounts.schemas import KeyRegistration, Profile, ProfileUpdate
from pebblestep.auth.dependencies import CurrentUser
from pebblestep.context import Context

router = APIRouter(prefix="/me", tags=["accounts"])


@router.get("")
async def get_profile(user: CurrentUser, context: Context) -> Profile:
    return service.build_profile(context, user)


@router.patch("")
async def update_profile(body: ProfileUpdate, user: CurrentUser, context: Context) -> Profile:
    updated_user = await service.update_user(context, user, body.model_dump(exclude_none=True))
    return service.build_profile(context, updated_user)


@router.put("/key")
async def register_key(body: KeyRegistration, user: CurrentUser, context: Context) -> Profile:
    """Sets `keyId` once. The response holds the stored value, which differs if another phone was first."""
    return service.build_profile(context, await service.register_key(context, user, body.key_id))


@router.delete("", status_code=204)
async def delete_account(user: CurrentUser, context: Context) -> None:
    await service.delete_account(context, user.id)
