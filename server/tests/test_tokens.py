from datetime import timedelta

import pytest

from tests.helpers import build_auth_headers, get_error, sign_in


async def refresh_tokens(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(899, 200), (900, 401)])
async def test_access_token_expires_after_fifteen_minutes(member_client, clock, age_seconds, expected_status):
    clock.advance(timedelta(seconds=age_seconds))

    assert (await member_client.get("/me")).status_code == expected_status


async def test_refresh_replaces_an_expired_access_token(client, tokens, clock):
    clock.advance(timedelta(days=30))

    new_tokens = (await refresh_tokens(client, tokens["refreshToken"])).json()

    assert (await client.get("/me", headers=build_auth_headers(new_tokens))).status_code == 200


async def test_refresh_token_stays_valid_after_use(client, tokens):
    await refresh_tokens(client, tokens["refreshToken"])

    assert (await refresh_tokens(client, tokens["refreshToken"])).status_code == 200


async def test_refresh_token_expires_after_180_days(client, tokens, clock):
    clock.advance(timedelta(days=180))

    assert get_error(await refresh_tokens(client, tokens["refreshToken"])) == (401, "invalid_token")


async def test_refresh_extends_the_auth_session(client, tokens, clock, database):
    clock.advance(timedelta(days=100))

    await refresh_tokens(client, tokens["refreshToken"])

    expires_at = await database.fetchval("SELECT expires_at FROM auth_sessions")
    assert expires_at == clock.get_time() + timedelta(days=180)


async def test_access_token_is_not_a_refresh_token(client, tokens):
    assert get_error(await refresh_tokens(client, tokens["accessToken"])) == (401, "invalid_token")


async def test_logout_revokes_the_refresh_token(member_client, tokens):
    await member_client.post("/auth/logout")

    assert get_error(await refresh_tokens(member_client, tokens["refreshToken"])) == (401, "invalid_token")


async def test_logout_leaves_another_phone_signed_in(member_client, mailer):
    other_phone_tokens = await sign_in(member_client, mailer)

    await member_client.post("/auth/logout")

    assert (await member_client.get("/me", headers=build_auth_headers(other_phone_tokens))).status_code == 200
