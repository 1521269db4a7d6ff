"""Prints the OpenAPI document: `python -m fieldroom.openapi > openapi.json`."""

import json
from typing import Any

from pydantic.json_schema import JsonSchemaMode, models_json_schema

from fieldroom.app import build_api
from fieldroom.core.events import ClientEvent, ServerEvent
from fieldroom.core.schemas import ApiModel


def build_event_schemas(base: type[ApiModel], mode: JsonSchemaMode) -> dict[str, Any]:
    """Return a schema for each subclass of `base`, and their union under the name of `base`."""
    events = sorted(base.__subclasses__(), key=lambda event: event.__name__)
    references, document = models_json_schema(
        [(event, mode) for event in events], ref_template="#/components/schemas/{model}"
    )
    return {**document["$defs"], base.__name__: {"anyOf": list(references.values())}}


def build_openapi_document() -> dict[str, Any]:
    document = build_api().openapi()
    schemas = (
        build_event_schemas(ServerEvent, "serialization")
        | build_event_schemas(ClientEvent, "validation")
        | document["components"]["schemas"]
    )
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
