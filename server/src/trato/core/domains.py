"""Discovery of each domain package's `models`, `router`, `tasks` and `events` modules."""

import pkgutil
from importlib import import_module
from importlib.util import find_spec
from types import ModuleType

import trato


def import_domain_modules(module_name: str) -> list[ModuleType]:
    """Import `trato.<domain>.<module_name>` from every domain that has it, in name order."""
    qualified_names = [
        f"trato.{package.name}.{module_name}"
        for package in pkgutil.iter_modules(trato.__path__)
        # Not a domain, and importing it would load Alembic into every process.
        if package.ispkg and package.name != "migrations"
    ]
    return [import_module(name) for name in qualified_names if find_spec(name)]
