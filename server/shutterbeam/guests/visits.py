"""Counts the browsers that open a gallery."""

import logging
import re
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import SQLAlchemyError

from shutterbeam.core.database import create_session
from shutterbeam.guests.models import GuestVisit

logger = logging.getLogger(__name__)

# Chat apps fetch a link to draw its preview. LINE's fetcher calls itself facebookexternalhit.
PREVIEW_FETCHER = re.compile(r"bot[/;-]|bot \(|facebookexternalhit|^WhatsApp/|UriPreview", re.I)


def record_visit(event_id: UUID, visitor_id: UUID, user_agent: str) -> None:
    """Runs after the response is sent. A failure loses one count and nothing else."""
    if PREVIEW_FETCHER.search(user_agent):
        return
    try:
        with create_session() as database:
            visit = insert(GuestVisit).values(event_id=event_id, visitor_id=visitor_id)
            database.execute(visit.on_conflict_do_nothing())
            database.commit()
    except SQLAlchemyError:
        logger.warning("Could not count a visit to event_id=%s", event_id, exc_info=True)
