"""The fare, who pays which part of it, and how."""

from dataclasses import replace
from decimal import Decimal

from landside.extraction.parser.reading import Reading, Readings
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import Kind, Token, select_kind

FARE_ROLES = ("payout", "total", "fare", None)
PAYMENT_METHODS = ("platform", "cash", "transfer", "card")


def resolve_money(order: Order, is_from_platform: bool) -> Readings:
    layers = map(_group_by_role, order.layers)
    amounts = next((amounts for amounts in layers if amounts.keys() - {"surcharge"}), {})
    readings = _read_shares(amounts)
    paid = order.find_tag("paid")
    if paid and is_from_platform and not order.find_tag("cash"):
        readings["payment_method"] = Reading("platform", paid)
    elif method := _read_payment_method(order):
        readings["payment_method"] = method
    return readings | _read_amount_paid(readings, amounts, paid)


def _group_by_role(tokens: list[Token]) -> dict[str | None, list[Token]]:
    amounts: dict[str | None, list[Token]] = {}
    for amount in select_kind(tokens, Kind.AMOUNT):
        amounts.setdefault(amount.role, []).append(amount)
    return amounts


def _read_amount(candidates: list[Token]) -> Reading[Decimal] | None:
    """Prefer an amount with a currency; of several such, a negotiation's last is the agreed one."""
    candidates = [amount for amount in candidates if not amount.has_tag("unmarked")] or candidates
    if not candidates:
        return None
    is_conversation = not candidates[0].label and candidates[0].line_index != candidates[-1].line_index
    amount = candidates[-1] if is_conversation else candidates[0]
    rival = next((other.value for other in candidates if other.value != amount.value), None)
    return Reading(amount.value, amount, "conflicting_values" if rival is not None else None, rival)


def _read_shares(amounts: dict[str | None, list[Token]]) -> Readings:
    role = next((role for role in FARE_ROLES if role in amounts), None)
    price, collected, commission, top_up = (
        _read_amount(amounts.get(name, [])) for name in (role, "collect", "commission", "top_up")
    )
    readings: Readings = {"commission_amount": commission} if commission else {}
    if collected and price and collected.value != price.value:
        readings["passenger_payable_amount"] = collected
        if collected.value > price.value and role == "payout":
            readings["commission_amount"] = Reading(collected.value - price.value, price.token, "inferred")
            return readings | {"fare": replace(collected, reason_code="inferred", alternative=price.value)}
        return readings | {
            "fare": replace(price, reason_code="conflicting_values", alternative=collected.value)
        }
    if collected and top_up:
        fare = Reading(collected.value + top_up.value, collected.token, "inferred", collected.value)
        return readings | {"fare": fare, "passenger_payable_amount": collected}
    if sole_amount := price or collected or _add_installments(amounts):
        fare = sole_amount
        has_extras = "surcharge" in amounts and role != "total" and not (fare.token and fare.token.label)
        readings["fare"] = replace(fare, reason_code=fare.reason_code or "inferred") if has_extras else fare
    return readings


def _add_installments(amounts: dict[str | None, list[Token]]) -> Reading[Decimal] | None:
    deposit, balance = (_read_amount(amounts.get(role, [])) for role in ("deposit", "balance"))
    return Reading(deposit.value + balance.value, balance.token, "inferred") if deposit and balance else None


def _read_amount_paid(
    readings: Readings, amounts: dict[str | None, list[Token]], paid: Token | None
) -> Readings:
    # A passenger who paid the platform owes nothing, but the platform still owes the driver.
    if "payment_method" in readings and readings["payment_method"].value == "platform":
        return {
            "passenger_payable_amount": readings.get("passenger_payable_amount") or Reading(Decimal(0), paid)
        }
    if "fare" not in readings:
        return {}
    deposit = _read_amount(amounts.get("deposit", []))
    if deposit and deposit.value <= readings["fare"].value:
        return {"amount_paid": replace(deposit, reason_code="inferred")}
    return {"amount_paid": Reading(readings["fare"].value, paid, "inferred")} if paid else {}


def _read_payment_method(order: Order) -> Reading[str] | None:
    for layer in order.layers:
        cues = [(method, token) for token in layer if (method := _get_payment_method(token))]
        if cues:
            labeled = [cue for cue in cues if cue[1].has_label("payment")]
            method, token = next((cue for cue in cues if cue[0] == "platform"), (labeled or cues)[-1])
            rival = next((other for other, _ in cues if other != method), None)
            return Reading(method, token, "conflicting_values" if rival else None, rival)
    return None


def _get_payment_method(token: Token) -> str | None:
    if token.kind is not Kind.KEYWORD or (
        token.previous and token.previous.text in ("no", "not", "不收", "不", "勿")
    ):
        return None
    if token.text == "transfer" and token.has_label("payment", "fare"):
        return "transfer"
    return next((method for method in PAYMENT_METHODS if method in token.tags), None)
