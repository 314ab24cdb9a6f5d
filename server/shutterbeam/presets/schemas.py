from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from shutterbeam.core.schemas import Schema, SingleLine
from shutterbeam.imaging import Adjustments, FilterName, FilterStrength, Grade

PresetName = Annotated[str, Field(min_length=1, max_length=80), SingleLine]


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
