"""Configuration read from environment variables."""

from typing import Annotated, Literal

from pydantic import AfterValidator, HttpUrl, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_CHARACTERS = 10


def validate_secret_strength(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS:
        raise ValueError(
            f"must be at least {MIN_SECRET_LENGTH} random characters; use `openssl rand -hex 32`"
        )
    return secret


StrongSecret = Annotated[SecretStr, AfterValidator(validate_secret_strength)]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str


class Settings(DatabaseSettings):
    token_secret: StrongSecret
    data_encryption_secret: StrongSecret
    # Per IP address and route. A school or a mobile carrier puts many phones behind one address.
    sign_in_requests_per_minute: PositiveInt = 60
    session_requests_per_minute: PositiveInt = 1200
    max_records_per_account: PositiveInt = 1_000_000


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="smtp_", hide_input_in_errors=True, env_ignore_empty=True)

    host: str
    port: int = 587
    sender: str
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None


class LanguageModelSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="language_model_", hide_input_in_errors=True, env_ignore_empty=True
    )

    url: HttpUrl
    name: str = "default"
    api_key: SecretStr | None = None
    timeout_seconds: float = 25
