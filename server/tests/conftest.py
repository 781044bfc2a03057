"""Shared fixtures. Override `config` or `services` in a module to change what `app` is built from."""

from dataclasses import replace

import pytest
from flask_migrate import upgrade

from landside.app import create_app
from landside.extensions import Base, db
from landside.services import build_services
from tests.support.config import build_config
from tests.support.database import create_temporary_database


class RecordingMailer:
    def __init__(self):
        self.codes_by_email = {}

    def send_code(self, email, code, locale):
        self.codes_by_email[email] = code


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        config = build_config(url)
        with create_app(config, build_services(config)).app_context():
            upgrade()
            db.engine.dispose()
        yield url


@pytest.fixture
def config(database_url):
    return build_config(database_url)


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def services(config, mailer):
    return replace(build_services(config), mailer=mailer)


@pytest.fixture
def app(config, services):
    app = create_app(config, services)
    yield app
    with app.app_context():
        with db.engine.begin() as connection:
            for table in reversed(Base.metadata.sorted_tables):
                connection.execute(table.delete())
        db.engine.dispose()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def sign_in(app, mailer):
    """Return a function that signs `email` in and returns a client with `token` and `account_id`."""

    def create_signed_in_client(email="driver@example.com"):
        client = app.test_client()
        client.post("/auth/code/request", json={"email": email})
        session = client.post(
            "/auth/code/verify", json={"email": email, "code": mailer.codes_by_email[email]}
        ).json
        client.token, client.account_id = session["token"], session["accountId"]
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.token}"
        return client

    return create_signed_in_client


@pytest.fixture
def signed_in_client(sign_in):
    return sign_in()
