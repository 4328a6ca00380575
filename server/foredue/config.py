"""Configuration, read from environment variables of the same names in upper case."""

import re
from email.utils import unquote
from pathlib import Path
from typing import Annotated, Literal, NamedTuple

from pydantic import Field, NonNegativeInt, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_DISTINCT_SECRET_CHARACTERS = 8
SENDER_PATTERN = re.compile(r"(?:(?P<name>.*)<)?(?P<address>[\w.+'-]+@[\w.-]+)>?", re.ASCII)
QUOTED_STRING_PATTERN = re.compile(r'"(?:[^"\\]|\\.)*"')


class MailSender(NamedTuple):
    name: str
    address: str


class DatabaseSettings(BaseSettings):
    """The settings that the maintenance commands need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]
    # For requests. The jobs have a pool of their own.
    database_pool_size: Annotated[int, Field(ge=4)] = 10


class Settings(DatabaseSettings):
    jwt_secret: Annotated[SecretStr, Field(min_length=32)]
    # The address at which users reach the API, for links in mail and for the calendar feed.
    public_url: Annotated[str, Field(pattern=r"^https?://[!-~]+$")]
    cors_origins: Annotated[list[str], NoDecode] = []

    attachment_directory: Path
    attachment_quota_bytes: PositiveInt = 2 * 1024**3

    smtp_host: str
    smtp_port: PositiveInt | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_from: Annotated[MailSender, NoDecode]

    code_resend_interval_seconds: NonNegativeInt = 60
    rate_limit_requests_per_account: PositiveInt = 1200
    rate_limit_sign_in_per_ip: PositiveInt = 60
    rate_limit_sign_up_per_ip: PositiveInt = 10
    rate_limit_password_reset_per_ip: PositiveInt = 20
    rate_limit_passwords_per_requester: PositiveInt = 10
    rate_limit_passwords_per_account: PositiveInt = 100
    rate_limit_codes_per_requester: PositiveInt = 10
    rate_limit_codes_per_account: PositiveInt = 10
    rate_limit_invites_per_account: PositiveInt = 20

    @field_validator("jwt_secret")
    @classmethod
    def reject_trivial_secret(cls, secret: SecretStr) -> SecretStr:
        if len(set(secret.get_secret_value())) < MIN_DISTINCT_SECRET_CHARACTERS:
            raise ValueError("must be random; generate one with `openssl rand -hex 32`")
        return secret

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, origins: str | list[str]) -> list[str]:
        return origins.replace(",", " ").split() if isinstance(origins, str) else origins

    @field_validator("smtp_from", mode="before")
    @classmethod
    def parse_sender(cls, sender: str) -> MailSender:
        """Unlike a header's parser, this accepts a name with a bare comma or quote."""
        match = SENDER_PATTERN.fullmatch(sender.strip())
        if match is None:
            raise ValueError("must be `address@example.com` or `Name <address@example.com>`")
        name = (match["name"] or "").strip()
        if QUOTED_STRING_PATTERN.fullmatch(name):
            name = unquote(name)
        return MailSender(name, match["address"])

    def get_smtp_port(self) -> int:
        return self.smtp_port or (465 if self.smtp_security == "tls" else 587)
