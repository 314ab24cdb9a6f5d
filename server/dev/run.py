"""Runs the development server on fixed ports, with its data kept between runs.

Stops on SIGINT or SIGTERM. With --ready-fd, writes the API URL there once it is ready.
"""

import os
import signal
import sys
import time
from contextlib import suppress
from dataclasses import astuple
from typing import Annotated

import typer
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev.database import get_development_database_url, prepare_database
from dev.processes import SERVER_DIRECTORY, is_port_open
from dev.seed import DEMO_EMAIL, DEMO_PASSWORD
from dev.stack import LOOPBACK, Ports, Stack

DATA_DIRECTORY = SERVER_DIRECTORY / ".data"


def check_prerequisites(stack: Stack) -> None:
    for port in astuple(stack.ports):
        if is_port_open(stack.host, port) or is_port_open(LOOPBACK, port):
            sys.exit(f"Port {port} is in use. Stop the program that listens on it, and retry.")
    try:
        prepare_database(stack.database_url)
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(stack.database_url)} ({reason}). Start it, "
            "or set DATABASE_URL to a role that can create databases."
        )


def print_addresses(stack: Stack) -> None:
    print(
        f"\nAPI          {stack.api_url}",
        f"FTP          {stack.host}:{stack.ports.ftp}",
        f"Mail         {stack.stand_ins_url}/mail",
        f"LINE         {stack.stand_ins_url}/line",
        f"Test login   {DEMO_EMAIL} / {DEMO_PASSWORD}",
        "Promo codes  DEV10, DEV1000, EXPIRED",
        sep="\n",
        flush=True,
    )


def main(ready_fd: Annotated[int | None, typer.Option()] = None) -> None:
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    signal.signal(signal.SIGHUP, signal.default_int_handler)
    DATA_DIRECTORY.mkdir(exist_ok=True)
    host = os.environ.get("DEV_HOST", LOOPBACK)
    stack = Stack(get_development_database_url(), DATA_DIRECTORY, host, Ports(), sys.stderr)
    check_prerequisites(stack)
    try:
        with suppress(KeyboardInterrupt):
            stack.start_services()
            stack.start_server()
            print_addresses(stack)
            if ready_fd is not None:
                os.write(ready_fd, stack.api_url.encode())
            while True:
                stack.processes.check_running()
                time.sleep(1)
    except ChildProcessError as error:
        sys.exit(str(error))
    finally:
        # A second signal must not interrupt the shutdown and leave processes behind.
        signal.signal(signal.SIGINT, signal.SIG_IGN)
        signal.signal(signal.SIGTERM, signal.SIG_IGN)
        stack.stop()


if __name__ == "__main__":
    typer.run(main)
