"""Private server processes that tests and benchmarks start, kill and restart."""

import os
import signal
import socket
import subprocess
import time
from contextlib import suppress

START_TIMEOUT_SECONDS = 60


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def wait_until(condition, timeout=START_TIMEOUT_SECONDS):
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + timeout
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} stayed false for {timeout} s")
        time.sleep(0.05)
    return result


class Process:
    """A command in its own process group, with its output appended to `log_path`."""

    def __init__(self, command, log_path, is_ready, **popen_options):
        self.log_path = log_path
        self._command = [str(argument) for argument in command]
        self._is_ready = is_ready
        self._popen_options = popen_options
        self._popen = None

    def start(self):
        with self.log_path.open("a") as log_file:
            self._popen = subprocess.Popen(
                self._command, stdout=log_file, stderr=log_file, start_new_session=True, **self._popen_options
            )

    def wait_until_ready(self):
        wait_until(lambda: self._popen.poll() is not None or self._is_ready())
        assert self._popen.poll() is None, self.log_path.read_text()

    def restart(self):
        self.kill()
        self.start()
        self.wait_until_ready()

    def send_signal(self, signal_number):
        with suppress(ProcessLookupError):
            os.killpg(self._popen.pid, signal_number)

    def kill(self, signal_number=signal.SIGKILL):
        if self._popen and self._popen.returncode is None:
            self.send_signal(signal_number)
            self._popen.wait()
