from sqlalchemy.orm import Mapped, mapped_column

from shutterbeam.core.database import Record


class PendingDeletion(Record):
    """Stored objects, named by a key prefix, whose database rows no longer exist."""

    __tablename__ = "pending_deletions"

    prefix: Mapped[str]
    is_first_pass_done: Mapped[bool] = mapped_column(default=False)
