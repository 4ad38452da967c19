"""Keyed hashing of codes, addresses and ids that the database must match but not reveal."""

import hmac

from pebblestep.context import AppContext


def compute_keyed_hash(context: AppContext, value: str) -> str:
    key = context.settings.token_secret.get_secret_value().encode()
    # The prefix separates these hashes from token signatures, which use the same secret.
    return hmac.new(key, f"hash:{value}".encode(), "sha256").hexdigest()
