import subprocess
import sys

import pytest

from landside.config import ConfigError, load_config
from tests.support.deployment import SERVER_DIRECTORY
from tests.support.processes import find_free_port

ENVIRONMENT = {
    "DATABASE_URL": "postgres://landside:database-password@database/landside",
    "REDIS_URL": "redis://redis",
    "SECRET_KEY": "7f3a9c1e5b8d2046a1c3e5f7092b4d6e",
    "SMTP_HOST": "smtp.example.com",
    "MAIL_FROM": "sign-in@example.com",
}


@pytest.fixture(autouse=True)
def _environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_database_url_selects_psycopg():
    assert load_config().database_url == "postgresql+psycopg://landside:database-password@database/landside"


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_empty_required_variable_stops_the_start(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(ConfigError, match=f"{name}: Field required"):
        load_config()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "short-secret"),
        ("SECRET_KEY", "changeme" * 8),
        ("DATABASE_URL", "sqlite:///landside.db"),
        ("DATABASE_URL", "not a url"),
        ("REDIS_URL", "memory://"),
        ("SMTP_SECURITY", "plain"),
        ("SMTP_PASSWORD", "password-without-username"),
        ("SIGN_IN_LIMIT_PER_IP", "often"),
        ("VALHALLA_URL", "valhalla:8002"),
    ],
)
def test_weak_or_invalid_variable_stops_the_start(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ConfigError, match=name):
        load_config()


def test_error_does_not_print_the_secret(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "short-secret")

    with pytest.raises(ConfigError) as error:
        load_config()

    assert "short-secret" not in str(error.value)


def test_gunicorn_exits_on_a_weak_secret(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "short-secret")
    command = [sys.executable, "-m", "gunicorn", "--workers", "1", "--bind", f"127.0.0.1:{find_free_port()}"]

    result = subprocess.run(
        command, cwd=SERVER_DIRECTORY, capture_output=True, text=True, timeout=60, check=False
    )

    assert result.returncode != 0
    assert "SECRET_KEY" in result.stderr
