"""An SMTP server that keeps its mail in memory. Read the mail at /mail."""

import asyncio
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path

from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import APIRouter, FastAPI
from fastapi.responses import HTMLResponse
from jinja2 import Template

from dev.processes import find_free_ports

INBOX_TEMPLATE = Template(
    """<!doctype html>
<meta charset="utf-8">
<meta name="color-scheme" content="dark">
<meta http-equiv="refresh" content="3">
<title>Development mail</title>
<body style="font: 16px/2 system-ui; margin: 2rem">
<h1>Development mail</h1>
{% for message in messages|reverse %}
<div><a href="mail/messages/{{ message.index }}">{{ message.subject }}</a> {{ message.to }}</div>
{% else %}
<p>No mail yet.</p>
{% endfor %}""",
    autoescape=True,
)


@dataclass(frozen=True)
class Message:
    index: int
    to: str
    subject: str
    text: str
    html: str


messages: list[Message] = []


def read_body(message: EmailMessage, subtype: str) -> str:
    body = message.get_body(preferencelist=(subtype,))
    return str(body.get_content()) if body else ""


class InboxHandler:
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        mail = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text, html = read_body(mail, "plain"), read_body(mail, "html")
        messages.append(Message(len(messages), envelope.rcpt_tos[0], mail["Subject"], text, html))
        return "250 OK"


@asynccontextmanager
async def serve_smtp(_app: FastAPI) -> AsyncIterator[None]:
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(InboxHandler(), hostname="localhost", enable_SMTPUTF8=True),
        os.environ["SMTP_HOST"],
        int(os.environ["SMTP_PORT"]),
    )
    yield
    server.close()


router = APIRouter(lifespan=serve_smtp)


@router.get("", response_class=HTMLResponse)
def show_inbox() -> str:
    return INBOX_TEMPLATE.render(messages=messages)


@router.get("/messages")
def list_messages(to: str) -> list[Message]:
    return [message for message in messages if message.to == to]


@router.get("/messages/{index}", response_class=HTMLResponse)
def show_message(index: int) -> str:
    return messages[index].html


def create_environment(base_url: str, data_directory: Path) -> dict[str, str]:
    return {
        "MAIL_FROM": "Shutterbeam <hello@example.com>",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(find_free_ports(1)[0]),
        "SMTP_SECURITY": "none",
    }
