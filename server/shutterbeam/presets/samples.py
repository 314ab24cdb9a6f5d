"""The photo on which a user's previews are rendered: their own, or the bundled one."""

from functools import lru_cache
from pathlib import Path
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import Depends
from sqlalchemy import select
from sqlalchemy.orm import Session

from shutterbeam.accounts.dependencies import CurrentUser
from shutterbeam.core.database import Database
from shutterbeam.core.deletions import schedule_deletion
from shutterbeam.core.storage import read_object, write_object
from shutterbeam.imaging import SourcePlanes, decode_planes, render_sample
from shutterbeam.presets.models import PresetLibrary
from shutterbeam.presets.service import initialize_library

BUNDLED_SAMPLE_PATH = Path(__file__).with_name("bundled_sample.jpg")


def get_sample_key(user_id: UUID, sample_id: UUID) -> str:
    return f"users/{user_id}/preset_samples/{sample_id}.jpg"


def find_sample_id(database: Session, user_id: UUID) -> UUID | None:
    library = database.get(PresetLibrary, user_id)
    return library.sample_id if library else None


def resolve_sample_key(user: CurrentUser, database: Database) -> str | None:
    sample_id = find_sample_id(database, user.id)
    # Releases the connection before the route renders.
    database.commit()
    return get_sample_key(user.id, sample_id) if sample_id else None


# None stands for the bundled sample.
SampleKey = Annotated[str | None, Depends(resolve_sample_key)]


@lru_cache(maxsize=32)
def load_sample(key: str | None, frame_size: tuple[int, int] | None = None) -> SourcePlanes:
    """Decode a sample, cropped to fill `frame_size` if given. A stored sample never changes."""
    data = read_object(key) if key else BUNDLED_SAMPLE_PATH.read_bytes()
    return decode_planes(render_sample(data, frame_size) if frame_size else data, None)


def store_sample(database: Session, user_id: UUID, data: bytes) -> UUID:
    sample_id = uuid4()
    write_object(get_sample_key(user_id, sample_id), render_sample(data), "image/jpeg")
    select_sample(database, user_id, sample_id)
    return sample_id


def select_sample(database: Session, user_id: UUID, sample_id: UUID | None) -> None:
    """Delete the previous sample. A `sample_id` of None returns to the bundled one."""
    initialize_library(database, user_id)
    library = database.get_one(PresetLibrary, user_id, with_for_update=True)
    if library.sample_id:
        schedule_deletion(database, get_sample_key(user_id, library.sample_id))
    library.sample_id = sample_id
    database.commit()


def list_referenced_keys(database: Session) -> set[str]:
    rows = database.execute(select(PresetLibrary.owner_id, PresetLibrary.sample_id))
    return {get_sample_key(user_id, sample_id) for user_id, sample_id in rows if sample_id}
