"""Entry point of the workers and of beat: `celery -A shutterbeam.worker`."""

from importlib import import_module
from pathlib import Path

from celery.signals import setup_logging
from pydantic import ValidationError

import shutterbeam.core.deletions
import shutterbeam.models  # noqa: F401
from shutterbeam.core.tasks import celery_app
from shutterbeam.startup import prepare_process

for path in sorted(Path(__file__).parent.glob("*/tasks.py")):
    import_module(f"shutterbeam.{path.parent.name}.tasks")

app = celery_app


@setup_logging.connect  # type: ignore[untyped-decorator]
def prepare_worker(**_options: object) -> None:
    try:
        prepare_process()
    except ValidationError as error:
        # Celery logs an Exception from a signal handler and continues.
        raise SystemExit(error) from error
