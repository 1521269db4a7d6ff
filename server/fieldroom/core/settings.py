from functools import cache
from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, AnyHttpUrl, Field, PostgresDsn, RedisDsn, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10


def validate_secret_key(secret_key: SecretStr) -> SecretStr:
    value = secret_key.get_secret_value()
    if len(value) < MIN_SECRET_KEY_LENGTH or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS:
        raise ValueError(
            f"must be at least {MIN_SECRET_KEY_LENGTH} random characters; "
            "generate one with `openssl rand -hex 32`"
        )
    return secret_key


class EnvironmentSettings(BaseSettings):
    """Base of all settings classes: field `name` is read from `FIELDROOM_NAME`."""

    model_config = SettingsConfigDict(env_prefix="FIELDROOM_", hide_input_in_errors=True)


class Settings(EnvironmentSettings):
    database_url: PostgresDsn = Field(validation_alias="DATABASE_URL")
    database_pool_size: int = 15
    redis_url: RedisDsn = Field(validation_alias="REDIS_URL")
    redis_prefix: str = "fieldroom"
    secret_key: Annotated[SecretStr, AfterValidator(validate_secret_key)]
    public_url: AnyHttpUrl
    media_directory: Path
    cors_origins: list[str] = []
    log_level: str = "INFO"

    oidc_issuer: str
    oidc_client_id: str
    oidc_client_secret: SecretStr
    oidc_trust_emails: bool = False
    app_redirect_uris: list[str] = ["fieldroom://sign-in-callback"]

    def build_public_url(self, path: str) -> str:
        """Return the absolute URL of `path`, keeping the sub-path of `public_url`."""
        return str(self.public_url).rstrip("/") + path


@cache
def get_settings() -> Settings:
    return Settings()
