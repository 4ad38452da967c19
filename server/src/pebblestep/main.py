"""The production entry: `uvicorn --factory pebblestep.main:create_production_app`."""

from fastapi import FastAPI

from pebblestep.app import create_app
from pebblestep.auth.mailer import SmtpMailer
from pebblestep.billing.verifier import UnavailablePurchaseVerifier
from pebblestep.clock import SystemClock
from pebblestep.journal.chat_completions import ChatCompletionsClient
from pebblestep.services import Services
from pebblestep.settings import LanguageModelSettings, Settings, SmtpSettings


def create_production_app() -> FastAPI:
    settings = Settings()
    services = Services(
        clock=SystemClock(),
        mailer=SmtpMailer(SmtpSettings()),
        language_model=ChatCompletionsClient(LanguageModelSettings()),
        purchase_verifier=UnavailablePurchaseVerifier(),
    )
    return create_app(settings, services)
