from datetime import datetime

from shutterbeam.core.schemas import Schema


class HourlyUploads(Schema):
    # The start of the hour, with the offset of the event's time zone.
    hour: datetime
    count: int


class EventStatistics(Schema):
    photo_count: int
    uploaded_count: int
    pending_count: int
    failed_count: int
    missing_original_count: int
    awaiting_review_count: int
    guest_view_count: int
    face_search_count: int
    line_send_count: int
    # Only hours with uploads, in ascending order.
    uploads_per_hour: list[HourlyUploads]
