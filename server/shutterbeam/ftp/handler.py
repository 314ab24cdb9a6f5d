"""The FTP protocol of one connection. Each runs on its own thread, so its methods may block."""

import logging
import threading
from typing import Any, ClassVar

from pyftpdlib.authorizers import AuthenticationFailed, DummyAuthorizer
from pyftpdlib.handlers import PassiveDTP, TLS_DTPHandler, TLS_FTPHandler

from shutterbeam.core.outages import OUTAGE_ERRORS
from shutterbeam.ftp.filesystem import ConnectionFilesystem
from shutterbeam.ftp.intake import report_refusal
from shutterbeam.ftp.logins import Login, authenticate_camera
from shutterbeam.ftp.models import RefusalReason
from shutterbeam.ftp.service import ROOT_DIRECTORY
from shutterbeam.ftp.transfers import Transfer

# pyftpdlib's letters for CWD, LIST, DELE, RNFR, MKD, STOR and MFMT. RETR would be "r".
PERMISSIONS = "eldfmwT"
# An interrupted file is sent again from its start, so nothing resumes or appends.
DISABLED_COMMANDS = {"APPE", "REST", "SITE CHMOD", "STOU"}
STATUS_CHECK_INTERVAL_SECONDS = 0.5

LIBRARY_COMPLETION_REPLY = "226 Transfer complete."
ACCEPTANCE_REPLY = "226 Photo received."
# After a 4xx or 5xx reply the camera keeps the file for a resend. After 226 it moves on.
REFUSAL_REPLIES = {
    RefusalReason.FILE_TOO_LARGE: "552 The file is larger than 100 MB.",
    RefusalReason.INCOMPLETE_FILE: "451 The file is incomplete or damaged. Send it again.",
    RefusalReason.NO_CREDITS: "552 Out of credits. Add credits in the app and send it again.",
    RefusalReason.SPOOL_FULL: "452 The server is out of space. Send it again later.",
    RefusalReason.TOO_MANY_PIXELS: "552 The photo has more than 150 megapixels.",
    RefusalReason.UNSUPPORTED_FORMAT: "226 Skipped. Only JPEG, HEIF and PNG are published.",
    RefusalReason.WAITING_FOR_CREDITS: "226 Photo received. It is published when you add credits.",
}

logger = logging.getLogger(__name__)


class CredentialAuthorizer(DummyAuthorizer):  # type: ignore[misc]
    def validate_authentication(
        self, username: str, password: str, handler: "CameraHandler"
    ) -> None:
        login = authenticate_camera(username, password, handler.remote_ip)
        if login is None:
            raise AuthenticationFailed("Wrong username or password, or too many tries.")
        handler.login = login

    def get_home_dir(self, username: str) -> str:
        return ROOT_DIRECTORY

    def get_perms(self, username: str) -> str:
        return PERMISSIONS

    def has_perm(self, username: str, perm: str, path: str | None = None) -> bool:
        return perm in PERMISSIONS

    def get_msg_login(self, username: str) -> str:
        return "Logged in."

    def get_msg_quit(self, username: str) -> str:
        return "Goodbye."


class PassiveListener(PassiveDTP):  # type: ignore[misc]
    # With SO_REUSEADDR two threads can bind one port, and the second listen() then fails.
    bind_lock = threading.Lock()

    def __init__(self, cmd_channel: "CameraHandler", extmode: bool = False) -> None:
        with self.bind_lock:
            super().__init__(cmd_channel, extmode)


class DataChannel(TLS_DTPHandler):  # type: ignore[misc]
    ac_in_buffer_size = 512 * 1024

    def enable_receiving(self, type: str, cmd: str) -> None:
        # ASCII is FTP's default type, and its line-ending conversion would corrupt a photo.
        super().enable_receiving("i", cmd)

    def handle_read_event(self) -> None:
        super().handle_read_event()
        if self.receive and self.file_obj.abort_reason:
            self.close()


