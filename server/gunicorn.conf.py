"""Read by `gunicorn` when it is started in this directory."""

import os

from gunicorn.glogging import Logger

from landside.logs import LOGGING_CONFIG


class ErrorOnlyLogger(Logger):
    def access(self, *_arguments: object) -> None:
        """Skip building the access line, since `landside.request_log` logs each request."""


wsgi_app = "landside.wsgi:app"
bind = f"0.0.0.0:{os.environ.get('PORT') or 8000}"
workers = int(os.environ.get("WEB_CONCURRENCY") or 2)
# Each connected phone holds a socket, which would occupy a whole thread of a threaded worker.
worker_class = "gevent"
worker_connections = 2000
# The kernel spreads connections evenly. With one shared socket, a single worker accepts most of a burst.
reuse_port = True
# Longer than a proxy's usual idle timeout of 60 s, so that the proxy closes a connection first.
keepalive = 75
control_socket_disable = True
logger_class = ErrorOnlyLogger
logconfig_dict = LOGGING_CONFIG
