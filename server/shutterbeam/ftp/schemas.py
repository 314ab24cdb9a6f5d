from datetime import datetime
from uuid import UUID

from pydantic import Field

from shutterbeam.core.schemas import Schema
from shutterbeam.ftp.models import RefusalReason


class FtpCredentialCreate(Schema):
    event_id: UUID


class FtpRefusalGroup(Schema):
    reason: RefusalReason
    file_count: int
    last_file_name: str
    last_refused_at: datetime


class FtpCredentialResponse(Schema):
    id: UUID
    event_id: UUID
    host: str
    port: int
    username: str
    password_version: int
    directory: str = Field(description="Uploads into any directory below it are accepted too")
    last_upload_at: datetime | None
    refusals: list[FtpRefusalGroup] = Field(description="One group a reason, newest first")
    created_at: datetime


class FtpCredentialWithPassword(FtpCredentialResponse):
    password: str = Field(description="Returned only once; the server stores its hash")
