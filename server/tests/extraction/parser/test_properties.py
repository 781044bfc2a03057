import json
import re
import unicodedata

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from landside.extraction.parser import TooManyOrdersError
from landside.extraction.schemas import LOW_CONFIDENCE_THRESHOLD
from tests.support.corpora import parse_case, read_cases
from tests.support.parsing import parse_all

CASES = read_cases()
FULL_WIDTH = {code: code + 0xFEE0 for code in range(ord("!"), ord("~") + 1)}
FRAGMENTS = sorted({part for case in CASES for part in re.findall(r"\d+|[A-Za-z]+|\W|\w{1,3}", case["text"])})

quick = settings(max_examples=150, deadline=None, derandomize=True)
cases = st.sampled_from(CASES)
contexts = st.fixed_dictionaries(
    {
        "time_zone": st.sampled_from(
            ["Asia/Taipei", "Europe/London", "America/New_York", "Asia/Tokyo", "UTC"]
        ),
        "locale": st.sampled_from(["zh-TW", "zh-Hant-HK", "en-GB", "en_US", "en", ""]),
        "input_kind": st.sampled_from(["text", "image", "speech"]),
        "now": st.sampled_from(
            ["2027-01-12 09:00", "2028-02-29 23:59", "1900-01-01 12:00", "8999-12-31 00:00"]
        ),
    }
)


@st.composite
def spliced_messages(draw):
    """The start of one corpus message and the end of another."""
    first, second = draw(cases)["text"], draw(cases)["text"]
    return first[: draw(st.integers(0, len(first)))] + second[draw(st.integers(0, len(second))) :]


texts = st.one_of(
    st.text(), st.lists(st.sampled_from(FRAGMENTS), max_size=60).map("".join), spliced_messages()
)


def describe_orders(case, text):
    """Return the orders' values without offsets and without the letter case of copied text."""
    response = parse_case(case, text)
    orders = [response, *response["additionalOrders"]]
    values = [
        [order["extracted"] | {"orderText": ""}, order["confidence"], order["intent"], order["matchFields"]]
        for order in orders
    ]
    return unicodedata.normalize("NFKC", json.dumps(values, ensure_ascii=False)).casefold()


@quick
@given(text=texts, context=contexts)
def test_spans_lie_inside_any_text(text, context):
    length = len(text.encode("utf-16-le")) // 2

    spans = [span for order in parse_all(text, **context) for span in order.spans.values()]

    assert all(0 <= span.start < span.end <= length for span in spans)


@quick
@given(text=texts, context=contexts)
def test_exactly_the_low_confidence_fields_have_hints(text, context):
    for order in parse_all(text, **context):
        doubted = {name for name, value in order.confidence.items() if value < LOW_CONFIDENCE_THRESHOLD}
        assert order.hints.keys() == doubted


@pytest.mark.parametrize(
    "respell",
    [
        pytest.param(lambda text: text.translate(FULL_WIDTH), id="full-width"),
        pytest.param(str.upper, id="upper case"),
        pytest.param(str.lower, id="lower case"),
        pytest.param(lambda text: text.replace("\n", "\r\n"), id="CRLF"),
        pytest.param(lambda text: f"\n {text} \n\n", id="padding"),
    ],
)
def test_spelling_changes_nothing(respell):
    changed_ids = [
        case["id"]
        for case in CASES
        if describe_orders(case, respell(case["text"])) != describe_orders(case, None)
    ]

    assert changed_ids == []


@quick
@given(case=cases, random=st.randoms(use_true_random=False))
def test_odd_spacing_changes_nothing(case, random):
    spaces = ["  ", "\t", "\u3000", "\u00a0", "\u202f", " \u200e"]
    text = re.sub(r" |(?=\n)|(?<=\n)", lambda _: random.choice(spaces), case["text"])

    assert describe_orders(case, text) == describe_orders(case, None)


def build_list(order_count):
    return "\n".join(f"1/20 {index // 10:02}:{index % 10:02} 板橋送機 800" for index in range(order_count))


def test_reads_100_orders():
    assert len(parse_all(build_list(100))) == 100


def test_refuses_101_orders():
    with pytest.raises(TooManyOrdersError):
        parse_all(build_list(101))
