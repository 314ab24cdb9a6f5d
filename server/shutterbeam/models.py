"""Imports every package's models, so that `metadata` describes the whole schema."""

from importlib import import_module
from pathlib import Path

from shutterbeam.core.database import Base

for path in sorted(Path(__file__).parent.glob("*/models.py")):
    import_module(f"shutterbeam.{path.parent.name}.models")

metadata = Base.metadata
