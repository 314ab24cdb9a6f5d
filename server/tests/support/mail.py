import re

import httpx


class Inbox:
    """Reads the mail that reached the SMTP stand-in, after running the queued tasks."""

    def __init__(self, stand_ins_url, run_tasks):
        self.url = f"{stand_ins_url}/mail/messages"
        self.run_tasks = run_tasks

    def list_messages(self, email):
        self.run_tasks()
        return httpx.get(self.url, params={"to": email}).raise_for_status().json()

    def list_subjects(self, email):
        return [message["subject"] for message in self.list_messages(email)]

    def read_link(self, email):
        """Return the link in the newest message to `email`."""
        return re.search(r"https?://\S+", self.list_messages(email)[-1]["text"])[0]
