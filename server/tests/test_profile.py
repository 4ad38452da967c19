import asyncio
from unittest.mock import ANY

import pytest

from tests.helpers import EMAIL, get_error
from tests.records import TIMESTAMP

KEY_ID = "0123456789abcdef"
OTHER_KEY_ID = "fedcba9876543210"


async def register_key(client, key_id):
    return await client.put("/me/key", json={"keyId": key_id})


async def test_new_account_has_the_default_profile(member_client):
    assert (await member_client.get("/me")).json() == {
        "id": ANY,
        "email": EMAIL,
        "createdAt": TIMESTAMP,
        "birthYearOk": False,
        "disclaimerAcceptedAt": None,
        "timezone": "UTC",
        "keyId": None,
        "plan": "free",
        "premiumExpiresAt": None,
    }


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("birthYearOk", True),
        ("disclaimerAcceptedAt", TIMESTAMP),
        ("timezone", "Asia/Tokyo"),
        pytest.param("timezone", "Asia/Calcutta", id="legacy time zone name"),
    ],
)
async def test_update_stores_a_field(member_client, field_name, value):
    await member_client.patch("/me", json={field_name: value})

    assert (await member_client.get("/me")).json()[field_name] == value


@pytest.mark.parametrize("update", [{}, {"timezone": None}, {"birthYearOk": True}])
async def test_update_keeps_an_omitted_or_null_field(member_client, update):
    await member_client.patch("/me", json={"timezone": "Asia/Tokyo"})

    assert (await member_client.patch("/me", json=update)).json()["timezone"] == "Asia/Tokyo"


@pytest.mark.parametrize(
    "update", [{"plan": "premium"}, {"premiumExpiresAt": "2099-01-01T00:00:00Z"}, {"keyId": KEY_ID}]
)
async def test_update_rejects_a_read_only_field(member_client, update):
    assert get_error(await member_client.patch("/me", json=update)) == (422, "invalid_request")


async def test_update_rejects_an_unknown_time_zone_by_field_name(member_client):
    response = await member_client.patch("/me", json={"timezone": "Europe/Atlantis"})

    assert response.json()["detail"][0]["loc"] == ["body", "timezone"]


async def test_second_key_does_not_replace_the_first(member_client):
    await register_key(member_client, KEY_ID)

    assert (await register_key(member_client, OTHER_KEY_ID)).json()["keyId"] == KEY_ID


async def test_parallel_key_registrations_return_the_same_key(member_client):
    responses = await asyncio.gather(
        register_key(member_client, KEY_ID), register_key(member_client, OTHER_KEY_ID)
    )

    assert {response.json()["keyId"] for response in responses} in ({KEY_ID}, {OTHER_KEY_ID})


async def test_malformed_key_id_is_rejected(member_client):
    assert get_error(await register_key(member_client, "not a fingerprint")) == (422, "invalid_request")
