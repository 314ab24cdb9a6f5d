from fastapi import APIRouter

from shutterbeam.accounts.dependencies import CurrentUser
from shutterbeam.branding import editing
from shutterbeam.branding.schemas import (
    BrandingFields,
    EventBrandingResponse,
    LogoResponse,
    WatermarkFields,
    WatermarkPreviewResponse,
)
from shutterbeam.core.database import Database
from shutterbeam.core.errors import ForbiddenError, RateLimitedError, describe_errors
from shutterbeam.core.rate_limits import enforce_rate_limit
from shutterbeam.events.dependencies import EVENT_ERRORS, OwnedEvent
from shutterbeam.imaging import Grade, render_preview
from shutterbeam.presets.samples import SampleKey, load_sample
from shutterbeam.presets.uploads import IMAGE_UPLOAD_ROUTE_OPTIONS, UploadedImage

PREVIEW_RATE_LIMIT = "900/minute"
LANDSCAPE_PREVIEW_SIZE = (810, 540)
PORTRAIT_PREVIEW_SIZE = (360, 540)

LOGO_ERRORS = describe_errors(ForbiddenError, editing.LogoNotFoundError)

router = APIRouter()


@router.get("/branding", response_model=BrandingFields)
def get_account_branding(user: CurrentUser, database: Database) -> BrandingFields:
    return editing.describe_branding(database, user.id, None)


@router.put("/branding", response_model=BrandingFields, responses=LOGO_ERRORS)
def replace_account_branding(
    fields: BrandingFields, user: CurrentUser, database: Database
) -> BrandingFields:
    """Set the default of every event that has no branding of its own. `logoId` changes."""
    editing.save_branding(database, user.id, None, fields)
    return editing.describe_branding(database, user.id, None)


@router.post("/branding/logos", status_code=201, **IMAGE_UPLOAD_ROUTE_OPTIONS)
def upload_logo(image: UploadedImage, user: CurrentUser, database: Database) -> LogoResponse:
    """The logo is kept for a day unless it is saved as a `logoId`."""
    return LogoResponse(id=editing.store_logo_upload(database, user.id, image))


@router.post("/branding/preview", responses=LOGO_ERRORS | describe_errors(RateLimitedError))
def preview_watermark(
    fields: WatermarkFields, user: CurrentUser, database: Database, sample_key: SampleKey
) -> WatermarkPreviewResponse:
    enforce_rate_limit(PREVIEW_RATE_LIMIT, "watermark_preview", user.id)
    watermark = editing.load_watermark(database, user.id, fields)
    landscape, portrait = (
        render_preview(load_sample(sample_key, size), Grade(), watermark)
        for size in (LANDSCAPE_PREVIEW_SIZE, PORTRAIT_PREVIEW_SIZE)
    )
    return WatermarkPreviewResponse(landscape_uri=landscape, portrait_uri=portrait)


@router.get("/events/{event_id}/branding", responses=EVENT_ERRORS)
def get_event_branding(event: OwnedEvent, database: Database) -> EventBrandingResponse:
    return editing.describe_branding(database, event.owner_id, event.id)


@router.put("/events/{event_id}/branding", responses=EVENT_ERRORS | LOGO_ERRORS)
def replace_event_branding(
    fields: BrandingFields, event: OwnedEvent, database: Database
) -> EventBrandingResponse:
    """Photos that are already graded keep their watermark until a Reapply."""
    editing.save_branding(database, event.owner_id, event.id, fields)
    return editing.describe_branding(database, event.owner_id, event.id)


@router.delete("/events/{event_id}/branding", responses=EVENT_ERRORS)
def reset_event_branding(event: OwnedEvent, database: Database) -> EventBrandingResponse:
    """Return the event to the account's default."""
    editing.reset_event_branding(database, event.owner_id, event.id)
    return editing.describe_branding(database, event.owner_id, event.id)
