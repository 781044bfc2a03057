"""The production processes on loopback: gunicorn, a Celery worker and Redis."""

import os
import sys
from contextlib import contextmanager
from pathlib import Path

import httpx
from flask_migrate import upgrade
from redis import Redis, RedisError

from landside.account.registration import ensure_email_account
from landside.app import create_app
from landside.auth.sessions import start_session
from landside.extensions import db
from landside.services import build_services
from tests.support.config import SECRET_KEY, build_config
from tests.support.processes import Process, find_free_port

SERVER_DIRECTORY = Path(__file__).parents[2]


class Deployment:
    def __init__(self, database_url, directory, api_count=1, workers_per_api=1):
        redis_port, api_ports = find_free_port(), [find_free_port() for _ in range(api_count)]
        self.directory = directory
        self.redis_url = f"redis://127.0.0.1:{redis_port}"
        self.api_urls = [f"http://127.0.0.1:{port}" for port in api_ports]
        self.environment = {
            "PATH": os.environ["PATH"],
            **{name: value for name, value in os.environ.items() if name.startswith(("PG", "TESSDATA"))},
            "DATABASE_URL": database_url,
            "REDIS_URL": self.redis_url,
            "SECRET_KEY": SECRET_KEY,
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(find_free_port()),
            "MAIL_FROM": "sign-in@example.com",
        }
        redis_command = ["redis-server", "--bind", "127.0.0.1", "--port", redis_port, "--save", ""]
        self.redis = Process(redis_command, directory / "redis.log", self._is_redis_ready, cwd=directory)
        self.apis = [self._create_api(port, workers_per_api) for port in api_ports]
        self.worker = self.create_celery_process("worker", "--concurrency", 1, "--without-mingle")
        config = build_config(database_url)
        # Reaches the same database from this process, to migrate it and to sign in without mail.
        self.app = create_app(config, build_services(config))

    @contextmanager
    def run(self, *, with_worker=True):
        processes = [*self.apis, self.worker] if with_worker else self.apis
        try:
            with self.app.app_context():
                upgrade()
            self.redis.restart()
            for process in processes:
                process.start()
            for process in processes:
                process.wait_until_ready()
            yield self
        finally:
            for process in [*processes, self.redis]:
                process.kill()
            with self.app.app_context():
                db.engine.dispose()

    def create_token(self, email):
        with self.app.app_context():
            return start_session(ensure_email_account(email).id)

    def sign_in(self, email, api_index=0):
        """Return an HTTP client with a new session, and the attributes `token` and `email`."""
        token = self.create_token(email)
        headers = {"Authorization": f"Bearer {token}"}
        client = httpx.Client(base_url=self.api_urls[api_index], headers=headers, timeout=40, trust_env=False)
        client.token, client.email = token, email
        return client

    def create_celery_process(self, role, *options):
        command = [sys.executable, "-m", "celery", "--quiet", "--app", "landside.wsgi:celery", role, *options]
        return self._create_process(command, role, self.is_worker_ready)

    def _create_api(self, port, worker_count):
        command = [sys.executable, "-m", "gunicorn", "--bind", f"127.0.0.1:{port}", "--workers", worker_count]
        return self._create_process(command, f"api-{port}", lambda: _is_api_ready(port))

    def _create_process(self, command, name, is_ready):
        return Process(
            command, self.directory / f"{name}.log", is_ready, cwd=SERVER_DIRECTORY, env=self.environment
        )

    def _is_redis_ready(self):
        try:
            with Redis.from_url(self.redis_url) as redis:
                return redis.ping()
        except RedisError:
            return False

    def is_worker_ready(self):
        with Redis.from_url(self.redis_url) as redis:
            return any(client["cmd"] == "brpop" for client in redis.client_list())


def _is_api_ready(port):
    try:
        return httpx.get(f"http://127.0.0.1:{port}/health/ready", trust_env=False).is_success
    except httpx.TransportError:
        return False
