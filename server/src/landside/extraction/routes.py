from collections import defaultdict
from datetime import UTC, datetime
from functools import cache
from typing import Annotated
from zoneinfo import ZoneInfo, available_timezones

from apiflask import APIBlueprint
from apiflask.fields import UploadFile
from flask import request
from pydantic import AfterValidator, Field
from pydantic.json_schema import SkipJsonSchema

from landside.auth.guard import auth, get_account_id
from landside.errors import ApiError
from landside.extraction import limits
from landside.extraction.errors import ERROR_RESPONSES, ErrorCode, ExtractionError
from landside.extraction.parser import InputKind, ParseContext
from landside.extraction.pipeline import check_text_length
from landside.extraction.schemas import ExtractResponse
from landside.extraction.tasks import run_extraction
from landside.rate_limits import limit_rate
from landside.schemas import ApiModel, Instant

blueprint = APIBlueprint("extraction", __name__)
_list_time_zones = cache(available_timezones)


def _validate_time_zone(name: str) -> str:
    if name not in _list_time_zones():
        raise ValueError("must be an IANA time zone, such as Asia/Taipei")
    return name


class ExtractRequest(ApiModel):
    """Exactly one of `text`, `image` and `audio`, with the circumstances of its capture."""

    text: str | SkipJsonSchema[None] = None
    image: UploadFile | SkipJsonSchema[None] = None
    audio: UploadFile | SkipJsonSchema[None] = None
    time_zone: Annotated[str, AfterValidator(_validate_time_zone)] = Field(examples=["Asia/Taipei"])
    locale: str = Field(
        default="en", pattern=r"^[A-Za-z]{2,3}([-_][A-Za-z0-9]{1,8}){0,12}$", examples=["zh-TW"]
    )
    captured_at: Instant = Field(
        default_factory=lambda: datetime.now(UTC), description="Relative dates resolve against it."
    )


def _describe_errors() -> dict[int, str]:
    codes_by_status = defaultdict(list, {429: ["rate_limited"], 422: ["validation_failed"]})
    for code, (status_code, _) in ERROR_RESPONSES.items():
        codes_by_status[status_code].append(code)
    return {status: ", ".join(f"`{code}`" for code in codes) for status, codes in codes_by_status.items()}


@blueprint.before_request
def allow_long_text_field() -> None:
    # Flask would refuse an overlong text field itself, without the `text_too_long` code.
    request.max_form_memory_size = request.max_content_length


@blueprint.post("/extract")
@blueprint.auth_required(auth)
@limit_rate(lambda: limits.RATE_LIMIT, get_account_id)
@blueprint.input(ExtractRequest, location="files")
@blueprint.output(ExtractResponse)
@blueprint.doc(operation_id="extractOrders", responses=_describe_errors())
def extract_orders(files_data: ExtractRequest) -> ExtractResponse:
    """Read the orders in a text, an image or a recording"""
    try:
        input_kind, content = _read_input(files_data)
        time_zone, locale = ZoneInfo(files_data.time_zone), files_data.locale.replace("_", "-")
        return run_extraction(content, ParseContext(time_zone, locale, files_data.captured_at, input_kind))
    except ExtractionError as error:
        status_code, message = ERROR_RESPONSES[error.code]
        raise ApiError(status_code, error.code, message) from None


def _read_input(form: ExtractRequest) -> tuple[InputKind, bytes]:
    match form.text, form.image, form.audio:
        case str(text), None, None:
            check_text_length(text)
            # PostgreSQL cannot store NUL, and the app saves parts of this text.
            return "text", text.replace("\0", " ").encode()
        case None, image, None if image is not None:
            return "image", _read_upload(image, limits.MAX_IMAGE_BYTES, "image_too_large")
        case None, None, audio if audio is not None:
            return "speech", _read_upload(audio, limits.MAX_AUDIO_BYTES, "audio_too_large")
    raise ExtractionError("input_required")


def _read_upload(upload: UploadFile, max_bytes: int, error_code: ErrorCode) -> bytes:
    content = upload.stream.read(max_bytes + 1)
    if len(content) > max_bytes:
        raise ExtractionError(error_code)
    return content
