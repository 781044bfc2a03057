"""The gazetteer's interface for other packages. It has no Flask dependency and loads data on first use."""

from landside.geo.addresses import resolve_address
from landside.geo.airports import get_airport, get_country_code, load_airport_index
from landside.geo.mentions import AirportMention, PlaceMention, find_airport_mentions, find_place_mentions
from landside.geo.place import Coordinates, Place, PlaceKind
from landside.geo.search import load_search_index
from landside.geo.world_cities import get_currency_code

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
    "get_currency_code",
    "preload_gazetteer",
    "resolve_address",
]


def preload_gazetteer() -> None:
    """Build the indexes now, which takes seconds, so that the first request does not wait for them."""
    load_airport_index()
    load_search_index()
