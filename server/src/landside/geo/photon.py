"""Street search through an operator's own Photon geocoder."""

import logging
from typing import Protocol

import httpx
from pydantic import BaseModel, ValidationError

from landside.geo.normalization import HAN_PATTERN
from landside.geo.place import Coordinates, Place, PlaceKind
from landside.schemas import Latitude, Longitude

logger = logging.getLogger(__name__)
# httpx logs each request's URL at INFO, and the URL contains the passenger's address.
logging.getLogger("httpx").setLevel(logging.WARNING)

TIMEOUT_SECONDS = 1.5
RESULT_LIMIT = 5


class StreetSearch(Protocol):
    def search_streets(self, query: str, near: Coordinates | None, locale: str) -> list[Place]:
        """Return addresses and streets, the best match first, or no results if the search fails."""


class _Properties(BaseModel):
    name: str = ""
    housenumber: str = ""
    street: str = ""
    district: str = ""
    city: str = ""
    countrycode: str = ""
    osm_key: str = ""


class _Geometry(BaseModel):
    coordinates: tuple[Longitude, Latitude]


class _Feature(BaseModel):
    properties: _Properties
    geometry: _Geometry


class _FeatureCollection(BaseModel):
    features: list[_Feature]


class PhotonStreetSearch:
    def __init__(self, base_url: str) -> None:
        self._client = httpx.Client(base_url=base_url, timeout=TIMEOUT_SECONDS)

    def search_streets(self, query: str, near: Coordinates | None, locale: str) -> list[Place]:
        params = httpx.QueryParams(q=query, limit=RESULT_LIMIT, layer=["house", "street"])
        if near:
            params = params.merge({"lat": near.lat, "lon": near.lng})
        # Photon has no Chinese index; without a language it returns local names.
        headers = {} if locale.lower().startswith("zh") else {"Accept-Language": "en"}
        try:
            response = self._client.get("/api", params=params, headers=headers).raise_for_status()
            features = _FeatureCollection.model_validate_json(response.content).features
        except (httpx.HTTPError, ValidationError) as error:
            logger.warning("Photon request failed: %s", type(error).__name__)
            return []
        return [_build_place(item) for item in features if item.properties.name or item.properties.street]


def _format_address(properties: _Properties) -> str:
    if HAN_PATTERN.search(properties.city):
        number = properties.housenumber.removesuffix("號") + "號" if properties.housenumber else ""
        address = properties.city + properties.district + properties.street + number
        is_street = properties.osm_key == "highway"
        return address + properties.name if is_street else f"{address} {properties.name}".strip()
    street = f"{properties.housenumber} {properties.street}".strip()
    return ", ".join(filter(None, [properties.name, street, properties.city]))


def _build_place(feature: _Feature) -> Place:
    properties = feature.properties
    lng, lat = feature.geometry.coordinates
    address = _format_address(properties)
    return Place(
        kind=PlaceKind.STREET if properties.osm_key == "highway" else PlaceKind.ADDRESS,
        name_en=address,
        name_zh=address,
        coordinates=Coordinates(lat, lng),
        country_code=properties.countrycode,
        prominence=1,
        local_names=tuple(filter(None, [properties.name, properties.street])),
    )
