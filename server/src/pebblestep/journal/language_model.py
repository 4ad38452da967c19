"""The interface to the language model."""

from typing import Protocol

from pebblestep.journal.schemas import ChatMessage


class LanguageModelError(Exception):
    """Its message is logged, so it must hold no journal text."""


class LanguageModel(Protocol):
    async def generate_text(self, instruction: str, messages: list[ChatMessage]) -> str:
        """Answers the last message, a user's, with non-empty text, or raises `LanguageModelError`."""
