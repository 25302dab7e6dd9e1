import pkgutil
from importlib import import_module
from types import ModuleType


def import_submodules(package_name: str) -> list[ModuleType]:
    """Import every module of the package `package_name`, in name order."""
    modules = pkgutil.iter_modules(import_module(package_name).__path__, f"{package_name}.")
    return [import_module(module.name) for module in modules]
