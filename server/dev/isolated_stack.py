"""Runs a temporary server for the JavaScript tests, screenshots and benchmarks.

Prints one JSON line when the server is ready, and stops when standard input closes.
"""

import json
import signal
import sys

from dev.stack import use_temporary_stack


def main() -> None:
    signal.signal(signal.SIGTERM, lambda _signal, _frame: sys.exit())
    with use_temporary_stack() as stack:
        stack.start_server()
        description = {
            "apiUrl": stack.api_url,
            "standInsUrl": stack.stand_ins_url,
            "environment": stack.environment,
        }
        print(json.dumps(description), flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    main()
