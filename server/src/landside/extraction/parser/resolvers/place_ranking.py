"""Separates real places from other unknown words, and orders them along the route."""

from dataclasses import dataclass, field

from landside.extraction.parser.recognizers.places import has_place_label
from landside.extraction.parser.tokens import Gap, Kind, Token, select_kind

MIN_SCORE = 2.0
CONFIDENT_SCORE = 4.0
VIA_ADJUSTMENT = -7.0
SCORES_BY_TAG = {
    "house_number": 7.0,
    "postcode": 4.0,
    "street": 3.5,
    "hotel": 3.5,
    "hotel_brand": 3.5,
    "landmark": 3.0,
    "venue": 3.0,
    "known_area": 2.5,
    "area": 2.0,
}
SCORES_BY_ROLE = {"origin": 2.0, "dest": 2.0, "via": 2.0, "fetched": 2.0, "located": 1.0}
OTHER_LABELS = (
    "notes",
    "service",
    "name",
    "payment",
    "flight",
    "vehicle",
    "luggage",
    "phone",
    "fare",
    "terminal",
    "booker",
    "passenger",
    "sign",
)


@dataclass
class Itinerary:
    origin: Token | None = None
    dest: Token | None = None
    stops: list[Token] = field(default_factory=list)
    # A place that could as well have been chosen for an end.
    rival: Token | None = None


def score_place(place: Token) -> float:
    if place.kind is Kind.AIRPORT:
        return CONFIDENT_SCORE
    if len(place.text) < 2 or place.has_tag("abroad"):
        return 0.0
    score = max(SCORES_BY_TAG.get(tag, 0.0) for tag in (*place.tags, ""))
    if has_place_label(place):
        score += 5.0 if _is_start_of_value(place) else 2.0
    elif place.has_label(*OTHER_LABELS) and not place.has_label("emoji"):
        score -= 2.5
    is_beside_cue = place.has_tag("on_arrow", "beside_direction")
    cue_score = max(SCORES_BY_ROLE.get(place.role or "", 0.0), 2.0 if is_beside_cue else 0.0)
    return score + max(cue_score, 1.0 if place.has_tag("linked") else 0.0)


def _is_start_of_value(place: Token) -> bool:
    return place.follows_kind(Kind.LABEL, max_gap=Gap.LINE) or place.has_tag("linked")


def list_places(tokens: list[Token]) -> list[Token]:
    return [place for place in select_kind(tokens, Kind.PLACE) if score_place(place) >= MIN_SCORE]


def list_unmarked_places(tokens: list[Token]) -> list[Token]:
    """Return unknown words that stand alone, as the district of a shorthand line does."""
    return [
        place
        for place in select_kind(tokens, Kind.PLACE)
        if len(place.text) > 1
        and not place.has_tag("abroad")
        and not place.has_label(*OTHER_LABELS)
        and (place.role or not (place.follows_kind(Kind.KEYWORD) or place.precedes_kind(Kind.KEYWORD)))
    ]


def _rank_for_role(place: Token, role: str) -> float:
    opposite_role = "dest" if role == "origin" else "origin"
    adjustments = {
        role: 2.0,
        "fetched": 1.0,
        opposite_role: -8.0 if has_place_label(place) else -2.0,
        "via": VIA_ADJUSTMENT,
    }
    return score_place(place) + adjustments.get(place.role or "", 0.0)


def _are_linked(left: Token, right: Token) -> bool:
    if not right.has_tag("linked") and not (
        left.label
        and left.label == right.label
        and right.has_tag("house_number")
        and left.has_tag("house_number")
    ):
        return False
    between = [token for token in left.walk_forward(8, Gap.LINE) if token.start <= right.start]
    has_same_label = left.label == right.label or has_place_label(left) == has_place_label(right) is False
    return right in between and has_same_label and not select_kind(between, Kind.AIRPORT, Kind.AMOUNT)


def find_chain(places: list[Token], member: Token) -> list[Token]:
    """Return the places that are listed with `member`, as in "A + B" or "1. A 2. B"."""
    start = end = places.index(member)
    while start > 0 and _are_linked(places[start - 1], places[start]):
        start -= 1
    while end + 1 < len(places) and _are_linked(places[end], places[end + 1]):
        end += 1
    return places[start : end + 1]


