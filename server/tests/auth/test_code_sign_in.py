from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from landside.auth.models import SignInCode
from landside.extensions import db
from tests.support.config import build_config

EMAIL = "driver@example.com"
WRONG_CODE = "wrong"


@pytest.fixture
def config(database_url):
    return build_config(database_url, sign_in_limit_per_ip="100/minute")


@pytest.fixture
def request_code(client, mailer):
    def request(email=EMAIL):
        assert client.post("/auth/code/request", json={"email": email}).status_code == 204
        return mailer.codes_by_email[EMAIL]

    return request


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/code/verify", json={"email": email, "code": code})


def expire(app, column_name):
    with app.app_context():
        db.session.execute(update(SignInCode).values({column_name: func.now() - timedelta(seconds=1)}))
        db.session.commit()


def test_code_has_six_digits(request_code):
    code = request_code()

    assert len(code) == 6
    assert code.isdigit()


def test_code_signs_in(client, request_code):
    response = verify_code(client, request_code())

    assert response.json.keys() == {"token", "accountId", "email"}
    assert response.json["email"] == EMAIL


def test_second_sign_in_reaches_the_same_account(sign_in):
    assert sign_in().account_id == sign_in().account_id


def test_case_width_and_spacing_are_ignored(client, request_code):
    code = request_code(" Ｄriver＠Example.COM ")
    full_width_code = " ".join(chr(ord("０") + int(digit)) for digit in code)

    assert verify_code(client, full_width_code).status_code == 200


@pytest.mark.parametrize(
    "email", ["", "driver", "a@b", "a@example.com\nBcc: b@example.com", "\x00@example.com"]
)
def test_invalid_address_names_the_field(client, email):
    response = client.post("/auth/code/request", json={"email": email})

    assert (response.status_code, list(response.json["fields"])) == (422, ["email"])


def test_wrong_code_is_invalid(client, request_code):
    request_code()

    response = verify_code(client, WRONG_CODE)

    assert (response.status_code, response.json["code"]) == (401, "code_invalid")


def test_code_of_another_address_is_invalid(client, request_code):
    assert verify_code(client, request_code(), "other@example.com").json["code"] == "code_invalid"


def test_expired_code_is_invalid(app, client, request_code):
    code = request_code()
    expire(app, "expires_at")

    assert verify_code(client, code).json["code"] == "code_invalid"


def test_code_works_once(client, request_code):
    code = request_code()
    verify_code(client, code)

    assert verify_code(client, code).status_code == 401


def test_resent_code_signs_in(client, request_code):
    request_code()

    assert verify_code(client, request_code()).status_code == 200


def test_code_is_not_stored_in_plain_text(app, request_code):
    code = request_code()

    with app.app_context():
        assert code.encode() not in db.session.scalar(select(SignInCode.code_digest))


def test_five_failures_block_a_resent_code(client, request_code):
    request_code()
    for _ in range(5):
        verify_code(client, WRONG_CODE)

    response = verify_code(client, request_code())

    assert (response.status_code, response.json["code"]) == (429, "too_many_attempts")


def test_block_ends_with_the_attempt_window(app, client, request_code):
    code = request_code()
    for _ in range(6):
        verify_code(client, WRONG_CODE)
    expire(app, "attempts_reset_at")

    assert verify_code(client, code).status_code == 200


def test_only_five_parallel_guesses_are_checked(app, request_code):
    request_code()

    with ThreadPoolExecutor(8) as executor:
        statuses = list(
            executor.map(lambda _: verify_code(app.test_client(), WRONG_CODE).status_code, range(40))
        )

    assert (statuses.count(401), statuses.count(429)) == (5, 35)
