"""A private PostgreSQL cluster."""

import os
import shutil
import signal
import subprocess
import tempfile
from contextlib import contextmanager
from pathlib import Path

import psycopg

from tests.support.processes import Process, find_free_port

# PostgreSQL refuses to run as root.
_USER = "nobody" if os.geteuid() == 0 else None


def find_postgres_program(name):
    # Debian keeps the server's programs off the PATH.
    candidates = [
        shutil.which(name),
        *sorted(Path("/usr/lib/postgresql").glob(f"*/bin/{name}"), reverse=True),
    ]
    return next(path for path in candidates if path)


@contextmanager
def run_private_postgres():
    """Yield the server's process and its URL."""
    port = find_free_port()
    url = f"postgresql://landside@127.0.0.1:{port}/postgres"
    with tempfile.TemporaryDirectory() as name:
        directory, data_directory = Path(name), Path(name) / "data"
        if _USER:
            shutil.chown(directory, _USER)
        initdb_options = [
            "--username=landside",
            "--auth=trust",
            "--encoding=UTF8",
            "--no-locale",
            "--no-sync",
        ]
        subprocess.run(
            [find_postgres_program("initdb"), *initdb_options, data_directory],
            check=True,
            capture_output=True,
            user=_USER,
            cwd=directory,
        )
        command = [
            find_postgres_program("postgres"),
            "-D",
            data_directory,
            "-h",
            "127.0.0.1",
            "-p",
            port,
            "-k",
            "",
        ]
        process = Process(
            command, directory / "postgres.log", lambda: _is_ready(url), user=_USER, cwd=directory
        )
        try:
            process.restart()
            yield process, url
        finally:
            crash_postgres(process)


def crash_postgres(process):
    # Immediate shutdown: every backend dies without a checkpoint, and the next start replays the log.
    process.kill(signal.SIGQUIT)


def _is_ready(url):
    try:
        psycopg.connect(url).close()
    except psycopg.OperationalError:
        return False
    return True
