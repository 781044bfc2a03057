"""The interface of route providers."""

from dataclasses import dataclass
from typing import Protocol

from landside.geo.place import Coordinates


class NoRoadError(Exception):
    """No road connects the origin and the destination."""


@dataclass(frozen=True, slots=True)
class Route:
    km: float
    duration_min: float
    is_approximate: bool = True

    def __add__(self, other: "Route") -> "Route":
        return Route(self.km + other.km, self.duration_min + other.duration_min)


class RouteProvider(Protocol):
    def compute_route(self, origin: Coordinates, dest: Coordinates) -> Route:
        """Return the driving route, or raise `NoRoadError`."""
