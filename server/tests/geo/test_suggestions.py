import pytest

from landside.geo.schemas import PlacesQuery
from landside.geo.search import RESULT_LIMIT
from landside.geo.suggestions import suggest_places

TAIPEI = {"lat": 25.04, "lng": 121.53}
KEELUNG = {"lat": 25.13, "lng": 121.74}
LONDON = {"lat": 51.51, "lng": -0.13}


def suggest(text, home=TAIPEI):
    return suggest_places(PlacesQuery(q=text, locale="en" if text.isascii() else "zh-TW", **home), None)


def suggest_texts(text, home=TAIPEI):
    return [suggestion.text for suggestion in suggest(text, home)]


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("臺北車", "台北車站"),
        ("松機", "台北松山機場"),
        ("桃園機場 T2", "桃園國際機場第二航廈"),
        ("hyatt", "Grand Hyatt Taipei"),
        ("lax", "Los Angeles International Airport"),
        ("osaka", "Osaka, Japan"),
    ],
)
def test_the_best_match_is_first(text, expected_text):
    assert suggest_texts(text)[0] == expected_text


def test_an_airport_is_followed_by_its_terminals():
    assert [suggestion.kind for suggestion in suggest("桃機")] == ["airport", "terminal", "terminal"]


@pytest.mark.parametrize(("home", "expected_text"), [(TAIPEI, "台北市信義區"), (KEELUNG, "基隆市信義區")])
def test_places_near_home_rank_first(home, expected_text):
    assert suggest_texts("信義", home)[0] == expected_text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [("桃圓機場", "桃園國際機場"), ("信意區", "台北市信義區"), ("kaohsuing", "Kaohsiung City")],
)
def test_a_typo_is_corrected(text, expected_text):
    assert suggest_texts(text)[0] == expected_text


def test_a_typo_is_not_corrected_to_a_place_far_from_home():
    assert suggest_texts("kaohsuing", LONDON) == []


@pytest.mark.parametrize(
    ("text", "unexpected_text"),
    [
        ("竹北車站", "台北車站"),
        ("台南晶華酒店", "台北晶華酒店"),
        ("台中福華", "台北福華大飯店"),
        ("竹南科學園區", "南部科學園區"),
    ],
)
def test_a_correction_does_not_leave_the_named_region(text, unexpected_text):
    assert unexpected_text not in suggest_texts(text)


def test_an_unknown_terminal_is_not_corrected_to_another():
    assert suggest_texts("松山機場第三航廈") == ["松山機場第三航廈"]


def test_a_street_address_keeps_its_text_and_gets_its_district():
    [suggestion] = suggest("台北市信義區松仁路88號")

    assert (suggestion.text, suggestion.kind) == ("台北市信義區松仁路88號", "district")
    assert suggestion.detail == "台北市信義區"


def test_an_address_beside_a_landmark_is_not_exact():
    assert suggest("日月潭水社碼頭旁")[-1].kind == "district"


def test_the_number_of_suggestions_is_limited():
    assert len(suggest("sa")) == RESULT_LIMIT
