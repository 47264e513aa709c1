"""The operations in the OpenAPI document, and requests built from their schemas."""

import json
from dataclasses import dataclass
from functools import cache
from urllib.parse import quote, urlencode

from hypothesis import strategies as st

from shamash.app import create_app
from tests.support.json_schema import build_strategy, find_simplest_example, resolve_schema

DOCUMENT = create_app().openapi()
ID_PLACEHOLDER = "<record id>"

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


def is_file(schema):
    return "contentMediaType" in schema or schema.get("format") == "binary"


@dataclass(frozen=True, eq=False)
class Operation:
    method: str
    path: str
    definition: dict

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

    def get_body(self):
        """Return the content type and the schema of the request body."""
        content = self.definition.get("requestBody", {}).get("content", {"application/json": {}})
        content_type, media = next(iter(content.items()))
        return content_type, resolve_schema(media.get("schema", {}), DOCUMENT)

    def get_input_schemas(self):
        return {
            "path": self.get_parameters_schema("path"),
            "query": self.get_parameters_schema("query"),
            "body": self.get_body()[1],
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
        content_type, body = self.get_body()[0], request_input["body"]
        if content_type == "multipart/form-data":
            return await client.request(self.method, url, files=self.build_form_parts(body))
        if raw_body is None and body is not None:
            raw_body = json.dumps(body)
        headers = {"Content-Type": content_type}
        return await client.request(self.method, url, content=raw_body, headers=headers)

    def build_form_parts(self, body):
        fields = self.get_body()[1]["properties"]
        return [
            (name, ("upload" if is_file(fields[name]) else None, encode_field(value)))
            for name, value in body.items()
        ]


@cache
def build_input_template(operation, text):
    strategy = operation.build_input_strategy(text=text, uuids=st.just(ID_PLACEHOLDER))
    request_input = find_simplest_example(strategy)
    request_input["query"].pop("cursor", None)
    return json.dumps(request_input)


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
PROTECTED_OPERATIONS = [item for item in OPERATIONS if str(item) not in PUBLIC_OPERATIONS]
