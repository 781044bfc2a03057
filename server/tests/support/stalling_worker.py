"""A Celery app whose transcriber never returns."""

import time
from dataclasses import replace

from landside.app import create_app
from landside.config import load_config
from landside.services import build_services


class StallingTranscriber:
    def transcribe_speech(self, samples, locale):
        time.sleep(3600)


config = load_config()
celery = create_app(config, replace(build_services(config), transcriber=StallingTranscriber())).extensions[
    "celery"
]
