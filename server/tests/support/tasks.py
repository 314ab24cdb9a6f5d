from datetime import datetime

from shutterbeam.core.database import get_current_time
from shutterbeam.core.tasks import QUEUES
from shutterbeam.worker import app as celery_app

MAX_TASK_COUNT = 10_000


class TaskRunner:
    """Takes tasks from the real Redis queues and runs them in the test's process."""

    def __init__(self, connection):
        self.channel = connection.default_channel
        self.pending_messages = []

    def receive_messages(self):
        for queue in QUEUES:
            while message := self.channel.basic_get(queue, no_ack=True):
                self.pending_messages.append(message)

    def take_due_message(self):
        self.receive_messages()
        for message in self.pending_messages:
            eta = message.headers["eta"]
            if eta is None or datetime.fromisoformat(eta) <= get_current_time():
                self.pending_messages.remove(message)
                return message
        return None

    def __call__(self, *scheduled_task_names):
        """Run the named scheduled tasks, then every task that is due. A task's error is raised."""
        for name in scheduled_task_names:
            celery_app.tasks[name].run()
        for _ in range(MAX_TASK_COUNT):
            message = self.take_due_message()
            if message is None:
                return
            arguments, _keyword_arguments, _options = message.decode()
            if task := celery_app.tasks.get(message.headers["task"]):
                task.run(*arguments)
        raise AssertionError(f"The queues were not empty after {MAX_TASK_COUNT} tasks")
