import json
import logging

import pytest

from landside.logs import JsonFormatter


def format_error(logger_name, message, *arguments, exc_info=None):
    record = logging.LogRecord(logger_name, logging.ERROR, "", 0, message, arguments, exc_info)
    return json.loads(JsonFormatter().format(record))


@pytest.mark.parametrize(
    ("message", "arguments"),
    [
        ("Task %d failed: %s", (7, ValueError("Ms Hsu"))),
        ("Task %(id)d failed: %(error)s", ({"id": 7, "error": "Ms Hsu"},)),
    ],
)
def test_library_error_keeps_only_its_numbers(message, arguments):
    assert format_error("celery.app.trace", message, *arguments)["message"] == "Task 7 failed: [redacted]"


def test_own_message_keeps_its_arguments():
    assert format_error("landside.auth", "Provider %s failed", "apple")["message"] == "Provider apple failed"


def test_exception_chain_has_types_and_no_messages():
    error = RuntimeError("Ms Hsu")
    error.__cause__ = KeyError("Ms Hsu")

    entry = format_error("landside", "Failed", exc_info=(RuntimeError, error, None))

    assert [item["type"] for item in entry["exceptions"]] == ["builtins.RuntimeError", "builtins.KeyError"]
    assert "Hsu" not in json.dumps(entry)
