"""Configuration read from environment variables."""

from typing import Annotated, Literal, TypeVar

from pydantic import AfterValidator, EmailStr, HttpUrl, PositiveInt, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_CHARACTERS = 10


def validate_secret_strength(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS:
        raise ValueError(
            f"must be at least {MIN_SECRET_LENGTH} random characters; use `openssl rand -hex 32`"
        )
    return secret


def validate_database_url(database_url: str) -> str:
    if not database_url.startswith(("postgresql://", "postgres://")):
        raise ValueError("must start with postgresql://")
    try:
        make_url(database_url)
    except ArgumentError:
        # The original message quotes the invalid part, which may be the password.
        raise ValueError("must have the form postgresql://user:password@host:port/database") from None
    return database_url


StrongSecret = Annotated[SecretStr, AfterValidator(validate_secret_strength)]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: Annotated[str, AfterValidator(validate_database_url)]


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
    sender: EmailStr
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


class InvalidSettingsError(Exception):
    pass


SettingsType = TypeVar("SettingsType", bound=BaseSettings)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Raises `InvalidSettingsError` with one line that names each invalid variable, but not its value."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config["env_prefix"]
        messages = {f"{prefix}{item['loc'][0]}".upper(): item["msg"] for item in error.errors()}
        summary = "; ".join(f"{variable_name}: {message}" for variable_name, message in messages.items())
        raise InvalidSettingsError(f"Invalid environment variables. {summary}") from None
