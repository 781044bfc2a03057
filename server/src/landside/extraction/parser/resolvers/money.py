"""The fare, who pays which part of it, and how."""

from decimal import Decimal

from landside.extraction.parser.reading import Reading, Readings, get_value
from landside.extraction.parser.splitting import Order
from landside.extraction.parser.tokens import Kind, Token, TokenIndex
from landside.extraction.schemas import ReasonCode

AmountsByRole = dict[str | None, Reading[Decimal]]

FARE_ROLES = ("payout", "total", "fare", None)
COMMISSION_UNIT = 100
MAX_OFFER_DIFFERENCE = Decimal("0.4")
PAYMENT_METHODS = ("platform", "cash", "transfer", "card")


def resolve_money(order: Order, is_from_platform: bool) -> Readings:
    layers = map(_read_amounts, order.layers)
    amounts = next((amounts for amounts in layers if amounts.keys() - {"surcharge"}), {})
    readings = _scale_commission(_read_shares(amounts))
    paid = next((cue for cue in order.find_tokens("paid") if not cue.follows("negation")), None)
    if paid and is_from_platform and not order.find_token("cash"):
        readings["payment_method"] = Reading("platform", paid)
    elif method := _read_payment_method(order):
        readings["payment_method"] = method
    if (account := order.find_token("on_account")) and "collect" not in amounts and not order.has("cash"):
        readings["passenger_payable_amount"] = Reading(Decimal(0), account)
    # A passenger who has paid, of a trip with a payout, paid the source, which still owes the driver.
    if paid and "payout" in amounts and "collect" not in amounts:
        settled: Readings = {
            "passenger_payable_amount": Reading(Decimal(0), paid),
            "commission_amount": Reading(Decimal(0), amounts["payout"].token),
        }
        return settled | readings
    return _read_amount_paid(readings, amounts.get("deposit"), paid) | readings


def _read_amounts(layer: TokenIndex) -> AmountsByRole:
    tokens_by_role: dict[str | None, list[Token]] = {}
    for amount in layer.select_tokens(Kind.AMOUNT):
        tokens_by_role.setdefault(amount.role, []).append(amount)
    return {role: _choose_amount(candidates) for role, candidates in tokens_by_role.items()}


def _choose_amount(candidates: list[Token]) -> Reading[Decimal]:
    """Prefer an amount with a currency. Of several such, a negotiation's last is the agreed one."""
    candidates = [amount for amount in candidates if not amount.is_a("unmarked")] or candidates
    first, last = candidates[0], candidates[-1]
    amount = last if not first.label and first.line_index != last.line_index else first
    reason_code: ReasonCode | None = "foreign_currency" if amount.is_a("foreign_currency") else None
    return Reading(amount.value, amount, reason_code).contest(other.value for other in candidates)


def _read_shares(amounts: AmountsByRole) -> Readings:
    readings: Readings = {"commission_amount": amounts["commission"]} if "commission" in amounts else {}
    role = next((role for role in FARE_ROLES if role in amounts), None)
    price, collected = amounts.get(role), amounts.get("collect")
    if collected and price and collected.value != price.value:
        return readings | _divide_fare(price, collected, is_payout=role == "payout")
    if collected and "top_up" in amounts:
        total = Reading(
            collected.value + amounts["top_up"].value, collected.token, "inferred", collected.value
        )
        return readings | {"fare": total, "passenger_payable_amount": collected}
    fare = price or collected or _add_installments(amounts)
    if fare is None:
        return readings
    if role != "payout":
        fare = fare.contest(amounts[other].value for other in ("total", "fare") if other in amounts)
    if None in amounts and _may_be_other_offer(amounts[None], fare):
        fare = fare.contest([amounts[None].value])
    is_stated_total = role == "total" or bool(fare.token and fare.token.label)
    return readings | {"fare": fare.doubt_unless(is_stated_total or "surcharge" not in amounts)}


def _may_be_other_offer(amount: Reading[Decimal], fare: Reading[Decimal]) -> bool:
    """An amount without a role that is near a fare in prose may be the outcome of a negotiation."""
    is_labeled = fare.token is not None and bool(fare.token.label)
    return not is_labeled and abs(amount.value - fare.value) <= fare.value * MAX_OFFER_DIFFERENCE


def _scale_commission(readings: Readings) -> Readings:
    """Dispatch groups write a commission in hundreds: 回2 is 200."""
    commission, fare = readings.get("commission_amount"), get_value(readings, "fare")
    if commission is None or fare is None or not 0 < commission.value * COMMISSION_UNIT < fare:
        return readings
    scaled = Reading(commission.value * COMMISSION_UNIT, commission.token, "inferred", commission.value)
    return readings | {"commission_amount": scaled}


def _divide_fare(price: Reading[Decimal], collected: Reading[Decimal], is_payout: bool) -> Readings:
    """What the driver collects beyond the payout goes back to the source."""
    if not (is_payout and collected.value > price.value):
        return {"fare": price.contest([collected.value]), "passenger_payable_amount": collected}
    return {
        "fare": collected.doubt("inferred", price.value),
        "passenger_payable_amount": collected,
        "commission_amount": Reading(collected.value - price.value, price.token, "inferred"),
    }


def _add_installments(amounts: AmountsByRole) -> Reading[Decimal] | None:
    deposit, balance = amounts.get("deposit"), amounts.get("balance")
    return Reading(deposit.value + balance.value, balance.token, "inferred") if deposit and balance else None


def _read_amount_paid(readings: Readings, deposit: Reading[Decimal] | None, paid: Token | None) -> Readings:
    # A passenger who paid the platform owes nothing, but the platform still owes the driver.
    if get_value(readings, "payment_method") == "platform":
        return {"passenger_payable_amount": Reading(Decimal(0), paid)}
    fare = get_value(readings, "fare")
    if fare is None:
        return {}
    if deposit and deposit.value <= fare:
        return {"amount_paid": deposit.doubt("inferred")}
    return {"amount_paid": Reading(fare, paid, "inferred")} if paid else {}


def _read_payment_method(order: Order) -> Reading[str] | None:
    cues = order.find_tokens(*PAYMENT_METHODS, "labeled_transfer")
    methods = {cue: method for cue in cues if (method := _find_payment_method(cue))}
    if not methods:
        return None
    cue = max(methods, key=lambda token: (token.is_a("platform"), token.has_label("payment"), token.start))
    return Reading(methods[cue], cue).contest(methods.values())


def _find_payment_method(cue: Token) -> str | None:
    if cue.follows("negation"):
        return None
    if cue.is_a("labeled_transfer"):
        return "transfer" if cue.has_label("payment", "fare") or cue.follows(Kind.AMOUNT) else None
    return next(method for method in PAYMENT_METHODS if method in cue.tags)
