"""The production entry point for gunicorn, Celery and the `flask` command."""

import gc

from celery.signals import setup_logging, worker_init

from landside.app import create_app
from landside.config import load_config
from landside.extraction.parser import preload_parser
from landside.geo.gazetteer import preload_gazetteer
from landside.logs import configure_logging
from landside.services import build_services

# Python 3.11's default of 700 triggers collections in the middle of a request, which free little.
GC_ALLOCATION_THRESHOLD = 20_000

configure_logging()
# A receiver of this signal stops Celery from installing its own handlers.
setup_logging.connect(configure_logging)

config = load_config()
app = create_app(config, build_services(config))
celery = app.extensions["celery"]
preload_gazetteer()
# Full garbage collections would otherwise scan the gazetteer and pause requests.
gc.freeze()
gc.set_threshold(GC_ALLOCATION_THRESHOLD)


@worker_init.connect
def prepare_worker(**_signal_arguments: object) -> None:
    """Load the parser before Celery forks its processes. The API processes never parse."""
    preload_parser()
    gc.freeze()
