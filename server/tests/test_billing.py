import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from pebblestep.main import create_production_app
from tests.helpers import get_error, push_records
from tests.records import build_record

LAST_MONTH = "2026-12-14T09:00:00.000Z"
YESTERDAY = "2027-01-13T09:00:00.000Z"
IN_FIVE_MINUTES = "2027-01-14T09:05:00.000Z"
NEXT_MONTH = "2027-02-14T09:00:00.000Z"
NEXT_YEAR = "2028-01-14T09:00:00.000Z"


async def send_receipt(client, expires_at, revoked_at=None):
    receipt = f"fake-receipt:{expires_at}/{revoked_at}" if revoked_at else f"fake-receipt:{expires_at}"
    return await client.put("/me/entitlement", json={"receipt": receipt})


async def get_plan(client):
    profile = (await client.get("/me")).json()
    return profile["plan"], profile["premiumExpiresAt"]


@pytest.fixture
def production_verifier(monkeypatch, settings):
    """The `PurchaseVerifier` that the production entry passes in. Its other services are never called."""
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("TOKEN_SECRET", "0123456789abcdef" * 4)
    monkeypatch.setenv("DATA_ENCRYPTION_SECRET", "fedcba9876543210" * 4)
    monkeypatch.setenv("SMTP_HOST", "mail.invalid")
    monkeypatch.setenv("SMTP_SENDER", "pebblestep@example.com")
    monkeypatch.setenv("LANGUAGE_MODEL_URL", "http://model.invalid/v1")
    return create_production_app().state.context.services.purchase_verifier


async def test_verified_receipt_grants_premium_until_its_expiry(member_client):
    await send_receipt(member_client, NEXT_MONTH)

    assert await get_plan(member_client) == ("premium", NEXT_MONTH)


async def test_premium_lapses_at_its_expiry(member_client, clock):
    await send_receipt(member_client, IN_FIVE_MINUTES)

    clock.advance(timedelta(minutes=5))

    assert await get_plan(member_client) == ("free", IN_FIVE_MINUTES)


async def test_renewal_extends_premium(member_client):
    await send_receipt(member_client, NEXT_MONTH)

    await send_receipt(member_client, NEXT_YEAR)

    assert await get_plan(member_client) == ("premium", NEXT_YEAR)


async def test_expired_receipt_grants_nothing(member_client):
    await send_receipt(member_client, LAST_MONTH)

    assert await get_plan(member_client) == ("free", LAST_MONTH)


@pytest.mark.parametrize("older_expiry", [LAST_MONTH, NEXT_MONTH])
async def test_older_receipt_does_not_shorten_premium(member_client, older_expiry):
    await send_receipt(member_client, NEXT_YEAR)

    await send_receipt(member_client, older_expiry)

    assert await get_plan(member_client) == ("premium", NEXT_YEAR)


async def test_concurrent_receipts_keep_the_latest_expiry(member_client):
    expiries = [NEXT_YEAR, NEXT_MONTH, LAST_MONTH, IN_FIVE_MINUTES]

    await asyncio.gather(*(send_receipt(member_client, expiry) for expiry in expiries))

    assert await get_plan(member_client) == ("premium", NEXT_YEAR)


async def test_refund_of_the_current_purchase_ends_premium(member_client):
    await send_receipt(member_client, NEXT_MONTH)

    await send_receipt(member_client, NEXT_MONTH, revoked_at=YESTERDAY)

    assert await get_plan(member_client) == ("free", YESTERDAY)


async def test_refund_of_another_purchase_does_not_end_premium(member_client):
    await send_receipt(member_client, NEXT_MONTH)

    await send_receipt(member_client, NEXT_YEAR, revoked_at=YESTERDAY)

    assert await get_plan(member_client) == ("premium", NEXT_MONTH)


@pytest.mark.parametrize("receipt", ["forged", "fake-receipt:soon", f"fake-receipt:{NEXT_YEAR}/never"])
async def test_invalid_receipt_leaves_the_plan_unchanged(member_client, receipt):
    await send_receipt(member_client, NEXT_MONTH)

    response = await member_client.put("/me/entitlement", json={"receipt": receipt})

    assert get_error(response) == (422, "invalid_receipt")
    assert await get_plan(member_client) == ("premium", NEXT_MONTH)


async def test_forged_receipt_grants_nothing_in_production(app, context, member_client, production_verifier):
    services = replace(context.services, purchase_verifier=production_verifier)
    app.state.context = replace(context, services=services)

    response = await send_receipt(member_client, NEXT_YEAR)

    assert get_error(response) == (403, "purchases_unavailable")
    assert await get_plan(member_client) == ("free", None)


@pytest.mark.parametrize(
    "body", [{"plan": "premium"}, {"premiumExpiresAt": NEXT_YEAR}, {"premium_expires_at": NEXT_YEAR}]
)
async def test_profile_update_cannot_set_the_plan(member_client, body):
    response = await member_client.patch("/me", json=body)

    assert get_error(response) == (422, "invalid_request")
    assert await get_plan(member_client) == ("free", None)


async def test_synced_preference_cannot_set_the_plan(member_client):
    await push_records(member_client, build_record("preference", id="plan", value="premium"))

    assert await get_plan(member_client) == ("free", None)
