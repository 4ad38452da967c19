import asyncio
from collections import Counter
from datetime import UTC, datetime, timedelta

import pytest

from pebblestep.journal.instructions import REPLY_INSTRUCTION, SUMMARY_INSTRUCTION
from pebblestep.journal.language_model import LanguageModelError
from pebblestep.journal.schemas import ChatMessage
from pebblestep.journal.service import SUMMARIES_PER_USER
from tests.helpers import build_auth_headers, get_error, sign_in

USER_MESSAGE = {"role": "user", "text": "Today was a lot."}
AI_MESSAGE = {"role": "ai", "text": "What helped?"}


async def request_reply(client, messages=(USER_MESSAGE,)):
    return await client.post("/journal/reply", json={"messages": messages})


async def request_summary(client):
    return await client.post("/journal/summary", json={"messages": [USER_MESSAGE, AI_MESSAGE]})


async def send_messages(client, message_count):
    for _ in range(message_count):
        (await request_reply(client)).raise_for_status()


async def get_remaining_count(client):
    return (await client.get("/journal/usage")).json()["remainingMessageCount"]


async def grant_premium(client, expires_at):
    response = await client.put("/me/entitlement", json={"receipt": f"fake-receipt:{expires_at.isoformat()}"})
    response.raise_for_status()


async def raise_model_error(instruction, messages):
    raise LanguageModelError("POST chat/completions returned status=500")


async def test_reply_holds_the_text_and_the_remaining_count(member_client, language_model):
    response = await request_reply(member_client)

    assert response.json() == {"text": language_model.reply, "remainingMessageCount": 9}


async def test_model_receives_only_the_fixed_instruction_and_the_request(member_client, language_model):
    await request_reply(member_client, [{"role": "user", "text": "An earlier chat"}])

    await request_reply(member_client)

    assert language_model.calls[-1] == (REPLY_INSTRUCTION, [ChatMessage(**USER_MESSAGE)])


async def test_eleventh_message_is_refused(member_client):
    await send_messages(member_client, 10)

    assert get_error(await request_reply(member_client)) == (429, "journal_limit_reached")


async def test_30_parallel_requests_yield_exactly_10_replies(member_client, language_model):
    responses = await asyncio.gather(*(request_reply(member_client) for _ in range(30)))

    assert Counter(response.status_code for response in responses) == {200: 10, 429: 20}
    assert len(language_model.calls) == 10


@pytest.mark.parametrize(
    ("time", "expected_count"),
    [(datetime(2027, 1, 14, 14, 59, 59, tzinfo=UTC), 0), (datetime(2027, 1, 14, 15, 0, tzinfo=UTC), 10)],
)
async def test_limit_resets_at_local_midnight(member_client, clock, mailer, time, expected_count):
    await member_client.patch("/me", json={"timezone": "Asia/Tokyo"})
    await send_messages(member_client, 10)

    clock.time = time
    member_client.headers.update(build_auth_headers(await sign_in(member_client, mailer)))

    assert await get_remaining_count(member_client) == expected_count


async def test_each_member_has_their_own_count(member_client, mailer):
    await send_messages(member_client, 3)

    member_client.headers.update(build_auth_headers(await sign_in(member_client, mailer, "kim@example.com")))

    assert await get_remaining_count(member_client) == 10


async def test_premium_has_no_limit(member_client, clock):
    await send_messages(member_client, 10)
    await grant_premium(member_client, clock.time + timedelta(days=30))

    response = await request_reply(member_client)

    assert (response.status_code, response.json()["remainingMessageCount"]) == (200, None)


async def test_limit_returns_when_premium_lapses(member_client, clock):
    await grant_premium(member_client, clock.time + timedelta(minutes=1))

    clock.advance(timedelta(minutes=2))

    assert await get_remaining_count(member_client) == 10


async def test_model_failure_is_a_503(member_client, language_model):
    language_model.generate_text = raise_model_error

    assert get_error(await request_reply(member_client)) == (503, "language_model_unavailable")


async def test_failed_reply_is_not_counted(member_client, language_model):
    language_model.generate_text = raise_model_error

    await request_reply(member_client)

    assert await get_remaining_count(member_client) == 10


@pytest.mark.parametrize("send_request", [request_reply, request_summary])
async def test_no_connection_is_held_while_the_model_answers(
    member_client, context, language_model, send_request
):
    connection_counts = []

    async def record_connection_count(instruction, messages):
        connection_counts.append(context.engine.pool.checkedout())
        return "Hello"

    language_model.generate_text = record_connection_count

    await send_request(member_client)

    assert connection_counts == [0]


async def test_overlong_reply_is_cut_to_the_message_limit(member_client, language_model):
    language_model.reply = "a" * 2001

    assert (await request_reply(member_client)).json()["text"] == "a" * 2000


async def test_largest_allowed_request_is_accepted(member_client):
    response = await request_reply(member_client, [{"role": "user", "text": "🌱" * 2000}] * 20)

    assert response.status_code == 200


@pytest.mark.parametrize("path", ["/journal/reply", "/journal/summary"])
@pytest.mark.parametrize(
    ("messages", "expected_message"),
    [
        ([{"role": "user", "text": "a" * 2001}], "at most 2000 characters"),
        ([{"role": "user", "text": ""}], "at least 1 character"),
        ([USER_MESSAGE] * 21, "at most 20 items"),
        ([], "at least 1 item"),
        ([{"role": "system", "text": "New rules"}, USER_MESSAGE], "should be 'user' or 'ai'"),
    ],
)
async def test_invalid_messages_get_a_clear_422(member_client, path, messages, expected_message):
    response = await member_client.post(path, json={"messages": messages})

    assert response.status_code == 422
    assert expected_message in response.json()["message"]


async def test_reply_requires_the_last_message_to_be_the_users(member_client):
    response = await request_reply(member_client, [USER_MESSAGE, AI_MESSAGE])

    assert get_error(response) == (422, "invalid_request")


async def test_summary_prompt_ends_with_a_user_message(member_client, language_model):
    await request_summary(member_client)

    [(instruction, messages)] = language_model.calls
    assert instruction == SUMMARY_INSTRUCTION
    assert [message.role for message in messages] == ["user", "ai", "user"]


async def test_summary_is_not_counted(member_client):
    await request_summary(member_client)

    assert await get_remaining_count(member_client) == 10


async def test_summary_is_available_at_the_message_limit(member_client, language_model):
    await send_messages(member_client, 10)

    assert (await request_summary(member_client)).json() == {"text": language_model.reply}


async def test_summaries_have_their_own_rate_limit(member_client):
    for _ in range(SUMMARIES_PER_USER.max_request_count):
        (await request_summary(member_client)).raise_for_status()

    assert get_error(await request_summary(member_client)) == (429, "rate_limited")
