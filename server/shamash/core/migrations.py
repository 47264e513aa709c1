from alembic import command
from alembic.config import Config

from shamash.core.paths import SERVER_DIRECTORY


def get_alembic_config() -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml")


def upgrade_database() -> None:
    command.upgrade(get_alembic_config(), "head")
