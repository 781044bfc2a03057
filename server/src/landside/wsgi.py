"""The production entry point for gunicorn, Celery and the `flask` command."""

from landside.app import create_app
from landside.config import load_config
from landside.geo.gazetteer import preload_gazetteer
from landside.services import build_services

config = load_config()
app = create_app(config, build_services(config))
celery = app.extensions["celery"]
preload_gazetteer()
