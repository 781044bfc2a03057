"""Chooses the origin, the destination and the stops among an order's places."""

from dataclasses import dataclass, field

from landside.extraction.parser.label_values import has_place_label
from landside.extraction.parser.resolvers.place_scores import (
    CONFIDENT_SCORE,
    has_evidence,
    is_bare_city,
    score_place,
)
from landside.extraction.parser.tokens import Gap, Kind, Token, contains_token

ROLE_BONUS = 2.0
VIA_PENALTY = 7.0
# Larger than the penalty of a stop, which may stand in for a missing end.
OPPOSITE_LABEL_PENALTY = 8.0
MAX_RIVAL_DEFICIT = 1.5
MAX_LINK_LENGTH = 8


@dataclass
class Itinerary:
    origin: Token | None = None
    dest: Token | None = None
    stops: list[Token] = field(default_factory=list)
    # A place that could as well have been chosen for an end.
    rival: Token | None = None


def plan_transfer(places: list[Token], role: str) -> Itinerary:
    """Choose the end of an airport transfer that is not the airport; `role` says which end that is."""
    candidates = _list_end_candidates(places, role)
    if not candidates:
        return Itinerary()
    best = max(candidates, key=lambda place: _score_for_role(place, role))
    chain = _find_chain(places, best)
    end = _list_ends(chain)[0 if role == "origin" else -1]
    stops = [place for place in places if (place in chain or _is_stop(place)) and place.text not in end.text]
    rival = _find_rival(places, [end, *stops], best, role)
    return Itinerary(end, None, stops, rival) if role == "origin" else Itinerary(None, end, stops, rival)


def _list_end_candidates(places: list[Token], role: str) -> list[Token]:
    candidates = [place for place in places if _weigh_role(place, role) > -OPPOSITE_LABEL_PENALTY]
    # A bare city often only heads the districts in it.
    cities = [
        city for city in filter(is_bare_city, candidates) if not contains_token(city.list_around(1), "and")
    ]
    others = [place for place in candidates if place not in cities]
    has_better_place = any(has_evidence(place) and _weigh_role(place, role) >= 0 for place in others)
    return others if has_better_place else candidates


def plan_local_trip(places: list[Token]) -> Itinerary:
    if len(places) < 2:
        place = next(iter(places), None)
        return Itinerary(dest=place) if place and place.role == "dest" else Itinerary(place)
    origin = max(places, key=_rank_local_origin)
    others = [place for place in places if place is not origin]
    best = max(others, key=lambda place: _score_for_role(place, "dest") + ROLE_BONUS * (place.role == "dest"))
    if origin.role in (None, "dest") and best.role == origin.role and best.start < origin.start:
        origin, best = best, origin
    dest = _list_ends([place for place in _find_chain(places, best) if place is not origin])[-1]
    linked = _find_chain(places, origin) + _find_chain(places, best)
    stops = [
        place for place in places if place not in (origin, dest) and (place in linked or _is_stop(place))
    ]
    is_reversed = origin.role != "origin" and dest.start < origin.start
    rival = (
        dest
        if is_reversed or origin.role == "dest"
        else _find_rival(places, [origin, dest, *stops], best, "dest")
    )
    return Itinerary(origin, dest, stops, rival)


def _rank_local_origin(place: Token) -> tuple[bool, bool, float]:
    is_evident = has_evidence(place) or place.is_a("on_arrow") or place.follows("from")
    return (
        is_evident and place.role == "origin",
        is_evident and place.role != "dest",
        _score_for_role(place, "origin"),
    )


