"""One log line per request."""

import logging
import time

from flask import Flask, Response, g, request

from landside.auth.guard import auth

logger = logging.getLogger(__name__)


def init_request_log(app: Flask) -> None:
    app.before_request(_record_start_time)
    app.after_request(_log_request)


def _record_start_time() -> None:
    g.start_time = time.perf_counter()


def _log_request(response: Response) -> Response:
    # The route is the matched rule, because the URL can hold an address that the driver searched for.
    principal = auth.current_user
    fields = {
        "method": request.method,
        "route": request.url_rule and request.url_rule.rule,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.start_time) * 1000, 1),
        "account_id": principal and principal.account_id,
    }
    logger.info("Request", extra=fields)
    return response
