"""HTTP access to an operator's own transcription or language model server."""

import time
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from typing import Any

import httpx
from pydantic import SecretStr

_CONNECT_TIMEOUT_SECONDS = 3
_MAX_RESPONSE_BYTES = 2 * 1024 * 1024


class ModelServerError(Exception):
    """The request failed. The message never quotes the request or the response."""


@dataclass(frozen=True)
class ModelServer:
    url: str
    """The server's origin, its `/v1` base URL, or the endpoint's full URL."""
    model_name: str
    api_key: SecretStr | None

    def post_request(self, path: str, timeout_seconds: float, **body: Any) -> bytes:
        """Post `body`, given as httpx's keyword arguments, to `/v1/{path}`. Raises `ModelServerError`."""
        # httpx's timeout applies to each read, so only another thread can limit the whole request.
        executor = ThreadPoolExecutor(1)
        try:
            return executor.submit(self._send_request, path, timeout_seconds, body).result(timeout_seconds)
        except (httpx.HTTPError, TimeoutError) as error:
            raise ModelServerError(type(error).__name__) from None
        finally:
            executor.shutdown(wait=False)

    def _send_request(self, path: str, timeout_seconds: float, body: dict[str, Any]) -> bytes:
        base_url = self.url.rstrip("/").removesuffix(f"/{path}").removesuffix("/v1")
        headers = {"Authorization": f"Bearer {self.api_key.get_secret_value()}"} if self.api_key else {}
        timeout = httpx.Timeout(timeout_seconds, connect=_CONNECT_TIMEOUT_SECONDS)
        deadline = time.monotonic() + timeout_seconds
        with httpx.stream(
            "POST", f"{base_url}/v1/{path}", headers=headers, timeout=timeout, **body
        ) as response:
            return _read_response(response, deadline)


def _read_response(response: httpx.Response, deadline: float) -> bytes:
    if not response.is_success:
        raise ModelServerError(f"status {response.status_code}")
    content = bytearray()
    for chunk in response.iter_bytes():
        content += chunk
        if len(content) > _MAX_RESPONSE_BYTES or time.monotonic() > deadline:
            raise ModelServerError("response exceeds the size or time limit")
    return bytes(content)