def plan_charter(places: list[Token]) -> Itinerary:
    origin = _find_charter_start(places)
    others = [place for place in places if place is not origin]
    finals = [place for place in others if place.is_a("final")]
    # Without a word for the end, only a route drawn with arrows has one.
    chain = _find_chain(places, origin)[1:] if origin else []
    ends = sorted(finals, key=lambda place: score_place(place) >= CONFIDENT_SCORE) or chain[-1:]
    dest = ends[-1] if ends and ends[-1].is_a("final", "on_arrow") and ends[-1] is not origin else None
    end_texts = " ".join(end.text for end in (origin, dest) if end)
    stops = {
        place.text: place for place in others if _is_sight(place, origin) and place.text not in end_texts
    }
    return Itinerary(origin, dest, list(stops.values()))


def _find_charter_start(places: list[Token]) -> Token | None:
    labeled = [
        place
        for place in places
        if place.has_label("pickup") or (place.has_label("address") and not place.role)
    ]
    cued = [place for role in ("origin", "located", "fetched") for place in places if place.role == role]
    leading = [place for place in places[:1] if not place.role and not place.has_label("route", "service")]
    candidates = labeled + cued + [place for place in places if place.follows(Kind.TIME)][:1] + leading
    return next(iter([*filter(has_evidence, candidates), *candidates]), None)


def _is_sight(place: Token, origin: Token | None) -> bool:
    is_listed = (
        place.is_a("linked")
        or _starts_chain(place)
        or place.precedes("and")
        or place.follows(Kind.TIME)
        or place.has_label("route")
    )
    is_later_landmark = origin is not None and place.start > origin.start and place.is_a("landmark", "venue")
    is_cued = place.role == "via" or (
        place.role in ("dest", "origin") and (has_evidence(place) or place.follows("to", "then"))
    )
    return is_listed or is_later_landmark or is_cued


def _starts_chain(place: Token) -> bool:
    return place.precedes("arrow") and place.right.precedes(Kind.PLACE)


def _weigh_role(place: Token, role: str) -> float:
    if place.role in ("origin", "dest") and place.role != role:
        return -OPPOSITE_LABEL_PENALTY if has_place_label(place) else -ROLE_BONUS
    return {role: ROLE_BONUS, "fetched": ROLE_BONUS / 2, "via": -VIA_PENALTY}.get(place.role or "", 0.0)


def _score_for_role(place: Token, role: str) -> float:
    return score_place(place) + _weigh_role(place, role)


def _is_stop(place: Token) -> bool:
    is_evident = (has_evidence(place) and score_place(place) >= CONFIDENT_SCORE) or place.left.text == "via"
    return is_evident and (place.role == "via" or place.is_a("sequenced"))


def _list_ends(chain: list[Token]) -> list[Token]:
    return [place for place in chain if place.role != "via"] or chain


def _are_linked(left: Token, right: Token) -> bool:
    if left.label != right.label and (has_place_label(left) or has_place_label(right)):
        return False
    are_addresses_of_one_label = bool(left.label) and left.is_a("house_number") and right.is_a("house_number")
    if not (right.is_a("linked") or are_addresses_of_one_label):
        return False
    between = [token for token in left.list_after(MAX_LINK_LENGTH, Gap.LINE) if token.start <= right.start]
    return right in between and not contains_token(between[:-1], Kind.AIRPORT, Kind.AMOUNT)


def _find_chain(places: list[Token], member: Token) -> list[Token]:
    """Return the places that are listed with `member`, as in "A + B" or "1. A 2. B"."""
    start = end = places.index(member)
    while start > 0 and _are_linked(places[start - 1], places[start]):
        start -= 1
    while end + 1 < len(places) and _are_linked(places[end], places[end + 1]):
        end += 1
    return places[start : end + 1]


def _find_rival(places: list[Token], chosen: list[Token], best: Token, role: str) -> Token | None:
    others = [place for place in places if place not in chosen and place.text not in best.text]
    if best.is_a("house_number"):
        others = [place for place in others if place.is_a("house_number")]
    return next(
        (
            place
            for place in others
            if _score_for_role(place, role) > _score_for_role(best, role) - MAX_RIVAL_DEFICIT
        ),
        None,
    )
