from datetime import datetime
from typing import Any
from uuid import UUID

from shamash.account.movement import Movement
from shamash.core.language import Language
from shamash.core.schemas import RequestSchema, Schema


class Profile(Schema):
    id: UUID
    is_anonymous: bool
    movement: Movement
    language: Language
    memory_enabled: bool
    created_at: datetime


class ProfileUpdate(RequestSchema):
    """An absent or null field keeps its value."""

    movement: Movement | None = None
    language: Language | None = None
    memory_enabled: bool | None = None


class AccountSummary(Schema):
    """`recordCounts` has the same keys as the export's `records`."""

    record_counts: dict[str, int]


class AccountExport(Schema):
    """`records` holds the account's rows by table: `conversations`, `memoryFacts` and so on."""

    format_version: int
    exported_at: datetime
    profile: Profile
    records: dict[str, list[dict[str, Any]]]
