"""The feature packages, and the modules through which each one registers itself.

router.py    `router`, a FastAPI APIRouter
models.py    SQLAlchemy models
tasks.py     Celery tasks
commands.py  `commands`, a Typer application
"""

from importlib import import_module
from importlib.util import find_spec
from types import ModuleType
from typing import Literal

FEATURE_PACKAGES = (
    "account",
    "auth",
    "chat",
    "decks",
    "kosher",
    "library",
    "memory",
    "places",
    "recipes",
    "recordings",
)


def import_feature_modules(
    module_name: Literal["router", "models", "tasks", "commands"],
) -> list[ModuleType]:
    """Import `module_name` from every feature package that has it."""
    names = [f"shamash.{package}.{module_name}" for package in FEATURE_PACKAGES]
    return [import_module(name) for name in names if find_spec(name)]
