import pytest

from dev.processes import find_free_ports
from shutterbeam.core.mail import MAIL_ERRORS, get_mail_settings, send_mail


def send_message(subject="Subject"):
    send_mail("studio@example.com", subject, "Text", "<p>Text</p>")


def test_unreachable_server_raises_an_error_that_tasks_retry(stack, monkeypatch):
    monkeypatch.setattr(get_mail_settings(), "smtp_port", find_free_ports(1)[0])

    with pytest.raises(MAIL_ERRORS):
        send_message()


def test_starttls_never_falls_back_to_plain_text(stack, monkeypatch):
    monkeypatch.setattr(get_mail_settings(), "smtp_security", "starttls")

    with pytest.raises(MAIL_ERRORS, match="STARTTLS"):
        send_message()


def test_line_break_cannot_add_a_header(stack):
    with pytest.raises(ValueError, match="linefeed"):
        send_message("Subject\r\nBcc: other@example.com")
