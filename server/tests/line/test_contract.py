"""Checks our requests and the stand-in against LINE's own OpenAPI files."""

import json
from functools import cache
from uuid import UUID

import pytest
import yaml
from jsonschema import Draft202012Validator, ValidationError

from dev.stand_ins.line import state
from dev.stand_ins.line.console import create_webhook_request
from tests.line.support import stand_in

USER_ID = state.create_user_id("Contract")
TEXT = {"type": "text", "text": "Hello"}
INVALID_PUSHES = [
    {"messages": [TEXT]},
    {"to": USER_ID, "messages": []},
    {"to": USER_ID, "messages": [TEXT] * 6},
    {"to": USER_ID, "messages": [{"type": "text"}]},
    {"to": USER_ID, "messages": [{"type": "image"}]},
    {"to": USER_ID, "messages": [TEXT], "notificationDisabled": "yes"},
]


@cache
def load_components(path):
    return yaml.load(path.read_text(), yaml.CSafeLoader)["components"]


@pytest.fixture
def validate(sample_data_directory):
    def validate_value(value, schema_name, file_name="messaging-api.yml"):
        components = load_components(sample_data_directory / "line-openapi" / file_name)
        schema = {"$ref": f"#/components/schemas/{schema_name}", "components": components}
        Draft202012Validator(schema).validate(value)

    return validate_value


@pytest.fixture
def validate_push(validate):
    def validate_body(body):
        validate(body, "PushMessageRequest")
        # JSON Schema does not follow OpenAPI's discriminator.
        for message in body["messages"]:
            validate(message, f"{message['type'].title()}Message")

    return validate_body


@pytest.fixture
def call_stand_in(stand_ins_url):
    def call(method, path, body=None):
        headers = {"Authorization": f"Bearer {state.MESSAGING_ACCESS_TOKEN}"}
        url = f"{stand_ins_url}/line/v2/bot/message{path}"
        return stand_in.request(method, url, json=body, headers=headers)

    return call


def test_our_push_matches_lines_schema(validate_push, linked_guest, line_event):
    line_event.add_match()
    [request] = linked_guest.list_requests()

    validate_push(request["body"])
    assert UUID(request["retryKey"]).version == 4


@pytest.mark.parametrize("body", INVALID_PUSHES)
def test_the_stand_in_refuses_what_lines_schema_refuses(validate_push, call_stand_in, body):
    with pytest.raises(ValidationError):
        validate_push(body)

    assert call_stand_in("POST", "/push", body).status_code == 400


@pytest.mark.parametrize(
    ("method", "path", "body", "schema_name"),
    [
        ("POST", "/push", {"to": USER_ID, "messages": [TEXT]}, "PushMessageResponse"),
        ("POST", "/push", {}, "ErrorResponse"),
        ("GET", "/quota", None, "MessageQuotaResponse"),
        ("GET", "/quota/consumption", None, "QuotaConsumptionResponse"),
    ],
)
def test_the_stand_ins_responses_match_lines_schema(
    validate, call_stand_in, method, path, body, schema_name
):
    validate(call_stand_in(method, path, body).json(), schema_name)


@pytest.mark.parametrize("event_type", ["follow", "unfollow"])
def test_the_stand_ins_webhooks_match_lines_schema(validate, event_type):
    body = json.loads(create_webhook_request(event_type, USER_ID, 1_800_000_000)["content"])

    validate(body, "CallbackRequest", "webhook.yml")
    validate(body["events"][0], f"{event_type.title()}Event", "webhook.yml")


def test_the_stand_in_refuses_an_image_outside_the_stacks_api(call_stand_in, stand_ins_url):
    url = f"{stand_ins_url}/line"
    image = {"type": "image", "originalContentUrl": url, "previewImageUrl": url}

    assert call_stand_in("POST", "/push", {"to": USER_ID, "messages": [image]}).status_code == 400


def test_the_stand_ins_page_shows_what_a_guest_received(linked_guest, line_event, stand_ins_url):
    line_event.save_settings(messageText="Thanks <3")
    line_event.add_match()

    page = stand_in.get(f"{stand_ins_url}/line").text

    assert "Thanks &lt;3" in page.partition(linked_guest.name)[2]
