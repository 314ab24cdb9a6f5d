from datetime import timedelta

from sqlalchemy import delete

from shutterbeam.branding.models import LogoUpload
from shutterbeam.core.database import create_session, get_current_time
from shutterbeam.core.tasks import BULK_QUEUE, define_task

UPLOAD_LIFETIME = timedelta(days=1)


@define_task("branding.delete_expired_uploads", every_seconds=3600, queue=BULK_QUEUE)
def delete_expired_uploads() -> None:
    """The orphan sweep removes their files."""
    is_expired = LogoUpload.created_at < get_current_time() - UPLOAD_LIFETIME
    with create_session() as database:
        database.execute(delete(LogoUpload).where(is_expired))
        database.commit()
