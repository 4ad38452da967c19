"""The application with stand-ins for mail, purchases and the language model."""

import os

from fastapi import FastAPI, HTTPException
from fastapi.middleware.cors import CORSMiddleware

from dev.language_model import ScriptedLanguageModel
from dev.mailer import ConsoleMailer
from dev.purchase_verifier import FakePurchaseVerifier
from pebblestep.app import create_app
from pebblestep.auth.schemas import normalize_email
from pebblestep.clock import SystemClock
from pebblestep.journal.chat_completions import ChatCompletionsClient
from pebblestep.services import Services
from pebblestep.settings import LanguageModelSettings, Settings

# The preview is served from this machine, by name or by its address on the local network.
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|(127|10|172\.(1[6-9]|2[0-9]|3[01])|192\.168)(\.[0-9]+)+):[0-9]+"
# Browser tests and benchmarks create thousands of accounts and requests from one client.
DEV_REQUESTS_PER_MINUTE = 10_000_000


def create_dev_settings(database_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        token_secret="development-only-token-secret-0123456789",  # noqa: S106 - not a real secret
        data_encryption_secret="development-only-data-secret-0123456789",  # noqa: S106 - not a real secret
        sign_in_requests_per_minute=DEV_REQUESTS_PER_MINUTE,
        session_requests_per_minute=DEV_REQUESTS_PER_MINUTE,
    )


def create_dev_app(database_url: str) -> FastAPI:
    mailer = ConsoleMailer()
    is_scripted = not os.environ.get("LANGUAGE_MODEL_URL")
    services = Services(
        clock=SystemClock(),
        mailer=mailer,
        language_model=ScriptedLanguageModel()
        if is_scripted
        else ChatCompletionsClient(LanguageModelSettings()),
        purchase_verifier=FakePurchaseVerifier(),
    )
    app = create_app(create_dev_settings(database_url), services)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )

    @app.get("/dev/sign-in-code")
    async def get_sign_in_code(email: str) -> dict[str, str]:
        code = mailer.codes_by_email.get(normalize_email(email))
        if code is None:
            raise HTTPException(404, f"No code was sent to email={email}")
        return {"code": code}

    @app.get("/dev/language-model")
    async def describe_language_model() -> dict[str, bool]:
        return {"isScripted": is_scripted}

    return app
