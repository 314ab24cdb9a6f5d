from collections import Counter
from datetime import UTC, datetime, timedelta

from sqlalchemy import DateTime, func, select
from sqlalchemy.orm import Session

from shutterbeam.events.models import Event
from shutterbeam.faces.models import FaceSearch
from shutterbeam.guests.models import GuestVisit
from shutterbeam.line.models import LineSend, SendStatus
from shutterbeam.photos.models import Photo, PhotoStatus
from shutterbeam.photos.visibility import IS_AWAITING_REVIEW
from shutterbeam.statistics.schemas import EventStatistics, HourlyUploads

# Every time zone's offset is a multiple of this, so an interval lies within one local hour.
INTERVAL = timedelta(minutes=15)
INTERVAL_ORIGIN = datetime(2000, 1, 1, tzinfo=UTC)


def get_statistics(database: Session, event: Event) -> EventStatistics:
    is_missing_original = Photo.original_key.is_(None) & (Photo.status != PhotoStatus.FAILED)
    photo_counts = database.execute(
        select(
            func.count().label("photo_count"),
            func.count().filter(Photo.status == PhotoStatus.READY).label("uploaded_count"),
            func.count().filter(Photo.status == PhotoStatus.PROCESSING).label("pending_count"),
            func.count().filter(Photo.status == PhotoStatus.FAILED).label("failed_count"),
            func.count().filter(is_missing_original).label("missing_original_count"),
            func.count().filter(IS_AWAITING_REVIEW).label("awaiting_review_count"),
        ).where(Photo.event_id == event.id)
    ).one()
    guest_counts = database.execute(
        select(
            select(func.count()).where(GuestVisit.event_id == event.id).label("guest_view_count"),
            select(func.count()).where(FaceSearch.event_id == event.id).label("face_search_count"),
            select(func.count())
            .where(LineSend.event_id == event.id, LineSend.status == SendStatus.SENT)
            .label("line_send_count"),
        )
    ).one()
    return EventStatistics(
        **photo_counts._asdict(),
        **guest_counts._asdict(),
        uploads_per_hour=count_uploads_per_hour(database, event),
    )


def count_uploads_per_hour(database: Session, event: Event) -> list[HourlyUploads]:
    interval_start = func.date_bin(
        INTERVAL, Photo.created_at, INTERVAL_ORIGIN, type_=DateTime(timezone=True)
    ).label("start")
    rows = database.execute(
        select(interval_start, func.count().label("upload_count"))
        .where(Photo.event_id == event.id)
        .group_by(interval_start)
    )
    # The keys are in UTC, which tells apart the two hours that repeat when summer time ends.
    counts: Counter[datetime] = Counter()
    for row in rows:
        local_hour = row.start.astimezone(event.zone_info).replace(minute=0)
        counts[local_hour.astimezone(UTC)] += row.upload_count
    return [
        HourlyUploads(hour=hour.astimezone(event.zone_info), count=count)
        for hour, count in sorted(counts.items())
    ]
