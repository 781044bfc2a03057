"""Separates real places from other unknown words."""

from functools import lru_cache
from itertools import islice

from landside.extraction.parser.label_values import has_place_label
from landside.extraction.parser.recognizers.place_runs import SPECIFIC_TAGS
from landside.extraction.parser.tokens import Gap, Kind, Tags, Token, TokenIndex
from landside.extraction.parser.vocabulary import load_tags

MIN_SCORE = 2.0
CONFIDENT_SCORE = 4.0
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
MAX_HAN_CITY_LENGTH = 3
MAX_LATIN_CITY_LENGTH = 10
LABEL_SCORE = 5.0
END_LABEL_BONUS = 1.0
CUE_SCORE = 2.0
OTHER_LABEL_PENALTY = 2.5
OTHER_LABELS = load_tags("non_place_labels")
ROUTE_WORDS = ("from", "to", "via", "then", "pickup", "dropoff", "fetch", "deliver")
# Real orders name a few places. The bound keeps the pairwise comparisons linear in the text's length.
MAX_CANDIDATE_COUNT = 30


def score_place(place: Token) -> float:
    if place.kind is Kind.AIRPORT:
        return CONFIDENT_SCORE
    if len(place.text) < 2 or place.is_a("abroad"):
        return 0.0
    return _score_shape(place.tags) + _score_label(place) + _score_cue(place)


@lru_cache(maxsize=1024)
def _score_shape(tags: Tags) -> float:
    return max((SCORES_BY_TAG.get(tag, 0.0) for tag in tags), default=0.0)


def _score_label(place: Token) -> float:
    if not place.label:
        return 0.0
    if has_place_label(place):
        return (
            LABEL_SCORE + END_LABEL_BONUS * place.has_label("pickup", "dropoff")
            if _starts_value(place)
            else CUE_SCORE
        )
    return -OTHER_LABEL_PENALTY if place.has_label(*OTHER_LABELS) and not place.has_label("emoji") else 0.0


def _score_cue(place: Token) -> float:
    is_next_place = place.follows("then", max_gap=Gap.NONE) and place.left.text.endswith(("去", "到"))
    if is_next_place or place.is_a("on_arrow", "beside_direction") or place.follows("stays_at"):
        return CUE_SCORE
    if place.role not in (None, "located") and (has_evidence(place) or _is_beside_route_word(place)):
        return CUE_SCORE
    return CUE_SCORE / 2 if place.role or place.is_a("linked") else 0.0


def is_bare_city(place: Token) -> bool:
    is_short = len(place.text) <= (MAX_LATIN_CITY_LENGTH if place.is_latin else MAX_HAN_CITY_LENGTH)
    return is_short and place.is_a("city") and not place.is_a(*SPECIFIC_TAGS) and not place.label


def has_evidence(place: Token) -> bool:
    """Tell whether the words themselves, or their label, mark a place."""
    has_place_word = place.kind is Kind.AIRPORT or _score_shape(place.tags) > 0
    return has_place_word or (has_place_label(place) and _starts_value(place))


def _starts_value(place: Token) -> bool:
    return place.follows(Kind.LABEL, max_gap=Gap.LINE) or place.is_a("linked")


def _is_beside_route_word(place: Token) -> bool:
    is_introduced = (
        place.follows(*ROUTE_WORDS, "located", Kind.TIME, Kind.DATE, Kind.PASSENGERS)
        or place.gap_before > Gap.SPACE
    )
    return place.follows(*ROUTE_WORDS) or (is_introduced and not place.precedes("filler"))


def list_places(layer: TokenIndex) -> list[Token]:
    places = (place for place in layer.select_tokens(Kind.PLACE) if score_place(place) >= MIN_SCORE)
    return list(islice(places, MAX_CANDIDATE_COUNT))


def list_unmarked_places(layer: TokenIndex) -> list[Token]:
    """Return unknown words that stand alone, as the district of a shorthand line does."""
    return list(filter(_may_be_place, layer.select_tokens(Kind.PLACE)))[:MAX_CANDIDATE_COUNT]


def _may_be_place(place: Token) -> bool:
    if len(place.text) < 2 or place.is_a("abroad") or place.has_label(*OTHER_LABELS):
        return False
    return place.role is not None or not (place.follows(Kind.KEYWORD) or place.precedes(Kind.KEYWORD))
