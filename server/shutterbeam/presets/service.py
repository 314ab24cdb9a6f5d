from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shutterbeam.core.errors import NotFoundError
from shutterbeam.core.ownership import get_owned_record
from shutterbeam.core.pagination import PageRequest, RecordPage, fetch_page
from shutterbeam.imaging import Grade
from shutterbeam.presets.models import Preset, PresetLibrary
from shutterbeam.presets.schemas import PresetUpdate
from shutterbeam.presets.starters import STARTER_PRESETS


class PresetNotFoundError(NotFoundError):
    code = "preset_not_found"


def get_owned_preset(database: Session, preset_id: UUID, user_id: UUID) -> Preset:
    return get_owned_record(database, Preset, preset_id, user_id, PresetNotFoundError)


def get_grade(database: Session, preset_id: UUID | None) -> Grade:
    """Return the preset's grade, or the neutral grade if there is no such preset."""
    preset = database.get(Preset, preset_id) if preset_id else None
    return preset.grade if preset else Grade()


def initialize_library(database: Session, user_id: UUID) -> None:
    """Give the user the starter presets on first use. Deleted starters do not return."""
    insert_library = insert(PresetLibrary).values(owner_id=user_id).on_conflict_do_nothing()
    if database.scalar(insert_library.returning(PresetLibrary.owner_id)):
        # The list is newest first.
        for name, grade in reversed(STARTER_PRESETS.items()):
            database.add(Preset(owner_id=user_id, name=name, **grade.model_dump()))
    database.commit()


def list_presets(database: Session, user_id: UUID, page: PageRequest) -> RecordPage[Preset]:
    initialize_library(database, user_id)
    query = select(Preset).where(Preset.owner_id == user_id)
    return fetch_page(database, query, [Preset.created_at, Preset.id], page)


def create_preset(database: Session, user_id: UUID, name: str, grade: Grade) -> Preset:
    initialize_library(database, user_id)
    preset = Preset(owner_id=user_id, name=name, **grade.model_dump())
    database.add(preset)
    database.commit()
    return preset


def update_preset(database: Session, preset: Preset, update: PresetUpdate) -> Preset:
    changes = update.model_dump(exclude_unset=True, exclude_none=True)
    changes["adjustments"] = preset.adjustments | changes.get("adjustments", {})
    for field_name, value in changes.items():
        setattr(preset, field_name, value)
    database.commit()
    return preset


def delete_preset(database: Session, preset: Preset) -> None:
    """Events that used the preset have none afterwards. Graded photos keep their snapshot."""
    database.delete(preset)
    database.commit()
