"""Entry point of the workers and of beat: `celery -A shutterbeam.worker`."""

from importlib import import_module
from pathlib import Path

from celery.signals import setup_logging

import shutterbeam.core.deletions
import shutterbeam.models  # noqa: F401
from shutterbeam.core.logs import configure_logging
from shutterbeam.core.tasks import celery_app

for path in sorted(Path(__file__).parent.glob("*/tasks.py")):
    import_module(f"shutterbeam.{path.parent.name}.tasks")

app = celery_app


@setup_logging.connect  # type: ignore[untyped-decorator]
def use_structured_logs(**_options: object) -> None:
    configure_logging()
