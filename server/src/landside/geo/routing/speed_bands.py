"""A drive on unknown roads, whose mean speed rises with its length."""

from landside.geo.place import Coordinates
from landside.geo.routing.route import Route

# Road distance divided by great-circle distance.
DEFAULT_CIRCUITY = 1.3

# Consecutive (length in km, speed in km/h) sections; the last length is infinite.
SpeedBands = tuple[tuple[float, float], ...]


def estimate_drive(
    origin: Coordinates, dest: Coordinates, bands: SpeedBands, circuity: float = DEFAULT_CIRCUITY
) -> Route:
    km = origin.compute_distance_km(dest) * circuity
    remaining_km, duration_min = km, 0.0
    for length_km, speed_kmh in bands:
        section_km = min(remaining_km, length_km)
        duration_min += section_km / speed_kmh * 60
        remaining_km -= section_km
    return Route(km, duration_min)
