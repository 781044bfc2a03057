"""The API's one error shape, `{code, message, fields?}`."""

import logging
from http import HTTPStatus
from typing import Any

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from flask.json.provider import DefaultJSONProvider
from sqlalchemy import exc

logger = logging.getLogger(__name__)

ERROR_SCHEMA = {
    "type": "object",
    "required": ["code", "message"],
    "properties": {
        "code": {"type": "string", "description": "Stable identifier that clients branch on."},
        "message": {"type": "string", "description": "Explanation for developers, in English."},
        "fields": {
            "type": "object",
            "additionalProperties": {"type": "string"},
            "description": "The problem with each invalid request field.",
        },
    },
}

_CODES_BY_STATUS = {
    400: "bad_request",
    401: "unauthorized",
    404: "not_found",
    405: "method_not_allowed",
    413: "payload_too_large",
    422: "validation_failed",
    500: "internal_error",
}


class ApiError(HTTPError):
    """Raise in a request to answer `status_code` with the error shape."""

    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        fields: dict[str, str] | None = None,
        headers: dict[str, str] | None = None,
    ):
        super().__init__(status_code, message, headers=headers)
        self.code = code
        self.fields = fields


def _convert_framework_error(error: HTTPError) -> ApiError:
    # APIFlask reports validation errors as {location: {field: [message, ...]}}.
    fields = {name: messages[0] for errors in error.detail.values() for name, messages in errors.items()}
    code = _CODES_BY_STATUS.get(error.status_code, "request_failed")
    return ApiError(error.status_code, code, str(error.message), fields)


def _render_error(error: HTTPError) -> Response:
    api_error = error if isinstance(error, ApiError) else _convert_framework_error(error)
    body: dict[str, object] = {"code": api_error.code, "message": api_error.message}
    if api_error.fields:
        body["fields"] = api_error.fields
    response = jsonify(body)
    response.status_code = error.status_code
    response.headers.update(error.headers)
    response.content_type = "application/json"
    return response


def _render_database_outage(error: Exception) -> Response:
    logger.error("Database unavailable", exc_info=error)
    return _render_error(
        ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable", "The database is unavailable.")
    )


class _JsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError:
            # Flask answers 400 for a ValueError only.
            raise ValueError("JSON is nested too deeply") from None


def register_error_handlers(app: APIFlask) -> None:
    app.json = _JsonProvider(app)
    app.error_processor(_render_error)
    app.register_error_handler(exc.OperationalError, _render_database_outage)
    app.register_error_handler(exc.TimeoutError, _render_database_outage)
