import unicodedata
from typing import Annotated, Literal
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from landside.schemas import ApiModel


def _normalize_email(email: str) -> str:
    typed_email = unicodedata.normalize("NFKC", email).strip().lower()
    address = validate_email(typed_email, check_deliverability=False, allow_smtputf8=False)
    return f"{address.local_part}@{address.ascii_domain}"


def _normalize_code(code: str) -> str:
    return "".join(unicodedata.normalize("NFKC", code).split())


Email = Annotated[
    str, Field(max_length=254, json_schema_extra={"format": "email"}), AfterValidator(_normalize_email)
]


class CodeRequest(ApiModel):
    email: Email
    locale: str = Field(default="en", max_length=35, description="BCP 47 tag for the language of the mail.")


class CodeSignInRequest(ApiModel):
    email: Email
    code: Annotated[str, Field(max_length=32), AfterValidator(_normalize_code)]


class ProviderSignInRequest(ApiModel):
    provider: Literal["google", "apple"]
    id_token: str = Field(min_length=1, max_length=8192)
    nonce: str = Field(
        min_length=16,
        max_length=256,
        description="The random string whose hex SHA-256 digest was sent to the provider as the nonce.",
    )


class SignInResponse(ApiModel):
    token: str
    account_id: UUID
    email: str


class RefreshResponse(ApiModel):
    token: str
