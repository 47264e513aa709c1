"""Finds an account's rows through the foreign keys that lead to `users`.

The export and the record counts therefore include a new table without being edited.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, Table, or_, select, tuple_

from shamash.account.models import User
from shamash.core.models import Base


def build_owner_filter(table: Table, user_id: UUID) -> ColumnElement[bool] | None:
    """Return the condition for `user_id`'s rows, or None when no cascade leads to `users`."""
    if table is User.__table__:
        return table.c.id == user_id
    if "user_id" in table.c:
        return table.c.user_id == user_id

    conditions = []
    for constraint in table.foreign_key_constraints:
        if constraint.ondelete != "CASCADE" or constraint.referred_table is table:
            continue
        parent_filter = build_owner_filter(constraint.referred_table, user_id)
        if parent_filter is not None:
            parent_keys = select(*(key.column for key in constraint.elements)).where(parent_filter)
            conditions.append(tuple_(*constraint.columns).in_(parent_keys))
    return or_(*conditions) if conditions else None


def build_owner_filters(user_id: UUID) -> dict[Table, ColumnElement[bool]]:
    """Return the condition for `user_id`'s rows in each table that `users` owns."""
    return {
        table: owner_filter
        for table in Base.metadata.sorted_tables
        if table is not User.__table__
        and (owner_filter := build_owner_filter(table, user_id)) is not None
    }
