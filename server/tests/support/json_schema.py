"""Hypothesis strategies for the JSON Schemas that pydantic generates."""

from hypothesis import find, settings
from hypothesis import strategies as st

FILE_PLACEHOLDER = "<file>"
FORMAT_STRATEGIES = {
    "uuid": st.uuids().map(str),
    "date": st.dates().map(lambda value: value.isoformat()),
    "date-time": st.datetimes().map(lambda value: value.isoformat() + "Z"),
    "uri": st.just("https://example.com/"),
    "binary": st.just(FILE_PLACEHOLDER),
}


def resolve_schema(schema, root):
    if "$ref" not in schema:
        return schema
    for key in schema["$ref"].split("/")[1:]:
        root = root[key]
    return root


def build_strategy(schema, root, *, text=None, uuids=None):
    """Generate values that match `schema`, with `$ref` resolved in `root`.

    `text` replaces free text and `uuids` replaces ids. With `text`, no optional value is omitted.
    """
    schema = resolve_schema(schema, root)

    def build_child(child):
        return build_strategy(child, root, text=text, uuids=uuids)

    if "const" in schema:
        return st.just(schema["const"])
    if choices := schema.get("enum") or schema.get("examples"):
        return st.sampled_from(choices)
    if options := schema.get("anyOf") or schema.get("oneOf"):
        return st.one_of(
            build_child(option) for option in options if not text or option != {"type": "null"}
        )

    match schema.get("type"):
        case "string" if uuids is not None and schema.get("format", "").startswith("uuid"):
            return uuids
        case "string" if schema.get("format") in FORMAT_STRATEGIES:
            return FORMAT_STRATEGIES[schema["format"]]
        case "string" if "pattern" in schema:
            return st.from_regex(schema["pattern"], fullmatch=True)
        case "string" if text:
            return st.just(text[: schema.get("maxLength")])
        case "string":
            return st.text(min_size=schema.get("minLength", 0), max_size=schema.get("maxLength"))
        case "integer" | "number":
            minimum = schema.get("minimum", schema.get("exclusiveMinimum", -(2**70)) + 1)
            return st.integers(int(minimum), int(schema.get("maximum", 2**70)))
        case "boolean":
            return st.booleans()
        case "array":
            min_size = schema.get("minItems", 1 if text else 0)
            items = build_child(schema.get("items", {}))
            return st.lists(items, min_size=min_size, max_size=schema.get("maxItems"))
        case "object":
            fields = {
                name: build_child(child) for name, child in schema.get("properties", {}).items()
            }
            required_names = list(fields) if text else schema.get("required", [])
            required = {name: fields.pop(name) for name in required_names}
            return st.fixed_dictionaries(required, optional=fields)
        case _:
            return st.none()


def find_simplest_example(strategy):
    return find(strategy, lambda _: True, settings=settings(database=None, derandomize=True))
