"""Runs an extraction on a Celery worker.

The input and the outcome travel through expiring keys of the result backend, not as the task's argument
and return value. Celery logs both of those, and a queued message stays in Redis while no worker runs.
"""

import logging
import time
import traceback
from datetime import datetime
from typing import cast
from uuid import uuid4
from zoneinfo import ZoneInfo

from celery import current_app, shared_task
from celery.backends.base import KeyValueStoreBackend
from celery.exceptions import OperationalError, SoftTimeLimitExceeded
from pydantic import BaseModel
from redis import RedisError

from landside.extraction import limits
from landside.extraction.errors import ErrorCode, ExtractionError
from landside.extraction.parser import InputKind, ParseContext
from landside.extraction.pipeline import Extractor
from landside.extraction.schemas import ExtractResponse
from landside.services import get_services

_POLL_INTERVAL_SECONDS = 0.02

logger = logging.getLogger(__name__)


class _Outcome(BaseModel):
    result: ExtractResponse | ErrorCode


def run_extraction(content: bytes, context: ParseContext) -> ExtractResponse:
    """Queue the extraction and wait for it. Raises `ExtractionError`."""
    deadline = time.monotonic() + limits.RESULT_TIMEOUT_SECONDS
    job_id = str(uuid4())
    try:
        _get_backend().set(_format_input_key(job_id), content)
        extract.apply_async(
            (
                job_id,
                context.input_kind,
                context.time_zone.key,
                context.locale,
                context.captured_at.isoformat(),
            ),
            expires=limits.RESULT_TIMEOUT_SECONDS,
        )
        result = _wait_for_result(job_id, deadline)
    except (OperationalError, RedisError) as error:
        logger.error("Extraction queue unavailable: %s", type(error).__name__)
        raise ExtractionError("extraction_unavailable") from None
    if isinstance(result, str):
        raise ExtractionError(result)
    return result


def _wait_for_result(job_id: str, deadline: float) -> ExtractResponse | ErrorCode:
    while (outcome := _pop_value(_format_outcome_key(job_id))) is None:
        if time.monotonic() > deadline:
            _get_backend().delete(_format_input_key(job_id))
            return "extraction_timeout"
        time.sleep(_POLL_INTERVAL_SECONDS)
    return _Outcome.model_validate_json(outcome).result


@shared_task(
    name="extraction.extract",
    ignore_result=True,
    soft_time_limit=limits.TASK_SOFT_TIMEOUT_SECONDS,
    time_limit=limits.TASK_HARD_TIMEOUT_SECONDS,
)
def extract(job_id: str, input_kind: InputKind, time_zone: str, locale: str, captured_at: str) -> None:
    content = _pop_value(_format_input_key(job_id))
    if content is not None:
        context = ParseContext(ZoneInfo(time_zone), locale, datetime.fromisoformat(captured_at), input_kind)
        outcome = _Outcome(result=_compute_result(content, context))
        _get_backend().set(_format_outcome_key(job_id), outcome.model_dump_json().encode())


def _compute_result(content: bytes, context: ParseContext) -> ExtractResponse | ErrorCode:
    services = get_services()
    extractor = Extractor(services.text_recognizer, services.transcriber, services.language_model)
    try:
        return extractor.extract_orders(content, context)
    except ExtractionError as error:
        return error.code
    except SoftTimeLimitExceeded:
        return "extraction_timeout"
    except Exception as error:
        # An exception's message can quote the input, so only its type and stack are logged.
        stack = "".join(traceback.format_tb(error.__traceback__))
        logger.error("Extraction failed with %s\n%s", type(error).__name__, stack)
        return "extraction_failed"


def _get_backend() -> KeyValueStoreBackend:
    return cast(KeyValueStoreBackend, current_app.backend)


def _pop_value(key: str) -> bytes | None:
    value: bytes | None = _get_backend().get(key)
    if value is not None:
        _get_backend().delete(key)
    return value


def _format_input_key(job_id: str) -> str:
    return f"extraction:{job_id}:input"


def _format_outcome_key(job_id: str) -> str:
    return f"extraction:{job_id}:outcome"
