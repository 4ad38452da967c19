"""Test doubles for the server's services."""

from datetime import UTC, datetime


class FakeClock:
    def __init__(self):
        self.time = datetime(2027, 1, 14, 9, 0, tzinfo=UTC)

    def get_time(self):
        return self.time

    def advance(self, duration):
        self.time += duration


class RecordingMailer:
    def __init__(self):
        self.deliveries = []

    async def send_sign_in_code(self, email, code):
        self.deliveries.append((email, code))

    def get_last_code(self):
        return self.deliveries[-1][1]


class CannedLanguageModel:
    reply = "That sounds like a lot. What helped a little?"

    def __init__(self):
        self.calls = []

    async def generate_text(self, instruction, messages):
        self.calls.append((instruction, messages))
        return self.reply
