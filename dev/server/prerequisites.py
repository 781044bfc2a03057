"""Start-up checks. Each exits with one line that says what is missing."""

import shutil
import subprocess

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def require_tesseract() -> None:
    debian_packages = "tesseract-ocr tesseract-ocr-script-hant tesseract-ocr-script-hans"
    install_hint = f"(Debian: {debian_packages}; Homebrew: tesseract tesseract-lang)"
    if shutil.which("tesseract") is None:
        raise SystemExit(f"Tesseract is not installed {install_hint}.")
    languages = subprocess.run(["tesseract", "--list-langs"], capture_output=True, text=True, check=False)
    for model in ("HanT", "HanS"):
        if model not in languages.stdout:
            raise SystemExit(f"Tesseract lacks the {model} script model {install_hint}.")


def ensure_database(database_url: str) -> None:
    """Create the database that `database_url` names, unless it exists."""
    url = make_url(database_url).set(drivername="postgresql")
    if not url.database:
        raise SystemExit("DATABASE_URL names no database. Example: postgresql:///landside_dev")
    maintenance_url = url.set(database="postgres").render_as_string(hide_password=False)
    try:
        with psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5) as connection:
            if not connection.execute(
                "SELECT 1 FROM pg_database WHERE datname = %s", [url.database]
            ).fetchone():
                statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
                connection.execute(statement.format(sql.Identifier(url.database)))
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot use PostgreSQL at {url}. Start it or set DATABASE_URL. ({reason})"
        ) from None
