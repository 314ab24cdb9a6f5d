"""Fails if a server package imports one from its own or a later layer, other than its models."""

import ast
import sys
from collections.abc import Iterator
from pathlib import Path

PACKAGE_DIRECTORY = Path(__file__).parents[1] / "shutterbeam"
LAYERS = [
    {"core"},
    {"imaging", "accounts"},
    {"notifications", "presets"},
    {"credits"},
    {"events"},
    {"branding", "capture_sessions"},
    {"photos"},
    {"faces", "ftp", "slideshows"},
    {"line"},
    {"guests", "statistics"},
]
LAYER_INDEXES = {package: index for index, layer in enumerate(LAYERS) for package in layer}


def list_imported_names(path: Path) -> Iterator[str]:
    for node in ast.walk(ast.parse(path.read_text(encoding="utf-8"))):
        if isinstance(node, ast.Import):
            yield from (alias.name for alias in node.names)
        elif isinstance(node, ast.ImportFrom):
            yield from (f"{node.module}.{alias.name}" for alias in node.names)


def is_import_allowed(importer: str, imported_name: str) -> bool:
    match imported_name.split("."):
        case ["dev" | "tests" | "benchmarks", *_]:
            return False
        case ["shutterbeam", _, "models", *_]:
            return True
        case ["shutterbeam", package, *_] if package != importer:
            # Entry points, such as main.py, are not in a layer and may import every package.
            return LAYER_INDEXES.get(package, -1) < LAYER_INDEXES.get(importer, len(LAYERS))
    return True


def list_violations() -> list[str]:
    return [
        f"{path}: must not import {name}"
        for path in sorted(PACKAGE_DIRECTORY.rglob("*.py"))
        for name in list_imported_names(path)
        if not is_import_allowed(path.relative_to(PACKAGE_DIRECTORY).parts[0], name)
    ]


if __name__ == "__main__":
    sys.exit("\n".join(list_violations()) or 0)
