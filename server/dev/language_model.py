"""A `LanguageModel` with scripted replies."""

from pebblestep.journal.instructions import SUMMARY_INSTRUCTION
from pebblestep.journal.schemas import ChatMessage

REPLIES = [
    "Thank you for putting that into words. What stood out most about it?",
    "That makes sense. What would make the next hour a little easier?",
]


class ScriptedLanguageModel:
    async def generate_text(self, instruction: str, messages: list[ChatMessage]) -> str:
        if instruction == SUMMARY_INSTRUCTION:
            return "You took a few minutes to look back on your day."
        return REPLIES[len(messages) // 2 % len(REPLIES)]
