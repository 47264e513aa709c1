import re

from pydantic import BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


def contains_unstorable_text(value: object) -> bool:
    if isinstance(value, str):
        return UNSTORABLE_CHARACTER.search(value) is not None
    if isinstance(value, dict):
        return any(map(contains_unstorable_text, value.items()))
    if isinstance(value, list | tuple | set):
        return any(map(contains_unstorable_text, value))
    return False


class Schema(BaseModel):
    """Base class of response bodies: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestSchema(Schema):
    """Base class of request bodies and of other untrusted input, such as a model's JSON."""

    @field_validator("*")
    @classmethod
    def reject_unstorable_text(cls, value: object) -> object:
        if contains_unstorable_text(value):
            raise ValueError("text contains NUL or a lone surrogate")
        return value
