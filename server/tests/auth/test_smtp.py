"""Sign-in mail through a real local SMTP server."""

import re
import ssl
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from landside.services import build_services
from tests.support.config import build_config
from tests.support.processes import find_free_port

pytestmark = pytest.mark.filterwarnings("ignore::DeprecationWarning", "ignore:Requiring AUTH")

EMAIL = "driver@example.com"
LOGIN = (b"landside", b"smtp-password")


class Inbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def check_login(server, session, envelope, mechanism, auth_data):
    return AuthResult(success=tuple(auth_data) == LOGIN, handled=False)


@pytest.fixture
def smtp_security():
    return "starttls"


@pytest.fixture
def config(database_url, smtp_security):
    return build_config(
        database_url,
        smtp_host="127.0.0.1",
        smtp_port=find_free_port(),
        smtp_security=smtp_security,
        smtp_username=LOGIN[0].decode(),
        smtp_password=LOGIN[1].decode(),
    )


@pytest.fixture
def services(config):
    return build_services(config)


@pytest.fixture
def authority(monkeypatch, tmp_path):
    """A certificate authority that this process trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))
    return authority


@pytest.fixture
def start_server(config, request):
    def start(**tls_options):
        inbox = Inbox()
        options = {
            "authenticator": check_login,
            "auth_required": True,
            "auth_require_tls": False,
            **tls_options,
        }
        controller = Controller(inbox, hostname="127.0.0.1", port=config.smtp_port, **options)
        controller.start()
        request.addfinalizer(controller.stop)
        return inbox

    return start


def create_tls_context(authority, host="127.0.0.1"):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    authority.issue_cert(host).configure_cert(context)
    return context


def request_code(client, **body):
    return client.post("/auth/code/request", json={"email": EMAIL, **body})


@pytest.mark.parametrize(("smtp_security", "option"), [("starttls", "tls_context"), ("tls", "ssl_context")])
def test_mailed_code_signs_in(client, start_server, authority, option):
    inbox = start_server(**{option: create_tls_context(authority)})

    request_code(client)

    [message] = inbox.messages
    [code] = re.findall(r"[0-9]{6}", message.get_content())
    assert message["To"] == EMAIL
    assert client.post("/auth/code/verify", json={"email": EMAIL, "code": code}).status_code == 200


def test_mail_is_in_the_language_of_the_phone(client, start_server, authority):
    inbox = start_server(tls_context=create_tls_context(authority))

    request_code(client, locale="zh-TW")

    assert "登入驗證碼" in inbox.messages[0]["Subject"]


def test_nothing_is_sent_to_a_server_without_tls(client, start_server):
    inbox = start_server()

    assert request_code(client).status_code == 503
    assert inbox.messages == []


def test_nothing_is_sent_to_a_server_with_an_untrusted_certificate(client, start_server):
    inbox = start_server(tls_context=create_tls_context(trustme.CA()))

    assert request_code(client).status_code == 503
    assert inbox.messages == []


def test_nothing_is_sent_to_a_server_with_a_certificate_for_another_host(client, start_server, authority):
    inbox = start_server(tls_context=create_tls_context(authority, "mail.example.com"))

    assert request_code(client).status_code == 503
    assert inbox.messages == []


def test_unreachable_server_is_reported(client):
    response = request_code(client)

    assert (response.status_code, response.json["code"]) == (503, "mail_unavailable")
