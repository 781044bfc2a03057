"""Server configuration, read from environment variables."""

from typing import Annotated, Literal, Self, cast

from flask import current_app
from limits import parse_many
from pydantic import AfterValidator, Field, SecretStr, ValidationError, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


def _validate_rate_limit(rate_limit: str) -> str:
    parse_many(rate_limit)
    return rate_limit


RateLimit = Annotated[str, AfterValidator(_validate_rate_limit)]
ServiceUrl = Annotated[str, Field(pattern=r"^https?://[^/\s]+")]
RedisUrl = Annotated[str, Field(pattern=r"^rediss?://")]
CommaSeparatedList = Annotated[list[str], NoDecode]


class Config(BaseSettings):
    """Each field is set by the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True, frozen=True)

    database_url: str = Field(repr=False)
    database_pool_size: int = Field(default=3, ge=1)
    # Required in the environment. Only code can pass None, which runs Celery tasks inline.
    redis_url: RedisUrl | None = Field(repr=False)
    secret_key: SecretStr
    trusted_proxy_count: int = Field(default=1, ge=0)
    socket_async_mode: Literal["gevent", "threading"] = "gevent"

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str = Field(pattern="@")

    google_client_ids: CommaSeparatedList = []
    apple_client_ids: CommaSeparatedList = []

    code_request_limit_per_email: RateLimit = "3/minute;10/hour"
    sign_in_limit_per_ip: RateLimit = "30/minute;300/hour"
    sync_limit_per_session: RateLimit = "1200/minute"

    transcription_url: ServiceUrl | None = None
    transcription_model: str = "default"
    transcription_api_key: SecretStr | None = None
    language_model_url: ServiceUrl | None = None
    language_model_name: str = "default"
    language_model_api_key: SecretStr | None = None
    valhalla_url: ServiceUrl | None = None
    photon_url: ServiceUrl | None = None

    @field_validator("database_url")
    @classmethod
    def _select_psycopg_driver(cls, database_url: str) -> str:
        try:
            url = make_url(database_url)
        except ArgumentError:
            raise ValueError("must be a postgresql:// URL") from None
        if url.get_backend_name() not in ("postgres", "postgresql"):
            raise ValueError("must be a postgresql:// URL")
        return url.set(drivername="postgresql+psycopg").render_as_string(hide_password=False)

    @field_validator("secret_key")
    @classmethod
    def _reject_weak_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(f"must be at least {MIN_SECRET_LENGTH} random characters (openssl rand -hex 32)")
        return secret_key

    @field_validator("google_client_ids", "apple_client_ids", mode="before")
    @classmethod
    def _split_list(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @model_validator(mode="after")
    def _require_complete_smtp_login(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


class ConfigError(Exception):
    """Stops gunicorn when raised in a booting worker. After a SystemExit it would start another."""


def load_config() -> Config:
    """Read the environment, or raise `ConfigError` with one line for each missing or invalid variable."""
    try:
        return Config()
    except ValidationError as error:
        lines = [" ".join([*map(str, item["loc"])]).upper() + f": {item['msg']}" for item in error.errors()]
        raise ConfigError("\n  ".join(["Invalid configuration:", *lines])) from None


def get_config() -> Config:
    return cast(Config, current_app.extensions["landside.config"])
