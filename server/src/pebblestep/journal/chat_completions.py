"""A `LanguageModel` on the chat-completions HTTP API of llama.cpp, vLLM or Ollama."""

import asyncio
from typing import Annotated

import httpx
from pydantic import BaseModel, Field, StringConstraints, ValidationError

from pebblestep.journal.language_model import LanguageModelError
from pebblestep.journal.schemas import ChatMessage
from pebblestep.settings import LanguageModelSettings

MAX_OUTPUT_TOKEN_COUNT = 300
API_ROLES = {"user": "user", "ai": "assistant"}


class CompletionMessage(BaseModel):
    content: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]


class CompletionChoice(BaseModel):
    message: CompletionMessage


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


class ChatCompletionsClient:
    def __init__(self, settings: LanguageModelSettings) -> None:
        self._settings = settings
        self._ssl_context = httpx.create_ssl_context()

    async def generate_text(self, instruction: str, messages: list[ChatMessage]) -> str:
        settings = self._settings
        headers = (
            {"Authorization": f"Bearer {settings.api_key.get_secret_value()}"} if settings.api_key else {}
        )
        body = {
            "model": settings.name,
            "max_tokens": MAX_OUTPUT_TOKEN_COUNT,
            "messages": [
                {"role": "system", "content": instruction},
                *({"role": API_ROLES[message.role], "content": message.text} for message in messages),
            ],
        }
        try:
            async with (
                asyncio.timeout(settings.timeout_seconds),
                httpx.AsyncClient(
                    base_url=str(settings.url), timeout=settings.timeout_seconds, verify=self._ssl_context
                ) as client,
            ):
                response = await client.post("chat/completions", json=body, headers=headers)
            if not response.is_success:
                raise LanguageModelError(f"POST chat/completions returned status={response.status_code}")
            return Completion.model_validate_json(response.content).choices[0].message.content
        except (httpx.HTTPError, TimeoutError, ValidationError) as error:
            raise LanguageModelError(f"POST chat/completions raised {type(error).__name__}") from None
