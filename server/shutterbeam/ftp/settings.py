from functools import cache
from ipaddress import IPv4Address
from pathlib import Path
from typing import Annotated, Self
from urllib.parse import urlsplit

from pydantic import Field, FilePath, model_validator
from pydantic_settings import BaseSettings

from shutterbeam.core.settings import get_settings

Port = Annotated[int, Field(ge=0, le=65535)]


def get_api_host() -> str:
    return urlsplit(get_settings().public_base_url).hostname or ""


class FtpSettings(BaseSettings):
    """The address that photographers enter on a camera."""

    ftp_public_host: str = Field(default_factory=get_api_host, min_length=1)
    ftp_port: Port = 21


class FtpServerSettings(FtpSettings):
    """What only the FTP process needs."""

    ftp_listen_host: str = "0.0.0.0"
    # Announced in PASV replies. The default is the address of ftp_public_host.
    ftp_passive_address: IPv4Address | None = None
    # With both at 0, the operating system chooses each port.
    ftp_passive_port_min: Port = 30000
    ftp_passive_port_max: Port = 30199
    ftp_certificate_file: FilePath
    ftp_private_key_file: FilePath
    ftp_spool_directory: Path
    ftp_max_connections: int = Field(default=500, ge=1)

    @model_validator(mode="after")
    def check_passive_range(self) -> Self:
        if self.ftp_passive_port_min > self.ftp_passive_port_max:
            raise ValueError("FTP_PASSIVE_PORT_MIN must not exceed FTP_PASSIVE_PORT_MAX")
        return self


@cache
def get_ftp_settings() -> FtpSettings:
    return FtpSettings()
