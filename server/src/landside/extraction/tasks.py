"""Runs an extraction on a Celery worker.

The input and the outcome travel through expiring keys of the result backend, not as the task's argument
and return value. Celery logs both of those, and a queued message stays in Redis while no worker runs.
"""

import logging
import time
import traceback
from typing import cast
from uuid import UUID, uuid4

from celery import current_app, shared_task
from celery.backends.base import KeyValueStoreBackend
from celery.exceptions import OperationalError, SoftTimeLimitExceeded
from pydantic import BaseModel, Field
from redis import RedisError

from landside.extraction import limits
from landside.extraction.errors import ErrorCode, ExtractionError
from landside.extraction.parser import ParseContext
from landside.extraction.pipeline import Extractor
from landside.extraction.schemas import ExtractResponse
from landside.services import get_services

_POLL_INTERVAL_SECONDS = 0.02

logger = logging.getLogger(__name__)


class _Job(BaseModel):
    """The task's argument. It holds none of the input."""

    context: ParseContext
    id: UUID = Field(default_factory=uuid4)
    queued_at: float = Field(default_factory=time.time)

    @property
    def input_key(self) -> str:
        return f"extraction:{self.id}:input"

    @property
    def outcome_key(self) -> str:
        return f"extraction:{self.id}:outcome"


class _Outcome(BaseModel):
    result: ExtractResponse | ErrorCode


def run_extraction(content: bytes, context: ParseContext) -> ExtractResponse:
    """Queue the extraction and wait for it. Raises `ExtractionError`."""
    deadline = time.monotonic() + limits.RESULT_TIMEOUT_SECONDS
    job = _Job(context=context)
    try:
        _get_backend().set(job.input_key, content)
        run_job.apply_async((job.model_dump_json(),), expires=limits.RESULT_TIMEOUT_SECONDS)
        result = _wait_for_result(job, deadline)
    except (OperationalError, RedisError) as error:
        logger.error("Extraction queue unavailable: %s", type(error).__name__)
        raise ExtractionError("extraction_unavailable") from None
    if isinstance(result, str):
        raise ExtractionError(result)
    return result


def _wait_for_result(job: _Job, deadline: float) -> ExtractResponse | ErrorCode:
    while (outcome := _pop_value(job.outcome_key)) is None:
        if time.monotonic() > deadline:
            _get_backend().delete(job.input_key)
            return "extraction_timeout"
        time.sleep(_POLL_INTERVAL_SECONDS)
    return _Outcome.model_validate_json(outcome).result


@shared_task(
    name="extraction.extract",
    ignore_result=True,
    soft_time_limit=limits.TASK_SOFT_TIMEOUT_SECONDS,
    time_limit=limits.TASK_HARD_TIMEOUT_SECONDS,
)
def run_job(job_json: str) -> None:
    job = _Job.model_validate_json(job_json)
    content = _pop_value(job.input_key)
    if content is not None:
        outcome = _Outcome(result=_compute_result(content, job))
        _get_backend().set(job.outcome_key, outcome.model_dump_json().encode())


def _compute_result(content: bytes, job: _Job) -> ExtractResponse | ErrorCode:
    services = get_services()
    extractor = Extractor(services.text_recognizer, services.transcriber, services.language_model)
    try:
        return extractor.extract_orders(content, job.context, queued_seconds=time.time() - job.queued_at)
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
