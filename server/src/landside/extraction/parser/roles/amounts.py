"""Roles of amounts: payout, total, fare, collect, commission, top_up, deposit, balance, surcharge, bundle."""

from landside.extraction.parser.tokens import Gap, Kind, Tags, Token, select_tokens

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
POSTFIX_ROLES = frozenset({"surcharge", "deposit", "payout", "total", "bundle"})
MAX_FEE = 500


def assign_amount_roles(tokens: list[Token]) -> None:
    for amount in select_tokens(tokens, Kind.AMOUNT):
        cue_role = _find_role_after(amount) or _find_role_before(amount)
        label_role = _find_label_role(amount)
        is_whole_value = amount.follows(Kind.LABEL, max_gap=Gap.LINE) and cue_role != "surcharge"
        amount.role = (label_role or cue_role) if is_whole_value else (cue_role or label_role)


def _find_role(tags: Tags) -> str | None:
    return next((role for role in ROLES if role in tags), None)


def _find_label_role(amount: Token) -> str | None:
    if amount.has_label("child_seat", "sign", "via"):
        return "surcharge"
    is_total_paid = amount.has_label("deposit") and amount.has_label("total", "fare")
    return "total" if is_total_paid else _find_role(amount.label)


def _is_added_fee(amount: Token) -> bool:
    """Match 安椅200, 舉牌+200 and the second amount of 1100+100."""
    is_fee = amount.follows(Kind.CHILD_SEATS, "sign", max_gap=Gap.NONE) and amount.value < MAX_FEE
    is_added = amount.left.text == "+" and amount.left.follows(Kind.AMOUNT, Kind.CHILD_SEATS, "sign")
    return is_fee or is_added


def _find_role_before(amount: Token) -> str | None:
    if _is_added_fee(amount):
        return "surcharge"
    for cue in amount.list_before(3):
        if cue.kind is not Kind.KEYWORD:
            break
        # A single character, such as 回 or 含, has other meanings unless the amount follows it directly.
        may_apply = cue is amount.left or len(cue.text) > 1 or cue.is_a("collect")
        is_postfix = (
            cue.is_latin and cue.text != "=" and cue.follows(Kind.AMOUNT) and not cue.is_a("inclusion")
        )
        if may_apply and not is_postfix and (role := _find_role(cue.tags)):
            return "fare" if role == "bundle" and amount.follows("distributive") else role
    return None


def _find_role_after(amount: Token) -> str | None:
    """Read "£42 net" and "$95/hr", but leave "1200 deposit 500" to the second amount."""
    cue = amount.next
    if cue.kind is not Kind.KEYWORD or cue.precedes(Kind.AMOUNT) or cue.is_a("inclusion"):
        return None
    if amount.gap_after is Gap.CLAUSE:
        return "surcharge" if cue.is_a("rate_unit") else None
    if amount.gap_after > (Gap.SPACE if cue.is_latin else Gap.NONE):
        return None
    return "fare" if cue.is_a("per_leg") else _find_role(cue.tags & POSTFIX_ROLES)
