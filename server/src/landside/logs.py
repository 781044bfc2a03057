"""One JSON object per log line, free of anything that a driver entered.

The gunicorn master imports this module before gevent patches the workers, so it imports no library.
"""

import json
import logging
import logging.config
import traceback
from datetime import UTC, datetime
from typing import Any

_EXTRA_FIELD_NAMES = ("method", "route", "status", "duration_ms", "account_id")


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, object] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": _format_message(record),
            **{name: getattr(record, name) for name in _EXTRA_FIELD_NAMES if hasattr(record, name)},
        }
        if record.exc_info and record.exc_info[1]:
            entry["exceptions"] = _describe_exception_chain(record.exc_info[1])
        return json.dumps(entry, default=str)


def _format_message(record: logging.LogRecord) -> str:
    if record.name.partition(".")[0] == "landside" or record.levelno < logging.WARNING or not record.args:
        return record.getMessage()
    # The arguments of a library's warning or error can quote a URL, a payload or an exception message.
    if isinstance(record.args, tuple):
        return str(record.msg) % tuple(map(_redact_argument, record.args))
    return str(record.msg) % {name: _redact_argument(value) for name, value in record.args.items()}


def _redact_argument(argument: object) -> object:
    return argument if isinstance(argument, int | float) else "[redacted]"


def _describe_exception_chain(error: BaseException) -> list[dict[str, object]]:
    """List the type and stack of `error` and its causes. Their messages can quote input and are left out."""
    chain: list[BaseException] = []
    cause: BaseException | None = error
    while cause is not None and cause not in chain:
        chain.append(cause)
        cause = cause.__cause__ or cause.__context__
    return [
        {
            "type": f"{type(item).__module__}.{type(item).__qualname__}",
            "stack": [
                f"{frame.filename}:{frame.lineno} {frame.name}"
                for frame in traceback.extract_tb(item.__traceback__)
            ],
        }
        for item in chain
    ]


# Libraries stay at WARNING: at INFO, httpx logs query strings and Celery logs task results.
LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": JsonFormatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {
        "landside": {"level": "INFO"},
        "alembic.runtime.migration": {"level": "INFO"},
        "gunicorn.error": {"level": "INFO", "propagate": True},
        # Socket.IO adds a plain-text handler to these unless they have a level.
        "socketio.server": {"level": "ERROR"},
        "engineio.server": {"level": "ERROR"},
    },
}


def configure_logging(**_signal_arguments: object) -> None:
    logging.config.dictConfig(LOGGING_CONFIG)
