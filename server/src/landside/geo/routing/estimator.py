"""The built-in route estimate, which needs no routing engine."""

import math

from landside.geo.place import Coordinates
from landside.geo.routing.landmasses import TAIWAN, find_landmass
from landside.geo.routing.route import NoRoadError, Route
from landside.geo.routing.speed_bands import SpeedBands, estimate_drive
from landside.geo.routing.taiwan_network import estimate_taiwan_route

MAX_DRIVING_DISTANCE_KM = 3_000
# Leaving the kerb and finding the address take time at any distance.
FIXED_OVERHEAD = Route(km=0, duration_min=5)
# City streets first, then suburban roads, then motorways.
GENERIC_SPEED_BANDS: SpeedBands = ((10, 27), (30, 50), (math.inf, 90))


class RouteEstimator:
    def compute_route(self, origin: Coordinates, dest: Coordinates) -> Route:
        landmass = find_landmass(origin)
        if landmass != find_landmass(dest) or origin.compute_distance_km(dest) > MAX_DRIVING_DISTANCE_KM:
            raise NoRoadError
        if landmass == TAIWAN:
            return estimate_taiwan_route(origin, dest) + FIXED_OVERHEAD
        return estimate_drive(origin, dest, GENERIC_SPEED_BANDS) + FIXED_OVERHEAD
