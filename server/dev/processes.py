"""Starts, awaits and stops child processes."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable
from contextlib import suppress
from pathlib import Path
from typing import IO

SERVER_DIRECTORY = Path(__file__).parents[1]
START_TIMEOUT_SECONDS = 180
STOP_TIMEOUT_SECONDS = 15


def find_free_ports(count: int) -> list[int]:
    listeners = [socket.create_server(("127.0.0.1", 0)) for _ in range(count)]
    ports = [listener.getsockname()[1] for listener in listeners]
    for listener in listeners:
        listener.close()
    return ports


def is_port_open(host: str, port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((host, port)) == 0


class ProcessSet:
    """Named child processes, each in its own process group with its descendants."""

    def __init__(self, output: IO[str]) -> None:
        self.output = output
        self.processes: dict[str, subprocess.Popen[bytes]] = {}

    def start(self, name: str, command: list[str], environment: dict[str, str]) -> None:
        self.processes[name] = subprocess.Popen(
            command,
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            stdin=subprocess.DEVNULL,
            stdout=self.output,
            stderr=self.output,
            process_group=0,
        )

    def run(self, command: list[str], environment: dict[str, str]) -> None:
        subprocess.run(
            command,
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            stdout=self.output,
            check=True,
        )

    def check_running(self) -> None:
        for name, process in self.processes.items():
            if process.poll() is not None:
                raise ChildProcessError(f"{name} exited with status {process.returncode}")

    def wait_until(self, is_ready: Callable[[], bool], description: str) -> None:
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while not is_ready():
            self.check_running()
            if time.monotonic() > deadline:
                raise TimeoutError(f"{description} was not ready in {START_TIMEOUT_SECONDS} s")
            time.sleep(0.05)

    def kill(self, name: str) -> None:
        process = self.processes.pop(name)
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()

    def stop(self, names: list[str]) -> None:
        """Ask the processes to exit, and kill what remains after STOP_TIMEOUT_SECONDS."""
        for name in names:
            self.processes[name].terminate()
        for name in names:
            with suppress(subprocess.TimeoutExpired):
                self.processes[name].wait(STOP_TIMEOUT_SECONDS)
            self.kill(name)
