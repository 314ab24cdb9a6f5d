"""Sends extreme values to every JSON and query field of the OpenAPI document."""

import json
import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from shutterbeam.main import create_app
from tests.support.sessions import save_session

DOCUMENT = create_app().openapi()
EXTREME_VALUES = [
    *("", " ", "\0", "a\0b", "\ud800", "x" * 5000, "งานเลี้ยง", "春の祭り", "%_\\'\"<b>", "\r\nA: b"),
    *(0, -1, 2**31, 2**63, -(2**63), 10**30, 1e308, float("inf"), float("nan")),
    *("0001-01-01", "9999-12-31", "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"),
    *(None, True, [], {}),
]
extreme_values = st.sampled_from(EXTREME_VALUES)
ORDINARY_STRINGS_BY_FORMAT = {
    "date": "2027-01-11",
    "date-time": "2027-01-11T12:00:00Z",
    "email": "guest@example.com",
}


def list_operations():
    return [
        (method.upper(), path)
        for path, operations in DOCUMENT["paths"].items()
        for method, operation in operations.items()
        if get_body_schema(operation) or list_query_names(operation)
    ]


def get_body_schema(operation):
    content = operation.get("requestBody", {}).get("content", {})
    return content.get("application/json", {}).get("schema")


def list_query_names(operation):
    return [item["name"] for item in operation.get("parameters", []) if item["in"] == "query"]


def create_ordinary_value(schema, event_id):
    """Return a value that is usually valid, so that the extreme field reaches the service."""
    schema = resolve_schema(schema)
    if "enum" in schema or "const" in schema:
        return schema.get("enum", [schema.get("const")])[0]
    match schema.get("type"):
        case "object":
            return {
                name: create_ordinary_value(schema["properties"][name], event_id)
                for name in schema.get("required", [])
            }
        case "string" if schema.get("format") == "uuid":
            return event_id
        case "string":
            return ORDINARY_STRINGS_BY_FORMAT.get(schema.get("format"), "ordinary text")
        case "array":
            return []
        case "boolean":
            return True
    return schema.get("minimum", 1)


def resolve_schema(schema):
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]]
    variants = schema.get("anyOf") or schema.get("oneOf")
    return resolve_schema(variants[0]) if variants else schema


@pytest.fixture
def path_values(account, event):
    return {
        "event_id": event["id"],
        "slug": event["shareSlug"],
        "photo_id": account.add_photo(event)["id"],
        "session_id": save_session(account, event).json()["id"],
        "preset_id": account.post("/presets", json={"name": "Warm"}).json()["id"],
        "rendition": "thumbnail",
    }


@pytest.mark.parametrize(("method", "path"), list_operations())
@settings(max_examples=60)
@given(data=st.data())
def test_extreme_input_causes_no_server_error(account, path_values, method, path, data):
    operation = DOCUMENT["paths"][path][method.lower()]
    event_id = path_values["event_id"]
    url = re.sub(r"\{(\w+)\}", lambda match: path_values.get(match[1], event_id), path)

    query = {}
    if query_names := list_query_names(operation):
        value = str(data.draw(extreme_values)).encode(errors="replace").decode()
        query[data.draw(st.sampled_from(query_names))] = value
    content = None
    if schema := get_body_schema(operation):
        body = create_ordinary_value(schema, event_id)
        if field_names := list(resolve_schema(schema).get("properties", {})):
            body[data.draw(st.sampled_from(field_names))] = data.draw(extreme_values)
        content = json.dumps(body)

    response = account.client.request(
        method,
        url,
        params=query,
        content=content,
        headers={**account.headers, "Content-Type": "application/json"},
        follow_redirects=False,
    )
    assert response.status_code < 500


@settings(max_examples=150)
@given(
    field_name=st.sampled_from(
        ["fileName", "takenAt", "sessionId", "captureTime", "cameraSerial", "cameraModel", "width"]
    ),
    value=extreme_values,
)
def test_extreme_upload_field_causes_no_server_error(account, event, field_name, value):
    fields = {"variant": "proxy", "originalSha256": "0" * 64}
    fields[field_name] = str(value).encode(errors="replace").decode()
    assert account.upload(event, **fields).status_code < 500
