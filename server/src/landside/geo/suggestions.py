"""Builds the answer to `/places` from the gazetteer and the optional street search."""

from landside.geo.addresses import resolve_address
from landside.geo.areas import is_near
from landside.geo.mentions import TERMINAL_PATTERN, find_place_mentions
from landside.geo.normalization import fold_text
from landside.geo.photon import StreetSearch
from landside.geo.place import Coordinates, Place, PlaceKind
from landside.geo.schemas import PlacesQuery, PlaceSuggestion
from landside.geo.search import RESULT_LIMIT, search_misspelled_places, search_places

MIN_STREET_QUERY_LENGTH = 3


def suggest_places(query: PlacesQuery, street_search: StreetSearch | None) -> list[PlaceSuggestion]:
    text, near = " ".join(query.q.split()), query.coordinates
    places = search_places(text, near)
    enclosing_place = None if places else resolve_address(text, near)
    if not places:
        places = _list_corrections(text, near, enclosing_place)
    if street_search and len(text) >= MIN_STREET_QUERY_LENGTH and len(places) < RESULT_LIMIT:
        places += street_search.search_streets(text, near, query.locale)

    places_by_name: dict[str, Place] = {}
    for place in places:
        places_by_name.setdefault(place.get_name(query.locale), place)
    suggestions = [_build_suggestion(place, query.locale) for place in places_by_name.values()]
    if enclosing_place and enclosing_place not in places:
        suggestion = _build_address_suggestion(text, enclosing_place, query.locale)
        suggestions = [*suggestions[: RESULT_LIMIT - 1], suggestion]
    return suggestions[:RESULT_LIMIT]


def _list_corrections(text: str, near: Coordinates | None, enclosing_place: Place | None) -> list[Place]:
    """Omit corrections that contradict `text`: 竹北車站 is not 台北車站, and terminal 3 is not terminal 1."""
    if enclosing_place and TERMINAL_PATTERN.search(fold_text(text)):
        return []
    mentions = find_place_mentions(text, "TW")
    named_areas = [place for mention in mentions for place in mention.places if place.kind.is_area]
    return [
        correction
        for correction in search_misspelled_places(text, near)
        if not named_areas or any(is_near(area, correction.coordinates) for area in named_areas)
    ]


def _build_suggestion(place: Place, locale: str) -> PlaceSuggestion:
    return PlaceSuggestion(
        text=place.get_name(locale),
        lat=place.coordinates.lat,
        lng=place.coordinates.lng,
        kind=place.kind,
        detail=place.airport_code,
        terminal=place.terminal,
    )


def _build_address_suggestion(text: str, enclosing_place: Place, locale: str) -> PlaceSuggestion:
    """Keep the typed text, so that choosing the suggestion does not discard the street and number."""
    suggestion = _build_suggestion(enclosing_place, locale)
    if enclosing_place.kind is PlaceKind.TERMINAL:
        return suggestion
    # The text says more than a landmark's name, so the landmark marks only its surroundings.
    kind = enclosing_place.kind if enclosing_place.kind.is_area else PlaceKind.DISTRICT
    return suggestion.model_copy(update={"text": text, "kind": kind, "detail": suggestion.text})
