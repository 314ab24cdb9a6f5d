from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends, Response

from shutterbeam.accounts.dependencies import CurrentUser
from shutterbeam.core.database import Database
from shutterbeam.core.errors import ForbiddenError, RateLimitedError, describe_errors
from shutterbeam.core.pagination import RecordPage, RequestedPage
from shutterbeam.core.rate_limits import enforce_rate_limit
from shutterbeam.core.schemas import Page
from shutterbeam.imaging import FilterName, Grade, render_preview
from shutterbeam.presets import samples, service
from shutterbeam.presets.models import Preset
from shutterbeam.presets.samples import SampleKey, load_sample
from shutterbeam.presets.schemas import (
    GradeFields,
    PresetCreation,
    PresetResponse,
    PresetUpdate,
    PreviewResponse,
    SampleResponse,
)
from shutterbeam.presets.uploads import IMAGE_UPLOAD_ROUTE_OPTIONS, UploadedImage

# Above what dragging a slider without a pause can request.
PREVIEW_RATE_LIMIT = "1800/minute"
PRESET_THUMBNAIL_SIZE = (576, 432)
FILTER_THUMBNAIL_SIZE = (192, 192)

PRESET_ERRORS = describe_errors(ForbiddenError, service.PresetNotFoundError)
JPEG_RESPONSES: dict[int | str, dict[str, Any]] = {200: {"content": {"image/jpeg": {}}}}

router = APIRouter(prefix="/presets")


def resolve_owned_preset(preset_id: UUID, user: CurrentUser, database: Database) -> Preset:
    return service.get_owned_preset(database, preset_id, user.id)


OwnedPreset = Annotated[Preset, Depends(resolve_owned_preset)]


def render_thumbnail(sample_key: str | None, size: tuple[int, int], grade: Grade) -> Response:
    jpeg = render_preview(load_sample(sample_key, size), grade)
    # The app caches a thumbnail under the versions of its preset and its sample.
    return Response(jpeg, media_type="image/jpeg", headers={"Cache-Control": "private, no-cache"})


@router.get("", response_model=Page[PresetResponse])
def list_presets(user: CurrentUser, database: Database, page: RequestedPage) -> RecordPage[Preset]:
    """Newest first. An account starts with five presets."""
    return service.list_presets(database, user.id, page)


@router.post("", status_code=201, response_model=PresetResponse)
def create_preset(fields: PresetCreation, user: CurrentUser, database: Database) -> Preset:
    return service.create_preset(database, user.id, fields.name, fields.grade)


@router.get("/sample")
def get_preset_sample(user: CurrentUser, database: Database) -> SampleResponse:
    return SampleResponse(id=samples.find_sample_id(database, user.id))


@router.post("/sample", **IMAGE_UPLOAD_ROUTE_OPTIONS)
def replace_preset_sample(
    image: UploadedImage, user: CurrentUser, database: Database
) -> SampleResponse:
    return SampleResponse(id=samples.store_sample(database, user.id, image))


@router.delete("/sample", status_code=204)
def delete_preset_sample(user: CurrentUser, database: Database) -> None:
    samples.select_sample(database, user.id, None)


@router.post("/preview", responses=describe_errors(RateLimitedError))
def preview_grade(fields: GradeFields, user: CurrentUser, sample_key: SampleKey) -> PreviewResponse:
    """Render the sample with the pipeline that grades uploads."""
    enforce_rate_limit(PREVIEW_RATE_LIMIT, "preset_preview", user.id)
    return PreviewResponse(image_uri=render_preview(load_sample(sample_key), fields.grade))


@router.get("/filters/{filter_name}/thumbnail", response_class=Response, responses=JPEG_RESPONSES)
def get_filter_thumbnail(filter_name: FilterName, sample_key: SampleKey) -> Response:
    return render_thumbnail(sample_key, FILTER_THUMBNAIL_SIZE, Grade(filter=filter_name))


@router.get("/{preset_id}", response_model=PresetResponse, responses=PRESET_ERRORS)
def get_preset(preset: OwnedPreset) -> Preset:
    return preset


@router.put("/{preset_id}", response_model=PresetResponse, responses=PRESET_ERRORS)
def update_preset(update: PresetUpdate, preset: OwnedPreset, database: Database) -> Preset:
    """Photos that were already uploaded keep their grade until a Reapply."""
    return service.update_preset(database, preset, update)


@router.delete("/{preset_id}", status_code=204, responses=PRESET_ERRORS)
def delete_preset(preset: OwnedPreset, database: Database) -> None:
    service.delete_preset(database, preset)


@router.get(
    "/{preset_id}/thumbnail", response_class=Response, responses=JPEG_RESPONSES | PRESET_ERRORS
)
def get_preset_thumbnail(preset: OwnedPreset, sample_key: SampleKey) -> Response:
    return render_thumbnail(sample_key, PRESET_THUMBNAIL_SIZE, preset.grade)
