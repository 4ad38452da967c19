import asyncio
from collections import Counter
from datetime import timedelta
from unittest.mock import patch

import pytest

from pebblestep.auth.mailer import MailDeliveryError
from tests.helpers import (
    EMAIL,
    OTHER_EMAIL,
    build_auth_headers,
    create_client,
    dump_database,
    get_error,
    sign_in,
)


async def request_code(client, email=EMAIL):
    return await client.post("/auth/code", json={"email": email})


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def send_wrong_codes(client, mailer, attempt_count):
    """Sends the attempts in parallel."""
    wrong_code = "000001" if mailer.get_last_code() == "000000" else "000000"
    return await asyncio.gather(*(verify_code(client, wrong_code) for _ in range(attempt_count)))


async def get_user_id(client, tokens):
    return (await client.get("/me", headers=build_auth_headers(tokens))).json()["id"]


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)


def fail_deliveries(mailer):
    return patch.object(mailer, "send_sign_in_code", side_effect=MailDeliveryError)


def use_codes(*codes):
    return patch("secrets.randbelow", side_effect=codes)


async def test_correct_code_signs_in_to_the_account_of_its_address(client, mailer):
    await request_code(client)

    tokens = (await verify_code(client, mailer.get_last_code())).json()

    assert (await client.get("/me", headers=build_auth_headers(tokens))).json()["email"] == EMAIL


async def test_code_keeps_its_leading_zeros(client, mailer):
    with use_codes(42):
        await request_code(client)

    assert mailer.deliveries == [(EMAIL, "000042")]


async def test_known_and_unknown_addresses_get_the_same_response(client, mailer):
    await sign_in(client, mailer)

    known, unknown = await request_code(client, EMAIL), await request_code(client, OTHER_EMAIL)

    assert (known.status_code, known.headers, known.content) == (204, unknown.headers, unknown.content)
    assert unknown.status_code == 204


async def test_address_is_trimmed_and_case_insensitive(client, mailer):
    first_tokens = await sign_in(client, mailer, "sam@example.com")

    second_tokens = await sign_in(client, mailer, "  Sam@Example.COM ")

    assert await get_user_id(client, second_tokens) == await get_user_id(client, first_tokens)


@pytest.mark.parametrize("email", ["", "sam", "sam@", "sam@example.com\r\nBcc: alex@example.com"])
async def test_invalid_address_is_rejected_by_field_name(client, email):
    response = await request_code(client, email)

    assert (response.status_code, response.json()["detail"][0]["loc"]) == (422, ["body", "email"])


async def test_database_holds_neither_the_code_nor_an_unverified_address(client, context):
    with use_codes(481502):
        (await request_code(client)).raise_for_status()

    dump = str(await dump_database(context))

    assert "481502" not in dump
    assert EMAIL not in dump


async def test_wrong_code_is_rejected(client, mailer):
    await request_code(client)

    [response] = await send_wrong_codes(client, mailer, 1)

    assert get_error(response) == (401, "invalid_code")


async def test_code_is_rejected_for_another_address(client, mailer):
    await request_code(client)

    assert get_error(await verify_code(client, mailer.get_last_code(), OTHER_EMAIL)) == (401, "invalid_code")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
async def test_code_expires_after_ten_minutes(client, mailer, clock, age_seconds, expected_status):
    await request_code(client)
    clock.advance(timedelta(seconds=age_seconds))

    assert (await verify_code(client, mailer.get_last_code())).status_code == expected_status


async def test_new_code_replaces_the_previous_code(client):
    with use_codes(111111, 222222):
        await request_code(client)
        await request_code(client)

    assert get_error(await verify_code(client, "111111")) == (401, "invalid_code")


async def test_code_is_single_use_under_parallel_requests(client, mailer):
    await request_code(client)

    responses = await asyncio.gather(*(verify_code(client, mailer.get_last_code()) for _ in range(8)))

    assert count_status_codes(responses) == {200: 1, 401: 7}


async def test_correct_code_works_after_four_wrong_codes(client, mailer):
    await request_code(client)
    await send_wrong_codes(client, mailer, 4)

    assert (await verify_code(client, mailer.get_last_code())).status_code == 200


async def test_five_wrong_codes_lock_sign_in_for_fifteen_minutes(client, mailer):
    await request_code(client)
    await send_wrong_codes(client, mailer, 5)

    response = await verify_code(client, mailer.get_last_code())

    assert get_error(response) == (429, "sign_in_locked")
    assert response.headers["Retry-After"] == "900"


async def test_parallel_wrong_codes_get_only_five_attempts(client, mailer):
    await request_code(client)

    assert count_status_codes(await send_wrong_codes(client, mailer, 10)) == {401: 5, 429: 5}


async def test_new_code_does_not_reset_the_attempt_count(client, mailer):
    await request_code(client)
    await send_wrong_codes(client, mailer, 4)

    await request_code(client)

    assert count_status_codes(await send_wrong_codes(client, mailer, 2)) == {401: 1, 429: 1}


async def test_locked_address_gets_no_new_code(client, mailer):
    await request_code(client)
    await send_wrong_codes(client, mailer, 5)

    assert get_error(await request_code(client)) == (429, "sign_in_locked")


async def test_locked_code_stays_void_after_the_lock(client, mailer, clock):
    await request_code(client)
    await send_wrong_codes(client, mailer, 5)
    clock.advance(timedelta(minutes=15))

    assert get_error(await verify_code(client, mailer.get_last_code())) == (401, "invalid_code")


async def test_new_code_works_after_the_lock(client, mailer, clock):
    await request_code(client)
    await send_wrong_codes(client, mailer, 5)
    clock.advance(timedelta(minutes=15))

    await request_code(client)

    assert (await verify_code(client, mailer.get_last_code())).status_code == 200


async def test_address_gets_ten_codes_a_day_under_parallel_requests(client, mailer):
    responses = await asyncio.gather(*(request_code(client) for _ in range(12)))

    assert count_status_codes(responses) == {204: 10, 429: 2}
    assert len(mailer.deliveries) == 10


async def test_address_gets_codes_again_after_a_day(client, clock):
    for _ in range(11):
        await request_code(client)
    clock.advance(timedelta(days=1))

    assert (await request_code(client)).status_code == 204


async def test_failed_delivery_is_reported(client, mailer):
    with fail_deliveries(mailer):
        assert get_error(await request_code(client)) == (503, "mail_unavailable")


async def test_failed_deliveries_do_not_count_toward_the_daily_limit(client, mailer):
    with fail_deliveries(mailer):
        for _ in range(10):
            await request_code(client)

    assert (await request_code(client)).status_code == 204


async def test_failed_delivery_leaves_the_previous_code_valid(client, mailer):
    await request_code(client)
    with fail_deliveries(mailer):
        await request_code(client)

    assert (await verify_code(client, mailer.get_last_code())).status_code == 200


@pytest.mark.settings(sign_in_requests_per_minute=1)
async def test_code_requests_are_limited_per_client(client):
    await request_code(client, EMAIL)

    assert get_error(await request_code(client, OTHER_EMAIL)) == (429, "rate_limited")


@pytest.mark.settings(sign_in_requests_per_minute=1)
async def test_verifications_are_limited_per_client(client):
    await verify_code(client, "123456", EMAIL)

    assert get_error(await verify_code(client, "123456", OTHER_EMAIL)) == (429, "rate_limited")


@pytest.mark.settings(sign_in_requests_per_minute=1)
async def test_limit_of_one_client_does_not_affect_another(app, client):
    await request_code(client)

    async with create_client(app, client_host="127.0.0.2") as other_client:
        assert (await request_code(other_client)).status_code == 204
