import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from landside.geo.route_planner import LOCAL_DRIVE, plan_route
from landside.geo.routing.estimator import RouteEstimator
from landside.geo.routing.landmasses import TAIWAN, find_landmass
from landside.geo.routing.route import NoRoadError
from landside.geo.schemas import RouteRequest
from landside.geo.taiwan_places import load_districts

MAIN_ISLAND_POINTS = st.sampled_from(
    [district.coordinates for district in load_districts() if find_landmass(district.coordinates) == TAIWAN]
)
TERMINAL_2 = {"lat": 25.0772, "lng": 121.2323}


def plan(origin, dest, near=None):
    origin, dest = ({"text": end} if isinstance(end, str) else end for end in (origin, dest))
    return plan_route(RouteRequest(origin=origin, dest=dest, near=near), RouteEstimator(), None)


def compute_speed_kmh(route):
    return route.km / route.duration_min * 60


@pytest.mark.parametrize(
    ("origin", "dest"),
    [
        ("臺北市松仁路８８號", "台北市 松仁路88號"),
        ("王先生家", "王先生家"),
        ("桃園機場第二航廈", "Taoyuan Airport T2"),
        (TERMINAL_2, "TPE T2"),
    ],
)
def test_the_same_text_or_terminal_needs_no_drive(origin, dest):
    route = plan(origin, dest)

    assert (route.is_same_place, route.duration_min) == (True, 0)


def test_two_terminals_need_a_drive():
    assert plan("桃園機場第一航廈", "桃園機場第二航廈").duration_min >= 5


def test_equal_text_at_different_coordinates_needs_a_drive():
    origin = {"text": "中正路1號", "lat": 25.0, "lng": 121.5}

    assert not plan(origin, {**origin, "lat": 24.9}).is_same_place


def test_two_addresses_in_one_district_get_a_local_drive():
    assert plan("信義區松仁路88號", "信義區松德路1號").duration_min == LOCAL_DRIVE.duration_min


def test_two_addresses_saved_with_one_centre_get_a_local_drive():
    center = load_districts()[0].coordinates
    origin = {"text": "中山路1號", "lat": center.lat, "lng": center.lng}

    assert plan(origin, {**origin, "text": "中山路900號"}).duration_min == LOCAL_DRIVE.duration_min


def test_coordinates_take_precedence_over_text():
    assert plan({"text": "高雄", **TERMINAL_2}, "台北車站").km < 60


def test_home_decides_between_districts_of_one_name():
    assert plan("大安區", "台中車站", near={"lat": 24.35, "lng": 120.62}).km < 60


def test_the_other_end_decides_between_cities_of_one_name():
    assert plan("Birmingham", "Atlanta Airport").km < 400


def test_the_east_coast_is_slower_than_the_west_coast():
    assert compute_speed_kmh(plan("宜蘭", "台東")) < 0.7 * compute_speed_kmh(plan("新竹", "高雄"))


def test_crossing_the_central_mountains_takes_hours():
    assert plan("台中車站", "花蓮車站").duration_min > 240


@pytest.mark.parametrize(
    ("origin", "dest"),
    [
        ("台北車站", "金門機場"),
        ("東港", "小琉球"),
        ("台東", "綠島"),
        ("南竿", "北竿"),
        ("金門機場", "廈門機場"),
        ("TPE", "NRT"),
        ("HND", "OKA"),
        ("ICN", "CJU"),
        ("LHR", "DUB"),
        ("JFK", "LIS"),
    ],
)
def test_places_across_the_sea_have_no_road(origin, dest):
    with pytest.raises(NoRoadError):
        plan(origin, dest)


@pytest.mark.parametrize(
    ("origin", "dest"),
    [("澎湖機場", "西嶼鄉"), ("KIX", "京都"), ("AMS", "CDG"), ("SIN", "KUL"), ("SEA", "YVR")],
)
def test_places_joined_by_a_bridge_or_a_border_have_a_road(origin, dest):
    assert plan(origin, dest).km > 10


@given(MAIN_ISLAND_POINTS, MAIN_ISLAND_POINTS)
@settings(derandomize=True, deadline=None)
def test_an_estimate_is_the_same_in_both_directions(origin, dest):
    outbound, inbound = (
        RouteEstimator().compute_route(origin, dest),
        RouteEstimator().compute_route(dest, origin),
    )

    assert outbound.duration_min == pytest.approx(inbound.duration_min)


@given(MAIN_ISLAND_POINTS, MAIN_ISLAND_POINTS)
@settings(derandomize=True, deadline=None)
def test_an_estimate_is_never_shorter_than_the_straight_line(origin, dest):
    assert RouteEstimator().compute_route(origin, dest).km >= origin.compute_distance_km(dest)
