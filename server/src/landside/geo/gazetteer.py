"""The gazetteer's interface for other packages. It has no Flask dependency and loads data on first use."""

from landside.geo.addresses import resolve_address
from landside.geo.airports import get_airport, get_country_code
from landside.geo.mentions import AirportMention, PlaceMention, find_airport_mentions, find_place_mentions
from landside.geo.place import Coordinates, Place, PlaceKind

__all__ = [
    "AirportMention",
    "Coordinates",
    "Place",
    "PlaceKind",
    "PlaceMention",
    "find_airport_mentions",
    "find_place_mentions",
    "get_airport",
    "get_country_code",
    "resolve_address",
]
