from typing import Annotated
from uuid import UUID

from pydantic import Field

from shutterbeam.capture_sessions.models import CameraBrand, Transport
from shutterbeam.core.schemas import Schema, SingleLine, Timestamp


class SessionFields(Schema):
    event_id: UUID
    camera_brand: CameraBrand
    camera_model: Annotated[str, Field(max_length=255), SingleLine]
    transport: Transport
    started_at: Timestamp
    ended_at: Timestamp | None = None


class SessionResponse(SessionFields):
    id: UUID
    photo_count: int = 0
    ready_count: int = 0
    failed_count: int = 0
