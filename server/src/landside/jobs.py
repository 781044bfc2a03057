"""The Celery app. Tasks are declared with `celery.shared_task` and run in a Flask app context."""

from datetime import timedelta
from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

REDIS_TIMEOUT_SECONDS = 2
RESULT_TTL_SECONDS = 60
# A run expires in the queue after a minute, so that runs do not pile up while no worker is up.
BEAT_SCHEDULE = {
    name: {"task": name, "schedule": schedule, "options": {"expires": 60}}
    for name, schedule in [
        ("sync.purge_deleted_records", timedelta(seconds=30)),
        ("auth.purge_expired_credentials", crontab(minute=0)),
    ]
}


def create_celery(app: Flask, redis_url: str | None) -> "Celery[Any]":
    """Create the default Celery app. Without `redis_url`, tasks run inline in the caller."""

    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in the stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        imports=["landside.auth.tasks", "landside.sync.tasks", "landside.extraction.tasks"],
        broker_url=redis_url or "memory://localhost",
        result_backend=redis_url or "cache+memory://",
        task_always_eager=redis_url is None,
        result_expires=RESULT_TTL_SECONDS,
        # With Redis down, publishing fails at once instead of blocking the request.
        task_publish_retry=False,
        broker_transport_options={
            "max_retries": 0,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
        result_backend_transport_options={"retry_policy": {"max_retries": 0}},
        # Otherwise each greenlet, and so each request, opens its own connection pool.
        result_backend_thread_safe=True,
        redis_socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        redis_socket_timeout=REDIS_TIMEOUT_SECONDS,
        broker_connection_max_retries=None,
        worker_prefetch_multiplier=1,
        beat_schedule=BEAT_SCHEDULE,
    )
    celery.set_default()
    return celery
