"""A `LanguageModel` on the chat-completions HTTP API of llama.cpp, vLLM or Ollama."""

import asyncio
from itertools import dropwhile, groupby

import httpx
from pydantic import BaseModel, Field, ValidationError

from pebblestep.journal.language_model import LanguageModelError
from pebblestep.journal.schemas import ChatMessage
from pebblestep.settings import LanguageModelSettings

API_ROLES = {"user": "user", "ai": "assistant"}
GENERATION_OPTIONS = {
    "max_tokens": 1024,
    # Each turns reasoning off: the first in llama.cpp and vLLM, the second in Ollama.
    "chat_template_kwargs": {"enable_thinking": False},
    "reasoning_effort": "none",
}


class CompletionMessage(BaseModel):
    content: str | None


class CompletionChoice(BaseModel):
    message: CompletionMessage
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


def build_api_messages(instruction: str, messages: list[ChatMessage]) -> list[dict[str, str]]:
    """Starts with the user and alternates roles, which the Mistral and Gemma chat templates require."""
    turns = groupby(dropwhile(lambda message: message.role == "ai", messages), lambda message: message.role)
    return [
        {"role": "system", "content": instruction},
        *(
            {"role": API_ROLES[role], "content": "\n\n".join(message.text for message in turn)}
            for role, turn in turns
        ),
    ]


def remove_reasoning(content: str) -> str:
    """A server with no reasoning parser leaves a `<think>` block in `content`; either tag can be missing."""
    return content.rpartition("</think>")[2].partition("<think>")[0]


def parse_completion_text(response: httpx.Response) -> str:
    if not response.is_success:
        raise LanguageModelError(f"POST chat/completions returned status={response.status_code}")
    try:
        choice = Completion.model_validate_json(response.content).choices[0]
    except ValidationError:
        # The validation error quotes the body, which can hold journal text.
        raise LanguageModelError("POST chat/completions returned a malformed body") from None
    # Truncated output can be reasoning that never reached its closing tag.
    if choice.finish_reason == "length":
        raise LanguageModelError("POST chat/completions returned finish_reason=length")
    text = remove_reasoning(choice.message.content or "").replace("\0", "").strip()
    if not text:
        raise LanguageModelError("POST chat/completions returned empty content")
    return text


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
            "messages": build_api_messages(instruction, messages),
            **GENERATION_OPTIONS,
        }
        try:
            async with (
                # httpx times each read on its own, so it cannot bound the whole response.
                asyncio.timeout(settings.timeout_seconds),
                httpx.AsyncClient(
                    base_url=str(settings.url),
                    timeout=settings.timeout_seconds,
                    verify=self._ssl_context,
                    # Journal text must not pass through a proxy that HTTP_PROXY names for other traffic.
                    trust_env=False,
                ) as client,
            ):
                response = await client.post("chat/completions", json=body, headers=headers)
        except (httpx.TimeoutException, TimeoutError):
            raise LanguageModelError(
                f"POST chat/completions exceeded timeout_seconds={settings.timeout_seconds}"
            ) from None
        except httpx.HTTPError as error:
            raise LanguageModelError(f"POST chat/completions raised {type(error).__name__}") from None
        return parse_completion_text(response)
