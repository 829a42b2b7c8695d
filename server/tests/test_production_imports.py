"""`poetry install --only main` must provide every package that production code imports."""

import ast
import sys
import tomllib
from importlib.metadata import packages_distributions

from django.conf import settings
from packaging.utils import canonicalize_name

PRODUCTION_PACKAGES = {"config", "trato"}


def list_imported_modules(path):
    for node in ast.walk(ast.parse(path.read_text())):
        if isinstance(node, ast.Import):
            yield from (alias.name for alias in node.names)
        elif isinstance(node, ast.ImportFrom):
            yield node.module


def get_production_imports():
    return {
        module.partition(".")[0]
        for package in PRODUCTION_PACKAGES
        for path in (settings.BASE_DIRECTORY / package).rglob("*.py")
        if "tests" not in path.relative_to(settings.BASE_DIRECTORY).parts
        for module in list_imported_modules(path)
    }


def get_main_group_modules():
    lock = tomllib.loads((settings.BASE_DIRECTORY / "poetry.lock").read_text())
    main_names = {package["name"] for package in lock["package"] if "main" in package["groups"]}
    return {
        module
        for module, distributions in packages_distributions().items()
        if main_names.intersection(map(canonicalize_name, distributions))
    }


def test_main_group_provides_every_production_import():
    available_modules = get_main_group_modules() | sys.stdlib_module_names | PRODUCTION_PACKAGES

    assert get_production_imports() - available_modules == set()
