"""Entry point of the workers and of beat: `celery -A shutterbeam.worker`."""

from importlib import import_module
from pathlib import Path

import shutterbeam.core.deletions
import shutterbeam.models  # noqa: F401
from shutterbeam.core.tasks import celery_app

for path in sorted(Path(__file__).parent.glob("*/tasks.py")):
    import_module(f"shutterbeam.{path.parent.name}.tasks")

app = celery_app
