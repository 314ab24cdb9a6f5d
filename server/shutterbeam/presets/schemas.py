from base64 import b64encode
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, PlainSerializer

from shutterbeam.core.schemas import Schema, SingleLine
from shutterbeam.imaging import Adjustments, FilterName, FilterStrength, Grade


def encode_data_uri(jpeg: bytes) -> str:
    return f"data:image/jpeg;base64,{b64encode(jpeg).decode()}"


PresetName = Annotated[str, Field(min_length=1, max_length=80), SingleLine]
# Previews are never requested twice, and as text they go through the same client as other calls.
JpegDataUri = Annotated[bytes, PlainSerializer(encode_data_uri)]


class GradeFields(Schema):
    adjustments: Adjustments = Adjustments()
    filter: FilterName = "none"
    filter_strength: FilterStrength = 100

    @property
    def grade(self) -> Grade:
        return Grade.model_validate(self, from_attributes=True)


class PresetCreation(GradeFields):
    name: PresetName


class PresetUpdate(Schema):
    """Only the fields that are sent change. That holds for each adjustment too."""

    name: PresetName | None = None
    adjustments: Adjustments | None = None
    filter: FilterName | None = None
    filter_strength: FilterStrength | None = None


class PresetResponse(Schema):
    id: UUID
    owner_id: UUID
    name: str
    adjustments: Adjustments
    filter: FilterName
    filter_strength: float
    created_at: datetime
    updated_at: datetime


class SampleResponse(Schema):
    id: UUID | None = Field(description="Null while the bundled sample is in use.")


class PreviewResponse(Schema):
    image_uri: JpegDataUri
