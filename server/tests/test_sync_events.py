import asyncio
from datetime import timedelta

import pytest

from pebblestep.auth.tokens import TOKEN_LIFETIMES
from pebblestep.sync import events
from pebblestep.sync.notifications import LISTENER_APPLICATION_NAME
from tests.helpers import build_auth_headers, pull_page, push_records, sign_in
from tests.records import build_record
from tests.sockets import (
    CHANGED_MESSAGE,
    open_socket,
    open_subscription,
    receive_close_code,
    receive_message,
    send_token,
)

NO_MESSAGE_TIMEOUT_SECONDS = 0.2


@pytest.fixture
async def socket(port):
    async with open_socket(port) as socket:
        yield socket


@pytest.fixture
async def subscription(port, tokens):
    async with open_subscription(port, tokens) as socket:
        yield socket


async def test_valid_token_receives_a_message_at_once(socket, tokens):
    await send_token(socket, tokens["accessToken"])

    assert await receive_message(socket) == CHANGED_MESSAGE


async def test_each_push_sends_a_message(subscription, member_client):
    for record_type in ("task", "habit"):
        await push_records(member_client, build_record(record_type))

        assert await receive_message(subscription) == CHANGED_MESSAGE


async def test_record_can_be_pulled_when_its_message_arrives(subscription, member_client):
    push_task = asyncio.create_task(push_records(member_client, build_record("task")))

    await receive_message(subscription)

    assert (await pull_page(member_client))["records"] == [build_record("task")]
    await push_task


async def test_push_reaches_every_socket_of_the_account(port, tokens, subscription, member_client):
    async with open_subscription(port, tokens) as second_subscription:
        await push_records(member_client, build_record("task"))

        assert await receive_message(subscription) == CHANGED_MESSAGE
        assert await receive_message(second_subscription) == CHANGED_MESSAGE


async def test_push_of_another_account_sends_no_message(subscription, other_member_client):
    (await push_records(other_member_client, build_record("task"))).raise_for_status()

    with pytest.raises(TimeoutError):
        await receive_message(subscription, NO_MESSAGE_TIMEOUT_SECONDS)


async def test_open_socket_holds_no_pooled_connection(subscription, context):
    assert context.engine.pool.checkedout() == 0


async def test_listener_wakes_sockets_after_it_reconnects(subscription, database):
    await database.execute(
        """
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = $1
        """,
        LISTENER_APPLICATION_NAME,
    )

    assert await receive_message(subscription) == CHANGED_MESSAGE


async def test_client_can_close_during_authentication(socket, tokens):
    await send_token(socket, tokens["accessToken"])

    await socket.close()

    assert socket.close_code == 1000


async def test_missing_first_message_closes_with_4408(port, monkeypatch):
    monkeypatch.setattr(events, "FIRST_MESSAGE_TIMEOUT_SECONDS", 0.01)

    async with open_socket(port) as socket:
        assert await receive_close_code(socket) == 4408


@pytest.mark.parametrize("message", ["not JSON", "{}", r'{"accessToken": "\ud800"}', b"\xff"])
async def test_malformed_first_message_closes_with_4422(socket, message):
    await socket.send(message)

    assert await receive_close_code(socket) == 4422


async def test_invalid_token_closes_with_4401(socket):
    await send_token(socket, "not a token")

    assert await receive_close_code(socket) == 4401


async def test_refresh_token_closes_with_4401(socket, tokens):
    await send_token(socket, tokens["refreshToken"])

    assert await receive_close_code(socket) == 4401


async def test_expired_token_closes_with_4401(socket, tokens, clock):
    clock.advance(TOKEN_LIFETIMES["access"])

    await send_token(socket, tokens["accessToken"])

    assert await receive_close_code(socket) == 4401


async def test_revoked_token_closes_with_4401(socket, tokens, member_client):
    await member_client.post("/auth/logout")

    await send_token(socket, tokens["accessToken"])

    assert await receive_close_code(socket) == 4401


async def test_token_of_a_deleted_account_closes_with_4410(socket, tokens, member_client):
    await member_client.delete("/me")

    await send_token(socket, tokens["accessToken"])

    assert await receive_close_code(socket) == 4410


@pytest.mark.settings(session_requests_per_minute=1)
async def test_connection_over_the_request_rate_closes_with_4429(subscription, socket, tokens):
    await send_token(socket, tokens["accessToken"])

    assert await receive_close_code(socket) == 4429


async def test_token_expiry_closes_an_open_socket_with_4401(port, tokens, clock):
    time_to_expiry = timedelta(milliseconds=500)
    clock.advance(TOKEN_LIFETIMES["access"] - time_to_expiry)

    async with open_subscription(port, tokens) as subscription:
        clock.advance(time_to_expiry)

        assert await receive_close_code(subscription) == 4401


async def test_logout_closes_an_open_socket_with_4401(subscription, member_client):
    await member_client.post("/auth/logout")

    assert await receive_close_code(subscription) == 4401


async def test_logout_of_another_phone_leaves_the_socket_open(subscription, client, mailer):
    await client.post("/auth/logout", headers=build_auth_headers(await sign_in(client, mailer)))

    assert await receive_message(subscription) == CHANGED_MESSAGE


async def test_account_deletion_closes_an_open_socket_with_4410(subscription, member_client):
    await member_client.delete("/me")

    assert await receive_close_code(subscription) == 4410
