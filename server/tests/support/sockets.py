import json

import websocket


class PhoneSocket:
    """A minimal Socket.IO client over a real WebSocket."""

    def __init__(self, api_url, token, timeout=10):
        url = f"{api_url.replace('http', 'ws', 1)}/socket.io/?EIO=4&transport=websocket"
        self._websocket = websocket.create_connection(url, timeout=timeout, http_no_proxy=["*"])
        self._websocket.recv()
        self._websocket.send("40" + json.dumps({"token": token}))
        self.is_accepted = self._websocket.recv().startswith("40")

    def receive_event(self, timeout):
        """Return the next event as `[name, *arguments]`, or None after `timeout` seconds."""
        self._websocket.settimeout(timeout)
        try:
            while (packet := self._websocket.recv()) == "2":
                self._websocket.send("3")  # Answers a ping.
        except websocket.WebSocketTimeoutException:
            return None
        return json.loads(packet.removeprefix("42"))

    def close(self):
        self._websocket.close(timeout=0)