def _find_rival(places: list[Token], chosen: list[Token], best: Token, role: str) -> Token | None:
    min_rank = _rank_for_role(best, role) - 1.5
    is_address = best.has_tag("house_number")
    others = (
        place
        for place in places
        if place not in chosen
        and place.text not in best.text
        and (place.has_tag("house_number") or not is_address)
    )
    return next((place for place in others if _rank_for_role(place, role) > min_rank), None)


def plan_transfer(places: list[Token], role: str) -> Itinerary:
    """Choose the end of an airport transfer that is not the airport; `role` says which end that is."""
    if not places:
        return Itinerary()
    best = max(places, key=lambda place: _rank_for_role(place, role))
    if _rank_for_role(best, role) < score_place(best) + VIA_ADJUSTMENT:
        return Itinerary()
    chain = find_chain(places, best)
    chosen = [place for place in places if place in chain or _is_stop(place)]
    ends = [place for place in chain if place.role != "via"] or chain
    end = ends[0] if role == "origin" else ends[-1]
    stops = [place for place in chosen if place is not end and place.text not in end.text]
    rival = _find_rival(places, chosen, best, role)
    return Itinerary(end, None, stops, rival) if role == "origin" else Itinerary(None, end, stops, rival)


def _is_stop(place: Token) -> bool:
    return place.role == "via" and (
        score_place(place) >= CONFIDENT_SCORE
        or (place.follows_tag("via") and place.previous is not None and place.previous.text == "via")
    )


def plan_local_trip(places: list[Token]) -> Itinerary:
    if len(places) < 2:
        is_dest = any(place.role == "dest" for place in places)
        return Itinerary(dest=places[0]) if is_dest else Itinerary(next(iter(places), None))
    origin = max(places, key=lambda place: _rank_for_role(place, "origin") + 3 * (place.role == "origin"))
    others = [place for place in places if place is not origin]
    best = max(others, key=lambda place: _rank_for_role(place, "dest") + 3 * (place.role == "dest"))
    if origin.role is None and best.role is None and best.start < origin.start:
        origin, best = best, origin
    chain = [place for place in find_chain(places, best) if place is not origin]
    dest = ([place for place in chain if place.role != "via"] or chain)[-1]
    origin_chain = find_chain(places, origin)
    stops = [
        place
        for place in places
        if place not in (origin, dest) and (place in chain or place in origin_chain or _is_stop(place))
    ]
    return Itinerary(origin, dest, stops, _find_rival(places, [origin, dest, *stops], best, "dest"))


def plan_charter(places: list[Token]) -> Itinerary:
    starts = [place for place in places if place.role in ("origin", "located", "fetched")]
    unmarked = [
        place for place in places[:1] if place.role is None and not place.has_label("route", "service")
    ]
    labeled_starts = [
        place
        for place in places
        if place.has_label("pickup") or (place.has_label("address") and place.role is None)
    ]
    origin = next(
        iter(labeled_starts or sorted(starts, key=lambda place: place.role != "origin") or unmarked), None
    )
    others = [place for place in places if place is not origin]
    finals = sorted(
        (place for place in others if place.has_tag("final")),
        key=lambda place: score_place(place) >= CONFIDENT_SCORE,
    )
    chain = find_chain(places, origin) if origin else []
    is_full_route = len(chain) > 1 and chain[-1].has_tag("on_arrow")
    dest = finals[-1] if finals else chain[-1] if is_full_route else None
    end_texts = [end.text for end in (origin, dest) if end]
    stops = {
        place.text: place
        for place in others
        if (
            place.role in ("via", "dest", "origin")
            or place.has_tag("linked")
            or place.precedes_tag("and")
            or place.has_label("route")
            or place.follows_kind(Kind.TIME)
            or (origin is not None and place.start > origin.start and place.has_tag("landmark", "venue"))
        )
        and not any(place.text in text for text in end_texts)
    }
    return Itinerary(origin, dest, list(stops.values()))
