"""The production entry point for gunicorn, Celery and the `flask` command."""

import gc

from celery.signals import setup_logging

from landside.app import create_app
from landside.config import load_config
from landside.extraction.parser import preload_parser
from landside.logs import configure_logging
from landside.services import build_services

configure_logging()
# A receiver of this signal stops Celery from installing its own handlers.
setup_logging.connect(configure_logging)

config = load_config()
app = create_app(config, build_services(config))
celery = app.extensions["celery"]
preload_parser()
# Full garbage collections would otherwise scan the gazetteer and pause requests.
gc.freeze()
