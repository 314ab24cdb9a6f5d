"""Builds a valid request for any operation of the OpenAPI document."""

from dataclasses import dataclass
from typing import Any

from pydantic.alias_generators import to_camel

from tests.support.images import create_jpeg

MULTIPART = "multipart/form-data"
VALUES_BY_FORMAT = {"date": "2027-01-11", "date-time": "2027-01-11T10:00:00Z"}


@dataclass(frozen=True)
class Field:
    location: str
    name: str
    schema: dict[str, Any]
    is_required: bool

    @property
    def is_record_id(self):
        return self.schema.get("items", self.schema).get("format") == "uuid"

    @property
    def camel_name(self):
        return to_camel(self.name) if "_" in self.name else self.name


class Operation:
    def __init__(self, document, method, path):
        self.document = document
        self.method = method.upper()
        self.path = path
        self.definition = document["paths"][path][method]
        self.body_types = self.definition.get("requestBody", {}).get("content", {})

    def __str__(self):
        return f"{self.method} {self.path}"

    def resolve_schema(self, schema):
        """Follow a reference, and take the first alternative of a union."""
        if "$ref" in schema:
            name = schema["$ref"].rpartition("/")[2]
            return self.resolve_schema(self.document["components"]["schemas"][name])
        return self.resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema

    def list_fields(self):
        fields = [
            Field(item["in"], item["name"], self.resolve_schema(item["schema"]), item["required"])
            for item in self.definition.get("parameters", [])
        ]
        for content in self.body_types.values():
            body = self.resolve_schema(content["schema"])
            fields += [
                Field("body", name, self.resolve_schema(schema), name in body.get("required", []))
                for name, schema in body.get("properties", {}).items()
            ]
        return fields

    def create_value(self, name, schema):
        schema = self.resolve_schema(schema)
        if "examples" in schema or "enum" in schema:
            return (schema.get("examples") or schema["enum"])[0]
        match schema.get("type"):
            case "string" if "pattern" not in schema:
                return VALUES_BY_FORMAT.get(schema.get("format"), "x" * schema.get("minLength", 1))
            case "integer" | "number":
                return int(schema.get("minimum", 1))
            case "boolean":
                return False
            case "array":
                return [self.create_value(name, schema["items"])]
            case "object":
                return {
                    key: self.create_value(key, schema["properties"][key])
                    for key in schema.get("required", [])
                }
        raise AssertionError(f"Cannot make a value for {name} of {self}; give the field `examples`")

    def create_request(self, record_ids):
        """Return TestClient.request's arguments. `record_ids` maps (location, name) to an id."""
        values = {"path": {}, "query": {}, "body": {}, "header": {}}
        files = {}
        for field in self.list_fields():
            if record_id := record_ids.get((field.location, field.name)):
                value = [record_id] if "items" in field.schema else record_id
                values[field.location][field.name] = value
            elif field.schema.get("format") == "binary":
                files[field.name] = create_jpeg()
            elif field.is_required:
                values[field.location][field.name] = self.create_value(field.name, field.schema)

        request = {"url": self.path.format(**values["path"]), "params": values["query"]}
        if MULTIPART in self.body_types:
            return request | {"data": values["body"], "files": files}
        return request | ({"json": values["body"]} if self.body_types else {})


def list_operations(document):
    return [
        Operation(document, method, path)
        for path, methods in document["paths"].items()
        for method in methods
    ]
