"""The check that a record belongs to the caller."""

from typing import Protocol
from uuid import UUID

from sqlalchemy.orm import Session

from shutterbeam.core.errors import ApiError, ForbiddenError


class OwnedRecord(Protocol):
    @property
    def owner_id(self) -> UUID: ...


def get_owned_record[Model: OwnedRecord](
    database: Session,
    model: type[Model],
    record_id: UUID,
    user_id: UUID,
    not_found_error: type[ApiError],
) -> Model:
    """Return the record, or raise `not_found_error`, or ForbiddenError for another user's."""
    record = database.get(model, record_id)
    if record is None:
        raise not_found_error(f"{model.__name__} {record_id} does not exist")
    if record.owner_id != user_id:
        raise ForbiddenError(f"{model.__name__} {record_id} belongs to another user")
    return record
