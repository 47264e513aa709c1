"""The operations in the OpenAPI document, and requests built from their schemas."""

import json
from dataclasses import dataclass
from functools import cache
from urllib.parse import quote, urlencode

from hypothesis import strategies as st

from shamash.app import create_app
from tests.support.audio import encode_tone
from tests.support.json_schema import (
    FILE_PLACEHOLDER,
    build_strategy,
    find_simplest_example,
    resolve_schema,
)

DOCUMENT = create_app().openapi()
ID_PLACEHOLDER = "<record id>"
SAMPLE_AUDIO = encode_tone()

PUBLIC_OPERATIONS = {
    "GET /health",
    "GET /ready",
    "POST /auth/anonymous",
    "POST /auth/email/start",
    "POST /auth/email/verify",
    "POST /auth/refresh",
    "POST /auth/sign-out",
}


def encode_field(value):
    text = value if isinstance(value, str) else json.dumps(value)
    # The HTTP client refuses a URL that is longer than 64 KB.
    return text.encode(errors="surrogatepass")[:5000]


def build_form_parts(fields):
    """Audio is the only kind of file that the API accepts."""
    return {
        name: ("audio.aac", SAMPLE_AUDIO)
        if value == FILE_PLACEHOLDER
        else (None, encode_field(value))
        for name, value in fields.items()
    }


@dataclass(frozen=True, eq=False)
class Operation:
    method: str
    path: str
    definition: dict
    content_type: str
    body_schema: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    def get_parameters_schema(self, location):
        parameters = [
            item for item in self.definition.get("parameters", []) if item["in"] == location
        ]
        return {
            "type": "object",
            "properties": {item["name"]: item["schema"] for item in parameters},
            "required": [item["name"] for item in parameters if item["required"]],
        }

    def get_input_schemas(self):
        return {
            "path": self.get_parameters_schema("path"),
            "query": self.get_parameters_schema("query"),
            "body": self.body_schema,
        }

    def get_id_fields(self):
        """Return the location and the name of each input that holds a record id."""
        return [
            (location, name)
            for location, schema in self.get_input_schemas().items()
            for name, field in schema.get("properties", {}).items()
            if '"format": "uuid' in json.dumps(field)
        ]

    def build_input_strategy(self, **options):
        return st.fixed_dictionaries(
            {
                location: build_strategy(schema, DOCUMENT, **options)
                for location, schema in self.get_input_schemas().items()
            }
        )

    def build_valid_input(self, record_id, text="Sample text"):
        """Return input with `record_id` in every id field and `text` in every text field."""
        return json.loads(build_input_template(self, text).replace(ID_PLACEHOLDER, str(record_id)))

    async def send(self, client, request_input, raw_body=None):
        path = self.path
        for name, value in request_input["path"].items():
            path = path.replace(f"{{{name}}}", quote(encode_field(value), safe=""))
        query = {
            name: encode_field(value)
            for name, value in request_input["query"].items()
            if value is not None
        }
        url = f"{path}?{urlencode(query)}"
        body = request_input["body"]
        if self.content_type == "multipart/form-data":
            return await client.request(self.method, url, files=build_form_parts(body))
        if raw_body is None and body is not None:
            raw_body = json.dumps(body)
        headers = {"Content-Type": self.content_type}
        return await client.request(self.method, url, content=raw_body, headers=headers)


@cache
def build_input_template(operation, text):
    strategy = operation.build_input_strategy(text=text, uuids=st.just(ID_PLACEHOLDER))
    request_input = find_simplest_example(strategy)
    request_input["query"].pop("cursor", None)
    return json.dumps(request_input)


def list_operations():
    """Yield each operation once for every content type that it accepts."""
    for path, definitions in DOCUMENT["paths"].items():
        for method, definition in definitions.items():
            content = definition.get("requestBody", {}).get("content", {"application/json": {}})
            for content_type, media in content.items():
                body_schema = resolve_schema(media.get("schema", {}), DOCUMENT)
                yield Operation(method.upper(), path, definition, content_type, body_schema)


OPERATIONS = list(list_operations())
PROTECTED_OPERATIONS = [item for item in OPERATIONS if str(item) not in PUBLIC_OPERATIONS]
