"""The API for development: `poetry -C server run python ../dev/server/main.py`.

Reads PORT, DATABASE_URL, REDIS_URL and DEMO_NOW (an ISO 8601 instant that the demo trips are laid out
around, instead of the current time), besides the optional variables in docs/configuration.md.
"""

import logging
import os
from dataclasses import replace
from datetime import UTC, datetime

from flask_cors import CORS
from flask_migrate import upgrade
from werkzeug.serving import make_server

from demo.seed import DEMO_LANGUAGES_BY_EMAIL, seed_demo_accounts
from landside.app import create_app
from landside.config import Config
from landside.extraction.parser import preload_parser
from landside.services import build_services
from prerequisites import ensure_database, require_tesseract
from stand_ins import TEST_CODE, ConsoleMailer, generate_dev_code

# All interfaces, so that a phone on the same network can connect.
HOST = "0.0.0.0"
HIGH_RATE_LIMIT = "100000/minute"


def build_dev_config() -> Config:
    return Config(
        database_url=os.environ.get("DATABASE_URL") or "postgresql:///landside_dev",
        redis_url=os.environ.get("REDIS_URL") or None,
        secret_key="development-only-secret-key-0123456789",
        trusted_proxy_count=0,
        # Inline OCR and speech recognition would block a gevent loop.
        socket_async_mode="threading",
        smtp_host="localhost",
        mail_from="sign-in@example.com",
        code_request_limit_per_email=HIGH_RATE_LIMIT,
        sign_in_limit_per_ip=HIGH_RATE_LIMIT,
        sync_limit_per_session=HIGH_RATE_LIMIT,
    )


def get_demo_time() -> datetime:
    demo_now = os.environ.get("DEMO_NOW")
    return datetime.fromisoformat(demo_now) if demo_now else datetime.now(UTC)


def main() -> None:
    logging.basicConfig(level=logging.WARNING)
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    config = build_dev_config()
    require_tesseract()
    ensure_database(config.database_url)

    services = replace(build_services(config), mailer=ConsoleMailer(), generate_code=generate_dev_code)
    app = create_app(config, services)
    CORS(app, max_age=3600)  # For the browser preview.
    with app.app_context():
        upgrade()
        seed_demo_accounts(get_demo_time())

    preload_parser()
    server = make_server(HOST, int(os.environ.get("PORT") or 8000), app, threaded=True)
    print(f"API listening on http://localhost:{server.port}")
    if config.redis_url:
        print("REDIS_URL is set, so extraction needs a Celery worker (see docs/deployment.md)")
    print(f"Sign in as {' or '.join(DEMO_LANGUAGES_BY_EMAIL)} with the code {TEST_CODE}", flush=True)
    server.serve_forever()


if __name__ == "__main__":
    main()