class CameraHandler(TLS_FTPHandler):  # type: ignore[misc]
    abstracted_fs = ConnectionFilesystem
    authorizer = CredentialAuthorizer()
    banner = "Shutterbeam"
    dtp_handler = DataChannel
    # The default prefix has the client's address and the username.
    log_prefix = "FTP:"
    passive_dtp = PassiveListener
    proto_cmds: ClassVar[dict[str, Any]] = {
        name: definition
        for name, definition in TLS_FTPHandler.proto_cmds.items()
        if name not in DISABLED_COMMANDS
    }

    login: Login
    transfer: Transfer | None = None
    # Set by the server's thread.
    is_revoked = False

    def ftp_PASS(self, line: str) -> None:  # noqa: N802
        try:
            super().ftp_PASS(line)
        except OUTAGE_ERRORS:
            self.disconnect("421 Shutterbeam is unavailable. Try again in a moment.")

    def ftp_OPTS(self, line: str) -> None:  # noqa: N802
        if line.upper() == "UTF8 ON":
            self.respond("200 Names are always UTF-8.")
        else:
            super().ftp_OPTS(line)

    def ftp_STOR(self, file: str) -> None:  # noqa: N802
        if self.is_receiving():
            self.respond("503 Another transfer is in progress.")
            return
        self.close_transfer()
        transfer = Transfer(self.server.spool, self.login.event, file)
        if reason := transfer.start():
            self.refuse_transfer(transfer, reason)
            return
        self.transfer = transfer
        super().ftp_STOR(file)

    def respond(self, resp: str, **options: Any) -> None:
        # pyftpdlib confirms an upload before on_file_received has made it durable.
        if not (resp == LIBRARY_COMPLETION_REPLY and self.is_receiving()):
            super().respond(resp, **options)

    def on_login(self, username: str) -> None:
        if self not in self.server.connections:
            self.server.connections.add(self)
            self.schedule_status_check()

    def on_file_received(self, file: str) -> None:
        transfer = self.data_channel.file_obj
        try:
            reason = transfer.finish()
        except Exception:
            logger.exception("An upload to event %s failed", transfer.event.id)
            self.respond("451 Shutterbeam had trouble with the file. Send it again.")
            return
        finally:
            self.close_transfer()
        if reason is None or REFUSAL_REPLIES[reason].startswith("226"):
            self.fs.add_file(transfer)
        if reason:
            self.refuse_transfer(transfer, reason)
        else:
            self.respond(ACCEPTANCE_REPLY)

    def on_incomplete_file_received(self, file: str) -> None:
        transfer = self.data_channel.file_obj
        self.close_transfer()
        if transfer.abort_reason:
            self.refuse_transfer(transfer, transfer.abort_reason)
        else:
            report_refusal(transfer.event, transfer.file_name, RefusalReason.INCOMPLETE_FILE)

    def on_disconnect(self) -> None:
        self.close_transfer()
        self.server.connections.discard(self)

    def log_exception(self, instance: object) -> None:
        # The default message has the client's address and the username.
        logger.exception("Unhandled exception in %s", type(instance).__name__)

    def is_receiving(self) -> bool:
        return bool(self.data_channel and self.data_channel.receive)

    def schedule_status_check(self) -> None:
        self.ioloop.call_later(
            STATUS_CHECK_INTERVAL_SECONDS, self.check_status, _errback=self.handle_error
        )

    def check_status(self) -> None:
        if not self.connected:
            return
        if self.is_revoked:
            self.disconnect("421 The login was changed or deleted in the app.")
        elif self.server.stop_event.is_set() and self.transfer is None:
            self.disconnect("421 Shutterbeam is restarting. Connect again in a moment.")
        else:
            self.schedule_status_check()

    def disconnect(self, reply: str) -> None:
        self.respond(reply)
        self.close()

    def refuse_transfer(self, transfer: Transfer, reason: RefusalReason) -> None:
        report_refusal(transfer.event, transfer.file_name, reason)
        self.respond(REFUSAL_REPLIES[reason])

    def close_transfer(self) -> None:
        if self.transfer:
            self.transfer.close()
            self.transfer = None
