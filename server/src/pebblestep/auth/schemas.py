"""Request and response bodies of the sign-in routes."""

from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from pebblestep.schemas import ApiModel, StorableText


def normalize_email(email: str) -> str:
    # str.casefold would turn "ß" into "ss", which is another mailbox.
    return email.strip().lower()


Email = Annotated[EmailStr, AfterValidator(normalize_email)]


class CodeRequest(ApiModel):
    email: Email


class VerifyRequest(ApiModel):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")


class RefreshRequest(ApiModel):
    refresh_token: StorableText = Field(max_length=2000)


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str
