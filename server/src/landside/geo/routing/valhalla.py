"""Road routes from an operator's own Valhalla engine."""

import logging

import httpx
from pydantic import BaseModel, Field, ValidationError

from landside.geo.place import Coordinates
from landside.geo.routing.route import Route, RouteProvider

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 2.0
# By default Valhalla moves a point up to 35 km to the nearest road, which would shorten
# a route that leaves its map.
SEARCH_CUTOFF_METERS = 2_000


class _Summary(BaseModel):
    length: float = Field(ge=0, allow_inf_nan=False)
    time: float = Field(ge=0, allow_inf_nan=False)
    has_ferry: bool = False


class _Trip(BaseModel):
    summary: _Summary


class _RouteResponse(BaseModel):
    trip: _Trip


class ValhallaRouteProvider:
    """Uses `fallback` when the engine fails, has no route or needs a ferry."""

    def __init__(self, base_url: str, fallback: RouteProvider) -> None:
        self._client = httpx.Client(base_url=base_url, timeout=TIMEOUT_SECONDS)
        self._fallback = fallback

    def compute_route(self, origin: Coordinates, dest: Coordinates) -> Route:
        summary = self._fetch_summary(origin, dest)
        if summary is None or summary.has_ferry:
            return self._fallback.compute_route(origin, dest)
        return Route(summary.length, summary.time / 60, is_approximate=False)

    def _fetch_summary(self, origin: Coordinates, dest: Coordinates) -> _Summary | None:
        body = {
            "locations": [
                {"lat": point.lat, "lon": point.lng, "search_cutoff": SEARCH_CUTOFF_METERS}
                for point in (origin, dest)
            ],
            "costing": "auto",
            "costing_options": {"auto": {"use_ferry": 0}},
            "units": "kilometers",
            "directions_type": "none",
        }
        try:
            response = self._client.post("/route", json=body)
            # Valhalla answers 400 for a point outside its map and for unconnected points.
            if response.status_code == httpx.codes.BAD_REQUEST:
                return None
            return _RouteResponse.model_validate_json(response.raise_for_status().content).trip.summary
        except (httpx.HTTPError, ValidationError) as error:
            logger.warning("Valhalla request failed: %s", type(error).__name__)
            return None
