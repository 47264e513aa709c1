from typing import Literal

from alembic import context
from sqlalchemy import create_engine, pool
from sqlalchemy.exc import OperationalError

from shamash.core.columns import EncryptedJson, EncryptedText
from shamash.core.command_errors import CommandError
from shamash.core.database import CONNECT_TIMEOUT_SECONDS, get_database_url
from shamash.core.models import Base
from shamash.features import import_feature_modules


def render_encrypted_type(kind: str, item: object, _context: object) -> str | Literal[False]:
    """Render encrypted columns as plain binary, so that no migration imports application code."""
    is_encrypted = kind == "type" and isinstance(item, EncryptedText | EncryptedJson)
    return "sa.LargeBinary()" if is_encrypted else False


def run_migrations() -> None:
    import_feature_modules("models")
    engine = create_engine(
        get_database_url(),
        poolclass=pool.NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    try:
        connection = engine.connect()
    except OperationalError as error:
        raise CommandError(f"Cannot connect to DATABASE_URL: {error.orig}") from error
    with connection:
        context.configure(
            connection, target_metadata=Base.metadata, render_item=render_encrypted_type
        )
        with context.begin_transaction():
            context.run_migrations()


run_migrations()
