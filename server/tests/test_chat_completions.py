"""The real client against a chat-completions stub on loopback HTTP."""

import asyncio
import json
import traceback
from contextlib import suppress

import pytest

from pebblestep.journal.chat_completions import ChatCompletionsClient
from pebblestep.journal.language_model import LanguageModelError
from pebblestep.journal.schemas import ChatMessage
from pebblestep.settings import LanguageModelSettings
from tests.helpers import dump_database

USER_TEXT = "I cried about the giraffe"
REPLY_TEXT = "The giraffe sounds important to you."


def build_completion(content, finish_reason="stop", **message_fields):
    message = {"role": "assistant", "content": content, **message_fields}
    return json.dumps({"choices": [{"index": 0, "message": message, "finish_reason": finish_reason}]})


class StubModelServer:
    def __init__(self):
        self.status_code = 200
        self.response_body = build_completion(REPLY_TEXT)

    async def write_response(self, reader, writer):
        body = self.response_body.encode()
        writer.write(
            f"HTTP/1.1 {self.status_code} Stub\r\nContent-Length: {len(body)}\r\n\r\n".encode() + body
        )

    async def handle_connection(self, reader, writer):
        with suppress(ConnectionError, asyncio.IncompleteReadError):
            head = await reader.readuntil(b"\r\n\r\n")
            self.request_line, *header_lines = head.decode().strip().split("\r\n")
            self.request_headers = dict(line.split(": ", 1) for line in header_lines)
            self.request_body = json.loads(
                await reader.readexactly(int(self.request_headers["Content-Length"]))
            )
            await self.write_response(reader, writer)
        writer.close()


@pytest.fixture
async def model_server():
    stub = StubModelServer()
    async with (
        asyncio.TaskGroup() as connection_tasks,
        await asyncio.start_server(
            lambda *streams: connection_tasks.create_task(stub.handle_connection(*streams)), "127.0.0.1", 0
        ) as server,
    ):
        stub.url = f"http://127.0.0.1:{server.sockets[0].getsockname()[1]}/v1"
        yield stub


@pytest.fixture
def language_model(model_server):
    return ChatCompletionsClient(LanguageModelSettings(url=model_server.url))


async def generate_text(model_server, turns=(("user", USER_TEXT),), **settings):
    client = ChatCompletionsClient(LanguageModelSettings(**{"url": model_server.url, **settings}))
    return await client.generate_text(
        "Be gentle.", [ChatMessage(role=role, text=text) for role, text in turns]
    )


async def test_returns_the_content_of_the_first_choice(model_server):
    assert await generate_text(model_server) == REPLY_TEXT


@pytest.mark.parametrize("suffix", ["", "/"])
async def test_posts_below_the_configured_url(model_server, suffix):
    await generate_text(model_server, url=model_server.url + suffix)

    assert model_server.request_line == "POST /v1/chat/completions HTTP/1.1"


async def test_ignores_a_proxy_from_the_environment(model_server, monkeypatch):
    monkeypatch.setenv("http_proxy", model_server.url)
    monkeypatch.setenv("no_proxy", "")

    await generate_text(model_server)

    # A request to a proxy would carry the absolute URL.
    assert model_server.request_line == "POST /v1/chat/completions HTTP/1.1"


async def test_request_names_the_model_and_turns_reasoning_off(model_server):
    await generate_text(model_server, name="small-model")

    assert model_server.request_body == {
        "model": "small-model",
        "messages": [{"role": "system", "content": "Be gentle."}, {"role": "user", "content": USER_TEXT}],
        "max_tokens": 1024,
        "chat_template_kwargs": {"enable_thinking": False},
        "reasoning_effort": "none",
    }


@pytest.mark.parametrize(("api_key", "expected_header"), [("key-1", "Bearer key-1"), (None, None)])
async def test_sends_the_api_key_only_when_configured(model_server, api_key, expected_header):
    await generate_text(model_server, api_key=api_key)

    assert model_server.request_headers.get("Authorization") == expected_header


