"""Separates real places from other unknown words."""

from landside.extraction.parser.label_values import has_place_label
from landside.extraction.parser.tokens import Gap, Kind, Token, select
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
CITY_PENALTY = 0.25
LABEL_SCORE = 5.0
CUE_SCORE = 2.0
OTHER_LABEL_PENALTY = 2.5
OTHER_LABELS = load_tags("non_place_labels")
# Real orders name a few places. The bound keeps the pairwise comparisons linear in the text's length.
MAX_CANDIDATE_COUNT = 30


def score_place(place: Token) -> float:
    if place.kind is Kind.AIRPORT:
        return CONFIDENT_SCORE
    if len(place.text) < 2 or place.is_a("abroad"):
        return 0.0
    shape_score = max((SCORES_BY_TAG.get(tag, 0.0) for tag in place.tags), default=0.0)
    # A bare city is often the region that a district beside it lies in.
    shape_score -= CITY_PENALTY * (place.is_a("city") and shape_score == SCORES_BY_TAG["known_area"])
    return shape_score + _score_label(place) + _score_cue(place)


def _score_label(place: Token) -> float:
    if has_place_label(place):
        starts_value = place.follows(Kind.LABEL, max_gap=Gap.LINE) or place.is_a("linked")
        return LABEL_SCORE if starts_value else CUE_SCORE
    return -OTHER_LABEL_PENALTY if place.has_label(*OTHER_LABELS) and not place.has_label("emoji") else 0.0


def _score_cue(place: Token) -> float:
    if place.role not in (None, "located") or place.is_a("on_arrow", "beside_direction"):
        return CUE_SCORE
    return CUE_SCORE / 2 if place.role or place.is_a("linked") else 0.0


def list_places(tokens: list[Token]) -> list[Token]:
    return [place for place in select(tokens, Kind.PLACE) if score_place(place) >= MIN_SCORE][
        :MAX_CANDIDATE_COUNT
    ]


def list_unmarked_places(tokens: list[Token]) -> list[Token]:
    """Return unknown words that stand alone, as the district of a shorthand line does."""
    return [place for place in select(tokens, Kind.PLACE) if _may_be_place(place)][:MAX_CANDIDATE_COUNT]


def _may_be_place(place: Token) -> bool:
    if len(place.text) < 2 or place.is_a("abroad") or place.has_label(*OTHER_LABELS):
        return False
    return place.role is not None or not (place.follows(Kind.KEYWORD) or place.precedes(Kind.KEYWORD))
