"""Roles of places and airports: origin, dest, via, fetched and located."""

from landside.extraction.parser.recognizers.places import has_place_label
from landside.extraction.parser.tokens import Gap, Kind, Token, select_kind

MAX_SKIPPED_TOKEN_COUNT = 5
ROLES_BY_LABEL = (
    ("via", "via"),
    ("pickup", "origin"),
    ("dropoff", "dest"),
    ("departure", "origin"),
    ("arrival", "dest"),
)
ROLES_BY_PRECEDING_CUE = (
    ("from", "origin"),
    ("via", "via"),
    ("dropoff", "dest"),
    ("to", "dest"),
    ("arrow", "dest"),
    ("deliver", "dest"),
    ("pickup", "origin"),
    ("fetch", "fetched"),
    ("located", "located"),
)
ROUTE_CUE_TAGS = (*(tag for tag, _ in ROLES_BY_PRECEDING_CUE), "then", "and", "list_marker")
DIRECTION_TAGS = ("from_airport", "to_airport")
# Tokens that may stand between a place and its cue: "pick up 05:45, 91 Sandy Lane".
TRANSPARENT_KINDS = (
    Kind.TIME,
    Kind.DATE,
    Kind.PERIOD,
    Kind.TERMINAL,
    Kind.PASSENGERS,
    Kind.NAME,
    Kind.PHONE,
    Kind.FLIGHT,
)


def assign_place_roles(tokens: list[Token]) -> None:
    for place in select_kind(tokens, Kind.PLACE, Kind.AIRPORT):
        before, after = _find_cue_before(place), _find_cue_after(place)
        place.role = _get_cue_role(place, before, after) or _get_label_role(place)
        if place.has_label("via"):
            place.role = "via"
        if before and before.has_tag("and", "then", "list_marker", "arrow"):
            place.add_tags("linked")
        if (before and before.has_tag("arrow")) or (after and after.has_tag("arrow")):
            place.add_tags("on_arrow")
        if place.follows_tag(*DIRECTION_TAGS) or place.precedes_tag(*DIRECTION_TAGS):
            place.add_tags("beside_direction")
        if _is_final(place, before, after):
            place.add_tags("final")


def _get_label_role(place: Token) -> str | None:
    if not has_place_label(place) or {"pickup", "dropoff"} <= place.label:
        return None
    return next((role for tag, role in ROLES_BY_LABEL if place.has_label(tag)), None)


def _is_transparent(token: Token) -> bool:
    return token.kind in TRANSPARENT_KINDS or token.has_tag("filler", "connector", "same_place")


def _find_cue_before(place: Token) -> Token | None:
    for index, token in enumerate(place.walk_backward(MAX_SKIPPED_TOKEN_COUNT, Gap.CLAUSE)):
        if token.kind is Kind.KEYWORD and token.has_tag(*ROUTE_CUE_TAGS):
            is_other_cue = token.has_tag("located", "to", "arrow", "and") and token.precedes_kind(
                Kind.TIME, Kind.DATE
            )
            if token.has_tag("located") and not is_other_cue:
                return _find_verb_of_preposition(token)
            is_other_cue = is_other_cue or (
                not token.text.isascii() and token.text.isalpha() and token.gap_after >= Gap.CLAUSE
            )
            is_other_cue = is_other_cue or (
                len(token.text) > 1
                and token.has_tag("pickup", "dropoff")
                and token.follows_kind(Kind.PLACE, max_gap=Gap.NONE)
                and token.gap_after >= Gap.SPACE
            )
            if not is_other_cue and (index == 0 or _reaches_over_words(token)):
                return token
        elif not _is_transparent(token):
            break
    return None


def _reaches_over_words(cue: Token) -> bool:
    """Tell whether `cue` still describes a place when other words come between the two."""
    if cue.has_tag("to", "and", "arrow", "list_marker"):
        return cue.gap_after <= Gap.SPACE and (
            cue.precedes_tag("connector", "same_place")
            or not cue.text.isascii()
            or (cue.next is not None and cue.next.text in ("our", "my", "his", "her", "their", "a"))
        )
    return cue.text.isascii() or cue.gap_after is Gap.NONE


def _find_verb_of_preposition(preposition: Token) -> Token:
    """Return "drop" for "drop them at", "to" for "to our hotel in", and else the preposition."""
    for token in preposition.walk_backward(MAX_SKIPPED_TOKEN_COUNT):
        is_to_lodging = token.has_tag("to", "from") and preposition.follows_tag("same_place")
        if token.kind is Kind.KEYWORD and (
            token.has_tag("pickup", "dropoff", "via", "then") or is_to_lodging
        ):
            return token
        if not _is_transparent(token) and not token.has_tag("located"):
            break
    return preposition


def _find_cue_after(place: Token) -> Token | None:
    for token in place.walk_forward(3):
        if token.kind is Kind.KEYWORD and token.has_tag(*ROUTE_CUE_TAGS, "to_airport", "from_airport"):
            return token
        if not _is_transparent(token):
            break
    return None


def _get_cue_role(place: Token, before: Token | None, after: Token | None) -> str | None:
    role = next((role for tag, role in ROLES_BY_PRECEDING_CUE if before and before.has_tag(tag)), None)
    if (
        after
        and after.has_tag("pickup", "fetch")
        and role != "via"
        and _describes_previous_place(after, before)
    ):
        return None if before and before.has_tag("then", "arrow") else "origin"
    if role in (None, "located", "fetched") and after:
        if (
            after.has_tag("dropoff")
            and _describes_previous_place(after, before)
            and not after.precedes_kind(Kind.PLACE)
        ):
            return "dest"
        if (after.has_tag("deliver", "to_airport") or _leads_to_place(after)) and not has_place_label(place):
            return "origin"
    return None if role == "located" and has_place_label(place) else role


def _describes_previous_place(verb: Token, before: Token | None) -> bool:
    """Chinese verbs follow their place, as in 板橋上車 and 到板橋 pick up."""
    if verb.text.isascii():
        return before is not None and before.text in ("到", "在", "去", "来")
    return verb.gap_before is Gap.NONE or before is None or before.has_tag("located")


def _leads_to_place(cue: Token) -> bool:
    following = cue.walk_forward(3, Gap.LINE)
    return cue.has_tag("to", "arrow") and any(
        token.kind in (Kind.PLACE, Kind.AIRPORT, Kind.TERMINAL) and not token.has_tag("abroad")
        for token in following
    )


def _is_final(place: Token, before: Token | None, after: Token | None) -> bool:
    is_returned_to = before is not None and (
        before.has_tag("dropoff") or before.text.startswith(("送", "回", "返"))
    )
    is_labeled = place.has_label("dropoff") and not place.has_label("pickup")
    return (
        is_returned_to
        or is_labeled
        or (
            place.role == "dest"
            and after is not None
            and after.has_tag("dropoff")
            and not after.text.isascii()
        )
    )
