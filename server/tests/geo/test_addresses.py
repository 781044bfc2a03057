import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from landside.geo.airports import is_major_airport, load_airports, load_terminals
from landside.geo.gazetteer import Coordinates, resolve_address
from landside.geo.taiwan_places import load_districts, load_taiwan_index

TAIPEI = Coordinates(25.04, 121.53)
KEELUNG = Coordinates(25.13, 121.74)
SHANGHAI = Coordinates(31.23, 121.47)


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("110台北市信義區松仁路88號", "台北市信義區"),
        ("１１０ 臺北市　信義區 松仁路８８號", "台北市信義區"),
        ("台北市信义区松仁路88号", "台北市信義區"),
        ("No. 7, Sec. 5, Xinyi Rd, Xinyi District, Taipei City 110", "台北市信義區"),
        ("da'an dist., taipei", "台北市大安區"),
        ("基隆市信義區義七路", "基隆市信義區"),
        ("信義鄉", "南投縣信義鄉"),
        ("板橋文化路一段", "新北市板橋區"),
        ("台北縣板橋市", "新北市板橋區"),
        ("台中市東區", "台中市東區"),
        ("台北市中山北路二段", "台北市"),
        ("台北東區", "台北市"),
        ("花蓮翰品酒店", "花蓮縣"),
        ("台中高鐵", "高鐵台中站"),
        ("桃園機場二航", "桃園國際機場第二航廈"),
        ("TPE T1", "桃園國際機場第一航廈"),
        ("Gatwick North", "倫敦蓋威克機場北航廈"),
        ("Taoyaun Airport", "桃園國際機場"),
    ],
)
def test_resolves_to_the_most_precise_known_place(text, expected_name):
    assert resolve_address(text, TAIPEI).name_zh == expected_name


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("10 Downing Street, London SW1A 2AA", "London, United Kingdom"),
        ("London Road, Brighton", "Brighton, United Kingdom"),
        ("Paris, TX", "Paris, TX"),
        ("Albany, New York", "Albany, NY"),
        ("大阪市中央区難波", "Osaka, Japan"),
    ],
)
def test_resolves_an_address_abroad_to_its_city(text, expected_name):
    assert resolve_address(text).name_en == expected_name


@pytest.mark.parametrize(
    "text",
    [
        "南京東路三段",
        "成功大學",
        "台南擔仔麵",
        "巴黎春天",
        "東區",
        "Hotel Paris",
        "Richmond, Victoria",
        "Zhongyi Station",
        "中正路100號",
    ],
)
def test_does_not_resolve_to_a_lookalike_far_away(text):
    assert resolve_address(text, TAIPEI) is None


def test_a_hotel_chain_in_another_country_is_not_the_one_in_taipei():
    assert resolve_address("君悦酒店", SHANGHAI) is None


def test_a_landmark_outside_the_named_district_is_ignored():
    assert resolve_address("高雄市三民區 九份芋圓", TAIPEI).name_zh == "高雄市三民區"


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [("新北市三重區 九份芋圓", "新北市三重區"), ("新北市淡水區中正路 近台北車站", "新北市淡水區")],
)
def test_a_landmark_in_another_district_of_the_region_is_ignored(text, expected_name):
    assert resolve_address(text, TAIPEI).name_zh == expected_name


@pytest.mark.parametrize(
    ("district_name", "landmark_name"),
    [
        ("台北市中正區", "台北車站"),
        ("台中市和平區", "武陵農場"),
        ("南投縣仁愛鄉", "合歡山"),
        ("南投縣鹿谷鄉", "溪頭自然教育園區"),
        ("台東縣卑南鄉", "知本溫泉"),
        ("桃園市大園區", "桃園國際機場"),
    ],
)
def test_a_landmark_in_the_named_district_is_used(district_name, landmark_name):
    assert resolve_address(district_name + landmark_name, TAIPEI).name_zh == landmark_name


def test_a_short_district_name_after_its_county_is_the_district():
    assert resolve_address("花蓮縣瑞穗天合", TAIPEI).name_zh == "花蓮縣瑞穗鄉"


@pytest.mark.parametrize("text", ["T2 桃機", "第二航廈 桃園機場", "Terminal 2, Taoyuan Airport"])
def test_a_terminal_may_precede_its_airport(text):
    assert resolve_address(text, TAIPEI).terminal == "2"


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [("Danshui", "新北市淡水區"), ("Chungli", "桃園市中壢區"), ("Taizhong", "台中市")],
)
def test_resolves_another_romanization(text, expected_name):
    assert resolve_address(text, TAIPEI).name_zh == expected_name


@pytest.mark.parametrize(
    ("near", "expected_county"), [(TAIPEI, "台北市"), (KEELUNG, "基隆市"), (None, "台北市")]
)
def test_a_repeated_district_name_goes_to_the_one_near_home(near, expected_county):
    assert resolve_address("信義區", near).county == expected_county


def test_a_street_address_resolves_in_each_of_the_368_districts():
    districts = load_districts()

    resolved = [resolve_address(f"{district.name_zh}中山路100號", TAIPEI) for district in districts]

    assert len(districts) == 368
    assert resolved == districts


@pytest.mark.parametrize("locale", ["en", "zh-TW"])
def test_each_display_name_resolves_to_its_own_place(locale):
    places = {place for values in load_taiwan_index().values_by_key.values() for place in values}
    places.update(load_terminals().values(), filter(is_major_airport, load_airports().values()))

    mismatches = [place.name_en for place in places if resolve_address(place.get_name(locale)) is not place]

    assert mismatches == []


@given(st.sampled_from(load_districts()), st.sampled_from(["", " ", "\u3000", "\n"]))
@settings(derandomize=True, deadline=None)
def test_spacing_and_the_variant_of_tai_do_not_change_the_result(district, separator):
    text = district.county.replace("台", "臺") + separator + district.name_zh.removeprefix(district.county)

    assert resolve_address(text) is district
