"""Roles of places and airports: origin, dest, via, fetched (after 接) and located (after "at" or 在)."""

from landside.extraction.parser.label_values import has_place_label
from landside.extraction.parser.tokens import (
    EDGE,
    Gap,
    Kind,
    Token,
    contains_token,
    look_up_tag,
    select_tokens,
)

MAX_SKIPPED_TOKEN_COUNT = 5
ROLES_BY_LABEL = {
    "via": "via",
    "pickup": "origin",
    "dropoff": "dest",
    "departure": "origin",
    "arrival": "dest",
}
ROLES_BY_PRECEDING_CUE = {
    "from": "origin",
    "via": "via",
    "dropoff": "dest",
    "to": "dest",
    "arrow": "dest",
    "deliver": "dest",
    "pickup": "origin",
    "fetch": "fetched",
    "located": "located",
}
LINK_CUES = ("and", "then", "list_marker", "arrow")
ROUTE_CUES = frozenset({*ROLES_BY_PRECEDING_CUE, *LINK_CUES})
DIRECTION_CUES = ("from_airport", "to_airport")
# These may stand between a place and its cue: "pick up 05:45, 91 Sandy Lane".
SCHEDULE_DETAIL_KINDS = (Kind.TIME, Kind.DATE, Kind.PERIOD, Kind.TERMINAL, Kind.FLIGHT)
TRANSPARENT_TRAITS = (
    *SCHEDULE_DETAIL_KINDS,
    Kind.PASSENGERS,
    Kind.NAME,
    Kind.PHONE,
    "filler",
    "connector",
    "same_place",
)


def assign_place_roles(tokens: list[Token]) -> None:
    for place in select_tokens(tokens, Kind.PLACE, Kind.AIRPORT):
        before, after = _find_cue_before(place), _find_cue_after(place)
        place.role = _find_role(place, before, after)
        traits = {
            "linked": before.is_a(*LINK_CUES),
            "sequenced": before.is_a("then"),
            "on_arrow": before.is_a("arrow") or after.is_a("arrow"),
            "beside_direction": place.follows(*DIRECTION_CUES) or place.precedes(*DIRECTION_CUES),
            "final": _is_final(place, before, after),
        }
        place.add_tags(*filter(traits.get, traits))


def _is_route_cue(token: Token) -> bool:
    return not ROUTE_CUES.isdisjoint(token.tags) and token.kind is Kind.KEYWORD


def _find_cue_before(place: Token) -> Token:
    for token in place.list_before(MAX_SKIPPED_TOKEN_COUNT, Gap.CLAUSE):
        if not _is_route_cue(token):
            if token.is_a(*TRANSPARENT_TRAITS):
                continue
            break
        if _has_other_object(token):
            continue
        if token.is_a("located"):
            return _find_verb_of_preposition(token)
        if token is place.previous or _reaches_over_words(token):
            return token
    return EDGE


def _has_other_object(cue: Token) -> bool:
    """Match "at 7:00", and a Chinese verb that ends its phrase, as in "板橋上車 新店"."""
    if cue.is_a("located", "to", "arrow", "and") and cue.precedes(Kind.TIME, Kind.DATE):
        return True
    if cue.is_latin or not cue.text.isalpha():
        return False
    is_postfix = (
        len(cue.text) > 1 and cue.is_a("pickup", "dropoff") and cue.follows(Kind.PLACE, max_gap=Gap.NONE)
    )
    return cue.gap_after >= (Gap.SPACE if is_postfix else Gap.CLAUSE)


def _reaches_over_words(cue: Token) -> bool:
    """Tell whether `cue` still describes a place when other words come between the two."""
    if cue.is_a("to", *LINK_CUES) and cue.is_latin:
        return cue.precedes("connector", "same_place", "determiner")
    return cue.is_latin or cue.gap_after <= (Gap.SPACE if cue.is_a("to", *LINK_CUES) else Gap.NONE)


def _find_verb_of_preposition(preposition: Token) -> Token:
    """Return "drop" for "drop them at", "to" for "to our hotel in", and else the preposition."""
    verb_tags = (
        "pickup",
        "dropoff",
        "via",
        "then",
        *(("to", "from") if preposition.follows("same_place") else ()),
    )
    for token in preposition.list_before(MAX_SKIPPED_TOKEN_COUNT):
        if token.kind is Kind.KEYWORD and token.is_a(*verb_tags):
            return token
        if not token.is_a(*TRANSPARENT_TRAITS, "located"):
            break
    return preposition


def _find_cue_after(place: Token) -> Token:
    for token in place.list_after(3):
        if _is_route_cue(token) or token.is_a(*DIRECTION_CUES):
            return token
        if not token.is_a(*TRANSPARENT_TRAITS):
            break
    return EDGE


def _find_role(place: Token, before: Token, after: Token) -> str | None:
    role = look_up_tag(before.tags, ROLES_BY_PRECEDING_CUE)
    if place.has_label("via") or role == "via":
        return "via"
    starts_next_leg = role == "dest" and place.precedes(Kind.TIME, Kind.DATE)
    is_described_after = _describes_previous_place(after, before) and not starts_next_leg
    if (is_described_after and after.is_a("pickup", "fetch")) or (
        after.is_a("carry") and not starts_next_leg
    ):
        return None if before.is_a("then", "arrow") else "origin"
    if (
        before.is_a("reach")
        and before.left.role == "pickup"
        and (place.is_a("house_number") or contains_token(before.left.list_before(3), "request"))
    ):
        return "origin"
    if role in ("origin", "dest"):
        return role
    if is_described_after and after.is_a("dropoff") and not after.precedes(Kind.PLACE):
        return "dest"
    if has_place_label(place):
        is_route_label = {"pickup", "dropoff"} <= place.label
        return None if is_route_label else look_up_tag(place.label, ROLES_BY_LABEL)
    is_delivered_from = place.kind is Kind.PLACE and after.is_a("deliver", "to_airport")
    return "origin" if is_delivered_from or _leads_to_place(after) else role


def _describes_previous_place(verb: Token, before: Token) -> bool:
    """Chinese verbs follow their place, as in 板橋上車 and 到板橋 pick up."""
    if verb.is_latin:
        return before.is_a("come_to")
    is_awaited = before.is_a("located") or (
        before.is_a("come_to") and not verb.precedes(Kind.PLACE, Kind.AIRPORT)
    )
    return verb.gap_before is Gap.NONE or before is EDGE or is_awaited


def _leads_to_place(cue: Token) -> bool:
    if not cue.is_a("to", "arrow", "deliver"):
        return False
    places = select_tokens(
        cue.list_after(3, Gap.CLAUSE if cue.is_a("deliver") else Gap.LINE),
        Kind.PLACE,
        Kind.AIRPORT,
        Kind.TERMINAL,
    )
    return any(not place.is_a("abroad") for place in places)


def _is_final(place: Token, before: Token, after: Token) -> bool:
    is_labeled = place.has_label("dropoff") and not place.has_label("pickup")
    is_described_after = place.role == "dest" and after.is_a("dropoff") and not after.is_latin
    return is_labeled or is_described_after or before.is_a("dropoff", "return_to")
