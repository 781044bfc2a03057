import secrets

from landside.config import Config

SECRET_KEY = secrets.token_hex(32)


def build_config(database_url, **overrides):
    values = {
        "database_url": database_url,
        "redis_url": None,
        "secret_key": SECRET_KEY,
        "socket_async_mode": "threading",
        "smtp_host": "localhost",
        "mail_from": "Landside <sign-in@example.com>",
        "google_client_ids": [],
        "apple_client_ids": [],
        "transcription_url": None,
        "language_model_url": None,
        "valhalla_url": None,
        "photon_url": None,
    }
    return Config(**values | overrides)
