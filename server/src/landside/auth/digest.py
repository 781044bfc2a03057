import hmac
import json

from landside.config import get_config


def compute_digest(purpose: str, *values: str) -> bytes:
    """Return the HMAC-SHA-256 of `values` under SECRET_KEY, separated from other uses by `purpose`."""
    key = get_config().secret_key.get_secret_value().encode()
    return hmac.digest(key, json.dumps([purpose, *values]).encode(), "sha256")
