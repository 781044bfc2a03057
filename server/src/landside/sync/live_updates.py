"""The Socket.IO `changed` event, which tells an account's phones to pull and carries no content."""

from collections.abc import Sequence
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError  # type: ignore[import-untyped]

from landside.auth.sessions import authenticate_token
from landside.config import Config
from landside.errors import ApiError

MAX_MESSAGE_BYTES = 4096


def init_live_updates(app: Flask, config: Config) -> None:
    socketio = SocketIO(  # type: ignore[call-arg]  # The stubs lack `transports`.
        app,
        async_mode=config.socket_async_mode,
        message_queue=config.redis_url,
        # Without long polling, the load balancer needs no sticky sessions.
        transports=["websocket"],
        # Turns the Origin check off: a socket is authenticated by its token, never by a cookie.
        cors_allowed_origins=[],
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
    socketio.on_event("connect", _join_session_room)


def notify_sessions(session_ids: Sequence[UUID]) -> None:
    """Emit `changed` to the sockets of `session_ids`. Call it after the commit."""
    # An empty recipient list would broadcast.
    if session_ids:
        socketio = current_app.extensions["socketio"]
        # In the background, so that an unresponsive Redis cannot delay the response.
        socketio.start_background_task(socketio.emit, "changed", to=[str(id_) for id_ in session_ids])


def _join_session_room(auth: object = None) -> None:
    # One room per session, so a socket that outlives its session receives nothing more.
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        principal = authenticate_token(token if isinstance(token, str) else "")
    except ApiError as error:
        raise SocketRefusedError(error.code) from None
    join_room(str(principal.session_id))
