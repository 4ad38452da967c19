"""A real SMTP server on loopback that records its messages."""

import asyncio
import email.policy
import re
from contextlib import asynccontextmanager

from aiosmtpd.smtp import SMTP


class RecordingSmtpServer:
    def __init__(self):
        self.port = None
        self.envelopes = []
        self.data_reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 - aiosmtpd's hook name
        self.envelopes.append(envelope)
        return self.data_reply

    def get_last_message(self):
        return email.message_from_bytes(self.envelopes[-1].content, policy=email.policy.default)

    def get_last_code(self):
        return re.search(r"[0-9]{6}", self.get_last_message().get_content()).group()


@asynccontextmanager
async def run_smtp_server(**smtp_options):
    smtp_server = RecordingSmtpServer()
    listener = await asyncio.get_running_loop().create_server(
        lambda: SMTP(smtp_server, hostname="localhost", **smtp_options), "127.0.0.1", 0
    )
    smtp_server.port = listener.sockets[0].getsockname()[1]
    async with listener:
        yield smtp_server
