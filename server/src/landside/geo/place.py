"""Value types shared by the gazetteer and the route providers."""

import math
from dataclasses import dataclass
from enum import StrEnum

EARTH_RADIUS_KM = 6371.0
# Distances well below this value barely affect the ranking.
RANKING_RADIUS_KM = 10.0


class PlaceKind(StrEnum):
    """`district`, `city` and `street` are the centre of an area; the other kinds are exact points."""

    AIRPORT = "airport"
    TERMINAL = "terminal"
    STATION = "station"
    PORT = "port"
    SIGHT = "sight"
    HOTEL = "hotel"
    ADDRESS = "address"
    STREET = "street"
    DISTRICT = "district"
    CITY = "city"

    @property
    def is_area(self) -> bool:
        return self in (PlaceKind.STREET, PlaceKind.DISTRICT, PlaceKind.CITY)


@dataclass(frozen=True, slots=True)
class Coordinates:
    lat: float
    lng: float

    def compute_distance_km(self, other: "Coordinates") -> float:
        """Return the great-circle distance."""
        lat, other_lat = math.radians(self.lat), math.radians(other.lat)
        haversine = (
            math.sin((other_lat - lat) / 2) ** 2
            + math.cos(lat) * math.cos(other_lat) * math.sin(math.radians(other.lng - self.lng) / 2) ** 2
        )
        return 2 * EARTH_RADIUS_KM * math.asin(min(1.0, math.sqrt(haversine)))


@dataclass(frozen=True, slots=True, kw_only=True, eq=False)
class Place:
    """Each place is loaded once, so places compare by identity."""

    kind: PlaceKind
    name_en: str
    name_zh: str
    coordinates: Coordinates
    country_code: str
    # The population of an area, or a comparable weight for other kinds.
    prominence: int
    # Chinese name of the Taiwanese county, for districts and counties.
    county: str | None = None
    # IATA code, for airports and terminals.
    airport_code: str | None = None
    # As stored on a trip: "2", "N" or "Domestic".
    terminal: str | None = None
    # Keys of the country and state names that may follow a city's name: "Paris, TX".
    region_keys: tuple[str, ...] = ()
    # The venue's and the street's name, for results of the street search.
    local_names: tuple[str, ...] = ()

    @property
    def is_in_taiwan(self) -> bool:
        return self.country_code == "TW"

    @property
    def is_county(self) -> bool:
        return self.kind is PlaceKind.CITY and self.county is not None

    def get_name(self, locale: str) -> str:
        return self.name_zh if locale.lower().startswith("zh") else self.name_en

    def compute_relevance(self, near: Coordinates | None) -> float:
        """Rank places of the same name: prominent places and places close to `near` score higher."""
        distance_km = near.compute_distance_km(self.coordinates) if near else 0.0
        return math.sqrt(self.prominence) / (distance_km + RANKING_RADIUS_KM)


NamedPlace = tuple[str, Place]
