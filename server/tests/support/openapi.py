"""Builds requests for the operations in openapi.json."""

import json
from dataclasses import dataclass
from pathlib import Path

from tests.support.clients import generate_id

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
EXAMPLES_BY_FORMAT = {
    "date": "2027-03-01",
    "date-time": "2027-03-01T09:00:00Z",
    "email": "ada@example.com",
}


def resolve_schema(schema):
    """Follow references, and take the first alternative of a union."""
    if "$ref" in schema:
        return resolve_schema(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def build_example(schema):
    """Return a minimal valid value."""
    match resolve_schema(schema):
        case {"const": value} | {"enum": [value, *_]}:
            return value
        case {"format": "uuid"}:
            return generate_id()
        case {"type": "string", **keywords}:
            return EXAMPLES_BY_FORMAT.get(keywords.get("format"), "text")
        case {"type": "object", **keywords}:
            return {
                name: build_example(keywords["properties"][name])
                for name in keywords.get("required", [])
            }
        case {"type": "array", "items": items, **keywords}:
            return [build_example(items) for _ in range(keywords.get("minItems", 0))]
        case {"type": "boolean"}:
            return False
        case _:
            return 1


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    @property
    def name(self):
        return self.definition["operationId"]

    @property
    def security_schemes(self):
        return {scheme for option in self.definition.get("security", []) for scheme in option}

    @property
    def body_schema(self):
        content = self.definition.get("requestBody", {}).get("content", {})
        return content.get("application/json", {}).get("schema")

    def list_parameters(self, location):
        return [
            parameter
            for parameter in self.definition.get("parameters", [])
            if parameter["in"] == location
        ]

    def build_request(self, path_values):
        """Return the arguments of `client.request`. Missing `path_values` are generated."""
        examples = {
            parameter["name"]: build_example(parameter["schema"])
            for parameter in self.list_parameters("path")
        }
        return {
            "method": self.method,
            "url": self.path.format(**examples | path_values),
            "params": {
                parameter["name"]: build_example(parameter["schema"])
                for parameter in self.list_parameters("query")
                if parameter["required"]
            },
            "json": self.body_schema and build_example(self.body_schema),
        }


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, methods in DOCUMENT["paths"].items()
    for method, definition in methods.items()
]
