"""The production entry point for gunicorn, Celery and the `flask` command."""

from celery.signals import setup_logging, worker_init

from landside.app import create_app
from landside.config import load_config
from landside.extraction.parser import preload_parser
from landside.garbage_collection import tune_garbage_collector
from landside.geo.gazetteer import preload_gazetteer
from landside.logs import configure_logging
from landside.services import build_services

configure_logging()
# A receiver of this signal stops Celery from installing its own handlers.
setup_logging.connect(configure_logging)

config = load_config()
app = create_app(config, build_services(config))
celery = app.extensions["celery"]
preload_gazetteer()
tune_garbage_collector()


@worker_init.connect
def prepare_worker(**_signal_arguments: object) -> None:
    """Load the parser before Celery forks its processes. The API processes never parse."""
    preload_parser()
    tune_garbage_collector()
