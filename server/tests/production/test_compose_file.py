import yaml

from dev.processes import SERVER_DIRECTORY
from dev.stack import WORKER_OPTIONS
from shutterbeam.core.tasks import QUEUES

SERVICES = yaml.safe_load((SERVER_DIRECTORY.parent / "compose.yaml").read_text())["services"]
WORKER_COMMANDS = [
    service["command"].split() for name, service in SERVICES.items() if name.endswith("-worker")
]


def test_every_queue_has_a_worker():
    queues = {command[command.index("--queues") + 1] for command in WORKER_COMMANDS}
    assert queues == set(QUEUES)


def test_workers_have_the_options_that_the_fault_run_tests():
    assert all(set(WORKER_OPTIONS) <= set(command) for command in WORKER_COMMANDS)
