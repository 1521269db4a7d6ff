import pkgutil
from importlib import import_module
from importlib.util import find_spec
from types import ModuleType

import fieldroom


def import_domain_modules(module_name: str) -> list[ModuleType]:
    """Import `fieldroom.<domain>.<module_name>` from every domain package that has one."""
    module_paths = [
        f"fieldroom.{package.name}.{module_name}"
        for package in pkgutil.iter_modules(fieldroom.__path__)
        if package.ispkg
    ]
    return [import_module(path) for path in module_paths if find_spec(path)]
