"""Probes for a load balancer or an orchestrator."""

from flask import Blueprint
from redis import Redis, RedisError
from sqlalchemy import select

from landside.config import get_config
from landside.extensions import db
from landside.jobs import REDIS_TIMEOUT_SECONDS

blueprint = Blueprint("health", __name__, url_prefix="/health")


@blueprint.get("/live")
def check_liveness() -> dict[str, str]:
    return {"status": "ok"}


@blueprint.get("/ready")
def check_readiness() -> dict[str, str]:
    """Answer 503 without PostgreSQL. Without Redis the status is `degraded`, since sync still works."""
    db.session.execute(select(1))
    db.session.close()
    redis_url = get_config().redis_url
    return {"status": "ok" if redis_url is None or _is_redis_reachable(redis_url) else "degraded"}


def _is_redis_reachable(redis_url: str) -> bool:
    try:
        with Redis.from_url(redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS) as redis:
            return bool(redis.ping())
    except RedisError:
        return False
