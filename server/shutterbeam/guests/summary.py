"""Figures over all of an event's visible photos, computed once per change."""

from collections import Counter
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from hashlib import sha256
from threading import Condition

from cachetools import TTLCache, cached
from sqlalchemy import DateTime, func
from sqlalchemy.orm import Session

from shutterbeam.core.database import get_current_time
from shutterbeam.events.models import Event
from shutterbeam.faces.retention import get_search_state
from shutterbeam.guests.access import Access
from shutterbeam.guests.photo_lists import create_image_url
from shutterbeam.guests.schemas import CoverUrls, SummaryMessage, TimelineHour
from shutterbeam.photos.models import Photo
from shutterbeam.photos.visibility import select_guest_photos

# The gallery says "Live" for this long after a photo's upload.
LIVE_PERIOD = timedelta(hours=1)
# Every time zone's offset is a multiple of this, so no bin spans two local hours.
BIN_WIDTH = timedelta(minutes=15)
BIN_ORIGIN = datetime(2000, 1, 1, tzinfo=UTC)
MAX_CACHED_SUMMARIES = 1000
CACHE_SECONDS = 300


@dataclass(frozen=True)
class EventSummary:
    # The hours that have photos, newest first.
    hours: list[TimelineHour]
    last_upload_time: datetime | None
    cover: Photo | None


def find_cover(database: Session, event: Event) -> Photo | None:
    """Return the chosen cover if guests may see it, or else the first photo, which stays put."""
    photos = select_guest_photos(event.id)
    chosen_photo = database.scalar(photos.where(Photo.id == event.cover_photo_id))
    cover = chosen_photo or database.scalar(photos.order_by(Photo.taken_at, Photo.id).limit(1))
    if cover:
        # The cache shares the photo between requests, so no session may expire it.
        database.expunge(cover)
    return cover


def create_cache_key(_database: Session, event: Event) -> tuple[object, ...]:
    """Every change to a photo increments the revision, so an entry is never stale."""
    return (event.id, event.revision, event.cover_photo_id, event.time_zone)


@cached(TTLCache(MAX_CACHED_SUMMARIES, CACHE_SECONDS), key=create_cache_key, condition=Condition())
def summarize_event(database: Session, event: Event) -> EventSummary:
    bin_start = func.date_bin(BIN_WIDTH, Photo.taken_at, BIN_ORIGIN, type_=DateTime).label("bin")
    bins = database.execute(
        select_guest_photos(event.id)
        .with_only_columns(bin_start, func.count(), func.max(Photo.created_at))
        .group_by(bin_start)
        .order_by(bin_start.desc())
    ).all()
    # The keys are in UTC, because a local hour repeats when daylight saving time ends.
    counts: Counter[datetime] = Counter()
    for start, count, _upload_time in bins:
        counts[start - timedelta(minutes=start.astimezone(event.zone_info).minute)] += count
    return EventSummary(
        hours=[
            TimelineHour(start=start.astimezone(event.zone_info), count=count)
            for start, count in counts.items()
        ],
        last_upload_time=max((upload_time for _start, _count, upload_time in bins), default=None),
        cover=find_cover(database, event),
    )


def get_settings_version(event: Event) -> str:
    settings = (
        event.name,
        event.date,
        event.time_zone,
        event.access_mode,
        event.download_size,
        event.download_all_enabled,
        event.line_enabled,
        get_search_state(event),
    )
    return sha256(ascii(settings).encode()).hexdigest()[:16]


def describe_summary(access: Access, summary: EventSummary) -> SummaryMessage:
    """A guest who sees only their own photos gets neither the cover nor the count."""
    upload_time = summary.last_upload_time
    message = SummaryMessage(
        photo_count=None,
        is_live=upload_time is not None and get_current_time() - upload_time < LIVE_PERIOD,
        cover=None,
        settings_version=get_settings_version(access.event),
    )
    if access.can_see_all_photos:
        message.photo_count = sum(hour.count for hour in summary.hours)
    if access.can_see_all_photos and summary.cover:
        message.cover = CoverUrls(
            small_url=create_image_url(access, summary.cover, "cover_small"),
            large_url=create_image_url(access, summary.cover, "cover_large"),
        )
    return message
