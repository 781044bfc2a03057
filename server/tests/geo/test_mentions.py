import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from landside.geo.gazetteer import find_airport_mentions, find_place_mentions, get_airport, get_country_code
from landside.geo.normalization import fold_text


def read_airports(text, country_code="TW"):
    mentions = find_airport_mentions(text, country_code)
    return [(mention.airport.airport_code, mention.is_ambiguous) for mention in mentions]


def read_place_names(text, country_code="TW"):
    return [text[mention.start : mention.end] for mention in find_place_mentions(text, country_code)]


@pytest.mark.parametrize(
    ("text", "code"),
    [
        ("1720 桃機-大同 $900", "TPE"),
        ("松机送", "TSA"),
        ("臺北松山機場", "TSA"),
        ("小港機場", "KHH"),
        ("桃園T2", "TPE"),
        ("关空", "KIX"),
        ("関西空港", "KIX"),
        ("浦东国际机场", "PVG"),
        ("HEATHROW", "LHR"),
        ("Changi", "SIN"),
        ("Taoyuan Airport", "TPE"),
        ("ＴＰＥ", "TPE"),
        ("tpe", "TPE"),
    ],
)
def test_finds_an_airport_by_any_of_its_names(text, code):
    assert read_airports(text) == [(code, False)]


@pytest.mark.parametrize(("text", "code"), [("桃園送", "TPE"), ("接松山", "TSA"), ("小港", "KHH")])
def test_a_name_shared_with_a_district_is_ambiguous(text, code):
    assert read_airports(text) == [(code, True)]


def test_a_city_with_several_airports_is_ambiguous():
    assert read_airports("London airport", "GB") == [("LHR", True)]


@pytest.mark.parametrize(
    "text", ["松山區", "松山路", "桃園高鐵站", "3 PAX, ETA 10:00, SUV", "a man by the sea"]
)
def test_other_uses_of_a_name_or_code_are_not_airports(text):
    assert read_airports(text) == []


def test_a_shared_name_goes_to_the_major_airport():
    assert read_airports("Sydney airport") == [("SYD", False)]


@pytest.mark.parametrize(("country_code", "code"), [("GB", "BHX"), ("US", "BHM")])
def test_a_shared_name_goes_to_the_callers_country(country_code, code):
    assert read_airports("Birmingham Airport", country_code) == [(code, False)]


def test_an_airport_span_includes_the_airport_word_but_not_the_terminal():
    text = "🚕 ０５３０ 桃園機場第二航廈"

    [mention] = find_airport_mentions(text)

    assert text[mention.start : mention.end] == "桃園機場"


def test_an_airport_has_a_name_in_both_languages():
    airport = get_airport("tsa")

    assert (airport.get_name("zh-TW"), airport.get_name("en")) == ("台北松山機場", "Taipei Songshan Airport")


def test_a_time_zone_gives_its_country():
    assert [get_country_code(zone) for zone in ("Asia/Taipei", "Europe/London")] == ["TW", "GB"]


def test_finds_districts_with_and_without_their_suffix():
    assert read_place_names("0610 新店送 2315接土城區") == ["新店", "土城區"]


def test_a_street_named_after_a_place_is_not_a_mention():
    assert read_place_names("信義路 中山北路 Xinyi Rd") == []


def test_cities_are_limited_to_the_callers_country():
    assert read_place_names("Reading to Paris", "GB") == ["Reading"]


@given(st.text())
@settings(derandomize=True, deadline=None)
def test_folding_preserves_offsets(text):
    assert len(fold_text(text)) == len(text)