async def test_roles_alternate_and_start_with_the_user(model_server):
    await generate_text(model_server, [("ai", "a"), ("user", "b"), ("user", "c"), ("ai", "d"), ("user", "e")])

    assert model_server.request_body["messages"][1:] == [
        {"role": "user", "content": "b\n\nc"},
        {"role": "assistant", "content": "d"},
        {"role": "user", "content": "e"},
    ]


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(build_completion(REPLY_TEXT, reasoning_content="Hmm."), id="reasoning_content"),
        pytest.param(build_completion(REPLY_TEXT, reasoning="Hmm."), id="reasoning"),
        pytest.param(build_completion(f"<think>\nHmm.\n</think>\n\n{REPLY_TEXT}"), id="think block"),
        pytest.param(build_completion(f"Hmm.</think>{REPLY_TEXT}"), id="closing tag only"),
    ],
)
async def test_reasoning_is_left_out_of_the_reply(model_server, body):
    model_server.response_body = body

    assert await generate_text(model_server) == REPLY_TEXT


async def test_nul_is_removed_so_the_reply_is_valid_as_history(model_server):
    model_server.response_body = build_completion("Hel\0lo")

    assert await generate_text(model_server) == "Hello"


@pytest.mark.parametrize("status_code", [307, 400, 401, 429, 500, 503])
async def test_unsuccessful_status_is_an_error(model_server, status_code):
    model_server.status_code = status_code

    with pytest.raises(LanguageModelError, match=f"status={status_code}"):
        await generate_text(model_server)


@pytest.mark.parametrize("content", [None, "", " \n", "<think>Hmm.</think>", "<think>Hmm."])
async def test_empty_reply_is_an_error(model_server, content):
    model_server.response_body = build_completion(content)

    with pytest.raises(LanguageModelError, match="empty content"):
        await generate_text(model_server)


async def test_truncated_reply_is_an_error(model_server):
    model_server.response_body = build_completion("The user seems to", finish_reason="length")

    with pytest.raises(LanguageModelError, match="finish_reason=length"):
        await generate_text(model_server)


@pytest.mark.parametrize(
    "body", ["", "<html>", "{}", '{"choices": []}', '{"choices": [{"message": {"content": 7}}]}']
)
async def test_malformed_body_is_an_error(model_server, body):
    model_server.response_body = body

    with pytest.raises(LanguageModelError, match="malformed"):
        await generate_text(model_server)


async def wait_for_disconnect(reader, writer):
    await reader.read()


async def write_body_slowly(reader, writer):
    writer.write(b"HTTP/1.1 200 OK\r\nContent-Length: 100000\r\n\r\n")
    while True:
        writer.write(b" ")
        await writer.drain()
        await asyncio.sleep(0.02)


async def write_partial_body(reader, writer):
    writer.write(b"HTTP/1.1 200 OK\r\nContent-Length: 100000\r\n\r\n{")


@pytest.mark.parametrize("write_response", [wait_for_disconnect, write_body_slowly])
async def test_slow_server_times_out(model_server, write_response):
    model_server.write_response = write_response

    with pytest.raises(LanguageModelError, match=r"timeout_seconds=0\.3"):
        await generate_text(model_server, timeout_seconds=0.3)


async def test_dropped_connection_is_an_error(model_server):
    model_server.write_response = write_partial_body

    with pytest.raises(LanguageModelError, match="RemoteProtocolError"):
        await generate_text(model_server)


async def test_traceback_does_not_quote_a_malformed_body(model_server):
    model_server.response_body = REPLY_TEXT

    with pytest.raises(LanguageModelError) as error_info:
        await generate_text(model_server)

    assert "giraffe" not in "".join(traceback.format_exception(error_info.value))


@pytest.mark.parametrize("path", ["/journal/reply", "/journal/summary"])
@pytest.mark.parametrize(
    ("role", "model_status_code", "model_body", "expected_status_code"),
    [
        pytest.param("user", 200, build_completion(REPLY_TEXT), 200, id="success"),
        pytest.param("user", 400, json.dumps({"error": USER_TEXT}), 503, id="error that quotes the prompt"),
        pytest.param("user", 200, REPLY_TEXT, 503, id="malformed reply"),
        pytest.param("system", 200, "", 422, id="invalid request"),
    ],
)
async def test_journal_text_reaches_neither_the_database_nor_the_logs(
    member_client,
    context,
    model_server,
    caplog,
    capfd,
    path,
    role,
    model_status_code,
    model_body,
    expected_status_code,
):
    caplog.set_level("DEBUG", logger="sqlalchemy.engine")
    caplog.set_level("DEBUG")
    model_server.status_code, model_server.response_body = model_status_code, model_body

    response = await member_client.post(path, json={"messages": [{"role": role, "text": USER_TEXT}]})

    assert response.status_code == expected_status_code
    assert path in caplog.text
    assert "giraffe" not in f"{caplog.text} {capfd.readouterr()} {await dump_database(context)}"
