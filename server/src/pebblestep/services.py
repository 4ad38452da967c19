"""The external systems that an entry point passes to `create_app`."""

from dataclasses import dataclass

from pebblestep.auth.mailer import Mailer
from pebblestep.billing.verifier import PurchaseVerifier
from pebblestep.clock import Clock
from pebblestep.journal.language_model import LanguageModel


@dataclass(frozen=True)
class Services:
    clock: Clock
    mailer: Mailer
    language_model: LanguageModel
    purchase_verifier: PurchaseVerifier
