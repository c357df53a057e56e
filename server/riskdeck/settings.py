"""Configuration, read from environment variables of the same names in upper case."""

from typing import Annotated, Literal

from fastapi import Depends, Request
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from riskdeck.mail.addresses import SenderAddress


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    # A validation error would otherwise print the other settings, passwords included.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    smtp_host: str
    smtp_port: int = Field(ge=1, le=65535)
    smtp_from: SenderAddress
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    public_url: str = Field(pattern=r"^https?://")
    app_link_prefix: str = "riskdeck://"

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
