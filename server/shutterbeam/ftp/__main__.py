"""Entry point of the FTP process: `python -m shutterbeam.ftp`."""

import signal

import shutterbeam.models  # noqa: F401
from shutterbeam.ftp.server import FtpServer
from shutterbeam.ftp.settings import FtpServerSettings
from shutterbeam.startup import prepare_process


def main() -> None:
    prepare_process()
    server = FtpServer(FtpServerSettings())
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda _signal, _frame: server.stop_event.set())
    server.serve_until_stopped()


if __name__ == "__main__":
    main()
