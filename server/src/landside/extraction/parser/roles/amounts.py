"""Roles of amounts: payout, total, fare, collect, commission, top_up, deposit, balance, surcharge, bundle."""

from landside.extraction.parser.tokens import Gap, Kind, Token, select_kind

# Where a label or cue has several of these tags, the first decides.
ROLES = (
    "surcharge",
    "commission",
    "top_up",
    "deposit",
    "balance",
    "payout",
    "collect",
    "total",
    "fare",
    "bundle",
)
SURCHARGE_LABELS = ("child_seat", "sign", "via")
POSTFIX_ROLES = ("surcharge", "deposit", "payout", "total", "bundle")
PER_TRIP_CUES = ("each way", "per trip", "per leg")


def assign_amount_roles(tokens: list[Token]) -> None:
    for amount in select_kind(tokens, Kind.AMOUNT):
        cue_role = _get_role_after(amount) or _get_role_before(amount)
        label_role = _get_label_role(amount)
        is_first_value = amount.follows_kind(Kind.LABEL, max_gap=Gap.LINE)
        keeps_label = label_role and (cue_role is None or (is_first_value and cue_role != "surcharge"))
        amount.role = label_role if keeps_label else cue_role


def _get_label_role(amount: Token) -> str | None:
    if amount.has_label(*SURCHARGE_LABELS):
        return "surcharge"
    if {"deposit", "total"} <= amount.label or {"deposit", "fare"} <= amount.label:
        return "total"
    return next((role for role in ROLES if role in amount.label), None)


def _get_role_before(amount: Token) -> str | None:
    if amount.follows_kind(Kind.CHILD_SEATS, max_gap=Gap.NONE) and amount.value < 500:
        return "surcharge"
    if (
        amount.previous
        and amount.previous.text == "+"
        and amount.previous.follows_kind(Kind.AMOUNT, Kind.CHILD_SEATS)
    ):
        return "surcharge"
    for index, token in enumerate(amount.walk_backward(3)):
        if token.kind is not Kind.KEYWORD:
            return None
        if token.has_tag("sign") and amount.gap_before is Gap.NONE:
            return "surcharge"
        is_adjacent = index == 0 or len(token.text) > 1 or token.has_tag("collect")
        role = next((role for role in ROLES if role in token.tags), None)
        if role and is_adjacent and not (token.text.isascii() and token.follows_kind(Kind.AMOUNT)):
            return role
    return None


def _get_role_after(amount: Token) -> str | None:
    """Read "£42 net" and "$95/hr", but leave "1200 deposit 500" to the second amount."""
    cue = amount.get_next(Gap.CLAUSE)
    if not cue or cue.kind is not Kind.KEYWORD or cue.precedes_kind(Kind.AMOUNT):
        return None
    if cue.text in PER_TRIP_CUES:
        return "fare"
    is_rate = cue.text in ("hr", "hour", "ph", "h", "day") and amount.gap_after is Gap.CLAUSE
    is_inclusion = cue.text.startswith(("incl", "plus", "含", "加"))
    if is_rate:
        return "surcharge"
    if (
        is_inclusion
        or amount.gap_after is Gap.CLAUSE
        or not (cue.text.isascii() or cue.gap_before is Gap.NONE)
    ):
        return None
    return next((role for role in POSTFIX_ROLES if role in cue.tags), None)
