"""Generates requests and frames from openapi.json, mixing valid values with edge cases."""

import base64
import json
import math
import os
from random import Random
from urllib.parse import quote, urlencode

from pydantic.alias_generators import to_snake

from tests.support.openapi import DOCUMENT, build_example

SEED = os.environ.get("GENERATED_INPUT_SEED", "1")
INPUT_COUNT = int(os.environ.get("GENERATED_INPUT_COUNT", "16"))
EDGE_CASE_PROBABILITY = 0.25
OPTIONAL_FIELD_PROBABILITY = 0.4

NIL_UUID = "00000000-0000-0000-0000-000000000000"
WRONG_TYPES = [None, True, [], {}, [[None]], "text", 1]
INTEGERS = [0, -1, 2**31 - 1, 2**31, 2**63 - 1, 2**63, -(2**63) - 1, 10**400]
NUMBERS = [*INTEGERS, math.nan, math.inf, -math.inf, 1e308, 5e-324, -0.0, 90, -90, 180, -180]
TIMESTAMPS = [
    *["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "1800-01-01T00:00:00+23:59"],
    *["2999-12-31T23:59:59-23:59", "2027-03-01T09:00:00", "0001-01-01", "9999-12-31"],
]
STRINGS = [
    *["", " ", "\0", "a\0b", "\ud800", "a\r\nb", "a\u2028b", "\u0301", "\ufdfa" * 80, "😀" * 200],
    *["x" * 3000, "'\"\\%_", "a:* & !(", "..", "=", "NaN", "1e999", "Priority=\0", "\0=High"],
]
EDGE_CASES = {
    "date": TIMESTAMPS,
    "date-time": TIMESTAMPS,
    "integer": [*INTEGERS, math.nan],
    "number": NUMBERS,
    "string": STRINGS,
    "uuid": [NIL_UUID, "\0"],
}
CURSOR_KEYS = [*NUMBERS, *TIMESTAMPS, "\0", "\ud800", "text", None]


def encode_text(value):
    return str(value).encode(errors="surrogatepass")


class InputGenerator:
    """`known_values` maps a snake_case field name to values that refer to real resources."""

    def __init__(self, name, known_values):
        self.random = Random(f"{SEED}:{name}")
        self.known_values = known_values

    def generate_value(self, schema, name=""):
        if "$ref" in schema:
            schema = DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]]
        if "anyOf" in schema:
            options = [option for option in schema["anyOf"] if option.get("type") != "null"]
            return self.generate_value(self.random.choice(options), name)
        if name == "cursor":
            return self.generate_cursor()
        if "properties" in schema:
            return self.generate_fields(schema["properties"], schema.get("required", []))
        if "const" not in schema and self.random.random() < EDGE_CASE_PROBABILITY:
            return self.generate_edge_case(schema)
        if schema.get("type") == "array":
            items = schema.get("prefixItems") or [schema["items"]] * self.random.randrange(3)
            return [self.generate_value(item, name) for item in items]
        if schema.get("type") == "boolean":
            return self.random.choice([True, False])
        valid_values = schema.get("enum") or self.known_values.get(to_snake(name))
        return self.random.choice(valid_values or [build_example(schema)])

    def generate_edge_case(self, schema):
        values = EDGE_CASES.get(schema.get("format")) or EDGE_CASES.get(schema.get("type"), [])
        return self.random.choice([*values, None, self.random.choice(WRONG_TYPES)])

    def generate_cursor(self):
        keys = self.random.choices(CURSOR_KEYS, k=self.random.choice([0, 1, 1, 1, 2]))
        row_ids = self.random.choice([[], [NIL_UUID], [NIL_UUID]])
        cursor = base64.urlsafe_b64encode(json.dumps(keys + row_ids).encode()).decode()
        return self.random.choice([cursor, cursor, cursor, self.random.choice(STRINGS)])

    def generate_fields(self, schemas, required_names):
        return {
            name: self.generate_value(schema, name)
            for name, schema in schemas.items()
            if name in required_names or self.random.random() < OPTIONAL_FIELD_PROBABILITY
        }

    def generate_parameters(self, operation, location):
        parameters = operation.list_parameters(location)
        return self.generate_fields(
            {parameter["name"]: parameter["schema"] for parameter in parameters},
            [parameter["name"] for parameter in parameters if parameter["required"]],
        )

    def generate_body(self, operation):
        match operation.definition.get("requestBody", {}).get("content"):
            case {"application/json": {"schema": schema}}:
                content = json.dumps(self.generate_value(schema))
                return {"content": content, "headers": {"Content-Type": "application/json"}}
            case {"application/sdp": {"schema": schema}}:
                content = encode_text(self.generate_value(schema, "offer"))
                return {"content": content, "headers": {"Content-Type": "application/sdp"}}
            case {"multipart/form-data": {"schema": schema}}:
                parts = {
                    name: (name if name == "chunk" else None, encode_text(value))
                    for name, value in self.generate_value(schema).items()
                }
                return {"files": parts}
        return {}

    def generate_request(self, operation):
        """Return the arguments of `client.request`."""
        path_values = {
            name: quote(encode_text(value), safe="")
            for name, value in self.generate_parameters(operation, "path").items()
        }
        query_values = self.generate_parameters(operation, "query")
        query = urlencode(query_values, doseq=True, errors="surrogatepass")
        url = f"{operation.path.format(**path_values)}?{query}"
        return {"method": operation.method, "url": url, **self.generate_body(operation)}

    def generate_requests(self, operation):
        requests = [self.generate_request(operation) for _ in range(INPUT_COUNT)]
        return list({repr(request): request for request in requests}.values())

    def generate_frames(self, schema):
        frames = [json.dumps(self.generate_value(schema)) for _ in range(INPUT_COUNT)]
        return list(dict.fromkeys(frames))
