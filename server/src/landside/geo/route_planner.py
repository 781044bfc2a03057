"""Builds the answer to `/route`: locates both ends, then asks the route provider."""

import math
from dataclasses import dataclass

from landside.geo.addresses import resolve_address
from landside.geo.airports import load_terminals
from landside.geo.areas import is_near
from landside.geo.normalization import build_key, split_tokens
from landside.geo.photon import StreetSearch
from landside.geo.place import Coordinates, Place, PlaceKind
from landside.geo.routing.route import Route, RouteProvider
from landside.geo.schemas import RouteEndpoint, RouteRequest, RouteResponse
from landside.geo.taiwan_places import load_districts

# A typical drive between two addresses in one district.
LOCAL_DRIVE = Route(km=4, duration_min=15)
SAME_POINT_RADIUS_KM = 0.05
SAME_PLACE_RESPONSE = RouteResponse(km=0, duration_min=0, is_approximate=False, is_same_place=True)


class UnresolvedPlaceError(Exception):
    def __init__(self, field_names: list[str]) -> None:
        super().__init__(f"No known place matches the text of {' and '.join(field_names)}")
        self.field_names = field_names


@dataclass(frozen=True, slots=True)
class Location:
    coordinates: Coordinates
    # The known place at `coordinates`, if any.
    place: Place | None

    @property
    def is_area_center(self) -> bool:
        return self.place is not None and self.place.kind.is_area


def plan_route(
    request: RouteRequest, route_provider: RouteProvider, street_search: StreetSearch | None
) -> RouteResponse:
    """Raises `UnresolvedPlaceError` or `NoRoadError`."""
    if _have_same_text(request.origin, request.dest):
        return SAME_PLACE_RESPONSE
    origin, dest = _locate_endpoints(request, street_search)
    if origin.place and origin.place is dest.place and origin.place.kind is PlaceKind.TERMINAL:
        return SAME_PLACE_RESPONSE

    route = route_provider.compute_route(origin.coordinates, dest.coordinates)
    is_position_uncertain = origin.is_area_center or dest.is_area_center
    if is_position_uncertain and route.duration_min < LOCAL_DRIVE.duration_min:
        route = Route(max(route.km, LOCAL_DRIVE.km), LOCAL_DRIVE.duration_min)
    return RouteResponse(
        km=round(route.km, 1),
        duration_min=max(math.ceil(route.duration_min), 1),
        is_approximate=route.is_approximate or is_position_uncertain,
        is_same_place=False,
    )


def _have_same_text(origin: RouteEndpoint, dest: RouteEndpoint) -> bool:
    if origin.coordinates and dest.coordinates and not _are_same_point(origin.coordinates, dest.coordinates):
        return False
    origin_tokens, dest_tokens = (split_tokens(endpoint.text or "") for endpoint in (origin, dest))
    return bool(origin_tokens) and origin_tokens == dest_tokens


def _are_same_point(first: Coordinates, second: Coordinates) -> bool:
    return first.compute_distance_km(second) <= SAME_POINT_RADIUS_KM


def _locate_endpoints(request: RouteRequest, street_search: StreetSearch | None) -> tuple[Location, Location]:
    """Without a home base, each end is the reference point for the other's name."""
    home = request.near.coordinates if request.near else None
    origin = _locate_endpoint(request.origin, home or request.dest.coordinates, street_search)
    dest = _locate_endpoint(request.dest, home or (origin.coordinates if origin else None), street_search)
    if home is None and dest and not request.dest.coordinates:
        origin = _locate_endpoint(request.origin, dest.coordinates, street_search)
    if origin is None or dest is None:
        raise UnresolvedPlaceError([name for name, end in [("origin", origin), ("dest", dest)] if not end])
    return origin, dest


def _locate_endpoint(
    endpoint: RouteEndpoint, near: Coordinates | None, street_search: StreetSearch | None
) -> Location | None:
    text = endpoint.text or ""
    if endpoint.coordinates:
        return Location(endpoint.coordinates, _identify_place(endpoint.coordinates, text))
    place = resolve_address(text, near)
    if street_search and (place is None or place.kind.is_area):
        place = _geocode_address(text, place.coordinates if place else near, street_search) or place
    return Location(place.coordinates, place) if place else None


def _identify_place(coordinates: Coordinates, text: str) -> Place | None:
    named_place = resolve_address(text, coordinates)
    candidates = [*([named_place] if named_place else []), *load_terminals().values(), *load_districts()]
    return next((place for place in candidates if _are_same_point(place.coordinates, coordinates)), None)


def _geocode_address(text: str, near: Coordinates | None, street_search: StreetSearch) -> Place | None:
    """Accept only a nearby result that `text` names, because a geocoder also returns lookalikes."""
    text_key = build_key(text)
    for place in street_search.search_streets(text, near, "en" if text.isascii() else "zh"):
        if is_near(place, near) and any(build_key(name) in text_key for name in place.local_names):
            return place
    return None
