"""The production entry, which `pebblestep serve` runs in each worker process."""

import gc

from fastapi import FastAPI

from pebblestep.app import create_app
from pebblestep.auth.mailer import SmtpMailer
from pebblestep.billing.verifier import UnavailablePurchaseVerifier
from pebblestep.clock import SystemClock
from pebblestep.journal.chat_completions import ChatCompletionsClient
from pebblestep.services import Services
from pebblestep.settings import LanguageModelSettings, Settings, SmtpSettings, load_settings

# Above the number of objects in a sync page, which reference counting frees. The default is at most 2,000.
GC_ALLOCATION_THRESHOLD = 20_000


def create_production_app() -> FastAPI:
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    settings = load_settings(Settings)
    services = Services(
        clock=SystemClock(),
        mailer=SmtpMailer(load_settings(SmtpSettings)),
        language_model=ChatCompletionsClient(load_settings(LanguageModelSettings)),
        purchase_verifier=UnavailablePurchaseVerifier(),
    )
    return create_app(settings, services)
