"""Walks every route of the OpenAPI document, so a new route is checked without a new test."""

import re
from functools import cached_property
from uuid import uuid4

import pytest

from shutterbeam.core.database import create_session, get_current_time
from shutterbeam.guests.models import RemovalRequest
from shutterbeam.line.models import LineSend, SendStatus
from shutterbeam.main import create_app
from tests.support.images import create_jpeg
from tests.support.openapi import list_operations
from tests.support.responses import get_error
from tests.support.sessions import save_session

# Paths that need no session token. A signature, a link's secret or nothing guards them.
PUBLIC_PATHS = {
    "/account/delete",
    "/account/delete-account",
    "/account/reset-password",
    "/account/verify-email",
    "/account/{purpose}",
    "/auth/apple/callback",
    "/auth/google/callback",
    "/auth/login",
    "/auth/password-reset",
    "/auth/providers",
    "/auth/register",
    "/auth/{provider}/authorize",
    "/credits/app-store/notifications",
    "/exports/{token}",
    "/health/live",
    "/health/ready",
    "/line/callback",
    "/line/confirmations/{token}",
    "/line/images/{token}/{image_name}.jpg",
    "/line/webhook",
    "/openapi.json",
    "/privacy",
    "/static/{file_name}",
}
# The guest pages of an event, which its share link guards.
GUEST_PATH_PREFIX = "/e/{slug}"

# The Records property that each id field refers to.
RECORD_NAMES = {
    "coverPhotoId": "photo",
    "credentialId": "ftp_credential",
    "defaultPresetId": "preset",
    "eventId": "event",
    "logoId": "logo",
    "photoId": "photo",
    "photoIds": "photo",
    "presetId": "preset",
    "requestId": "removal_request",
    "sendId": "line_send",
    "sessionId": "session",
}


class Records:
    """The id of one record of each kind, created for `account` on first use."""

    def __init__(self, account):
        self.account = account

    def create_record(self, path, **options):
        return self.account.post(path, **options).raise_for_status().json()["id"]

    def get_id(self, field):
        assert field.camel_name in RECORD_NAMES, (
            f"Add {field.camel_name} to RECORD_NAMES, and a property that creates it to Records"
        )
        return getattr(self, RECORD_NAMES[field.camel_name])

    @cached_property
    def event(self):
        return self.account.create_event()["id"]

    @cached_property
    def photo(self):
        return self.account.add_photo({"id": self.event})["id"]

    @cached_property
    def preset(self):
        return self.create_record("/presets", json={"name": "Golden Hour"})

    @cached_property
    def session(self):
        return save_session(self.account, {"id": self.event}).json()["id"]

    @cached_property
    def ftp_credential(self):
        return self.create_record("/ftp", json={"eventId": self.event})

    @cached_property
    def logo(self):
        return self.create_record("/branding/logos", files={"file": create_jpeg()})

    @cached_property
    def removal_request(self):
        request = RemovalRequest(
            event_id=self.event, photo_id=self.photo, visitor_id=uuid4(), reason=""
        )
        with create_session() as database:
            database.add(request)
            database.commit()
        return str(request.id)

    @cached_property
    def line_send(self):
        send = LineSend(
            event_id=self.event,
            line_user_id="",
            recipient_label="",
            photo_ids=[],
            has_text=False,
            batch_index=0,
            status=SendStatus.FAILED,
            sent_at=get_current_time(),
            next_attempt_at=get_current_time(),
        )
        with create_session() as database:
            database.add(send)
            database.commit()
        return str(send.id)


def is_public(path):
    return path in PUBLIC_PATHS or f"{path}/".startswith(f"{GUEST_PATH_PREFIX}/")


APP = create_app()
PRIVATE_OPERATIONS = [
    operation for operation in list_operations(APP.openapi()) if not is_public(operation.path)
]
ID_FIELDS = [
    pytest.param(operation, field, id=f"{operation} {field.location}.{field.name}")
    for operation in PRIVATE_OPERATIONS
    for field in operation.list_fields()
    if field.is_record_id
]


def test_every_listed_public_path_exists():
    assert PUBLIC_PATHS - {route.path for route in APP.routes} == set()


def test_every_route_outside_the_document_is_listed_as_public():
    hidden_paths = {
        route.path for route in APP.routes if not getattr(route, "include_in_schema", False)
    }

    assert {path for path in hidden_paths if not is_public(path)} == set()


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=str)
def test_request_without_a_token_returns_401(client, operation):
    url = re.sub(r"{\w+}", str(uuid4()), operation.path)

    assert get_error(client.request(operation.method, url)) == (401, "unauthorized"), (
        f"{operation} must depend on CurrentUser, or be listed in PUBLIC_PATHS"
    )


@pytest.mark.parametrize(("operation", "foreign_field"), ID_FIELDS)
def test_record_of_another_user_returns_403(create_account, operation, foreign_field):
    own, foreign = Records(create_account(credits=5)), Records(create_account(credits=5))
    record_ids = {
        (field.location, field.name): (foreign if field == foreign_field else own).get_id(field)
        for field in operation.list_fields()
        if field == foreign_field or (field.is_record_id and field.is_required)
    }
    request = operation.create_request(record_ids)

    response = own.account.request(operation.method, request.pop("url"), **request)

    assert response.status_code == 403, response.text
