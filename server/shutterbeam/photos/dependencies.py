from typing import Annotated
from uuid import UUID

from fastapi import Depends

from shutterbeam.accounts.dependencies import CurrentUser
from shutterbeam.core.database import Database
from shutterbeam.photos.models import Photo
from shutterbeam.photos.service import get_owned_photo


def resolve_owned_photo(photo_id: UUID, user: CurrentUser, database: Database) -> Photo:
    photo = get_owned_photo(database, photo_id, user.id)
    # Releases the connection, because a download can wait for a render after this.
    database.commit()
    return photo


OwnedPhoto = Annotated[Photo, Depends(resolve_owned_photo)]
