"""The Valhalla and Photon adapters, against a local stub that answers in their documented formats."""

import logging
import time

import pytest

from landside.geo.routing import valhalla
from tests.support.config import build_config

TAIPEI_STATION = {"lat": 25.0478, "lng": 121.5171}
BANQIAO_STATION = {"lat": 25.0141, "lng": 121.4638}
SONGREN_ROAD = {"street": "松仁路", "housenumber": "88", "district": "信義區", "city": "臺北市"}


@pytest.fixture
def config(database_url, httpserver):
    url = httpserver.url_for("/")
    return build_config(database_url, valhalla_url=url, photon_url=url)


@pytest.fixture
def post_route(signed_in_client):
    def post(origin=TAIPEI_STATION, dest=BANQIAO_STATION):
        return signed_in_client.post("/route", json={"origin": origin, "dest": dest}).json

    return post


@pytest.fixture
def get_places(signed_in_client):
    return lambda text, **query: signed_in_client.get("/places", query_string={"q": text, **query}).json[
        "places"
    ]


def stub_route(httpserver, **summary):
    body = {"trip": {"summary": {"length": 8.321, "time": 796.7, "has_ferry": False, **summary}}}
    httpserver.expect_request("/route", method="POST").respond_with_json(body)


def stub_search(httpserver, properties, lat=25.0369, lng=121.5682):
    feature = {
        "type": "Feature",
        "properties": properties,
        "geometry": {"type": "Point", "coordinates": [lng, lat]},
    }
    httpserver.expect_request("/api").respond_with_json({"features": [feature]})


def test_a_road_route_is_not_approximate(httpserver, post_route):
    stub_route(httpserver)

    assert post_route() == {"km": 8.3, "durationMin": 14, "isApproximate": False, "isSamePlace": False}


def test_a_road_route_from_a_district_centre_is_approximate(httpserver, post_route):
    stub_route(httpserver)
    httpserver.expect_request("/api").respond_with_json({"features": []})

    assert post_route(origin={"text": "台北市信義區"})["isApproximate"]


@pytest.mark.parametrize(
    ("status", "body"),
    [(400, '{"error_code": 171, "error": "No suitable edges near location"}'), (503, ""), (200, "<html>")],
)
def test_the_estimate_replaces_a_failed_road_route(httpserver, post_route, status, body):
    httpserver.expect_request("/route").respond_with_data(body, status)

    assert post_route()["isApproximate"]


@pytest.fixture
def short_timeout(monkeypatch):
    monkeypatch.setattr(valhalla, "TIMEOUT_SECONDS", 0.05)


@pytest.mark.usefixtures("short_timeout")
def test_the_estimate_replaces_a_road_route_that_times_out(httpserver, post_route, caplog):
    httpserver.expect_request("/route").respond_with_handler(lambda _: time.sleep(0.2))

    assert post_route()["isApproximate"]
    assert "ReadTimeout" in caplog.text


def test_a_ferry_is_not_a_road(httpserver, post_route):
    stub_route(httpserver, has_ferry=True)

    assert post_route(dest={"lat": 23.57, "lng": 119.58})["code"] == "no_road"


@pytest.mark.parametrize(
    ("properties", "expected_text", "expected_kind"),
    [
        (SONGREN_ROAD, "臺北市信義區松仁路88號", "address"),
        ({"name": "松仁路", "city": "臺北市", "osm_key": "highway"}, "臺北市松仁路", "street"),
        (
            {"name": "Stadium", "street": "Olympischer Platz", "housenumber": "3"},
            "Stadium, 3 Olympischer Platz",
            "address",
        ),
    ],
)
def test_street_results_are_suggested(httpserver, get_places, properties, expected_text, expected_kind):
    stub_search(httpserver, properties)

    [place] = get_places("松仁路88")

    assert (place["text"], place["kind"], place["lat"]) == (expected_text, expected_kind, 25.0369)


def test_the_query_reaches_photon_as_one_parameter(httpserver, get_places):
    stub_search(httpserver, SONGREN_ROAD)

    get_places("A&B Road #1&limit=99", **TAIPEI_STATION)

    arguments = httpserver.log[-1][0].args
    assert (arguments["q"], arguments["lon"]) == ("A&B Road #1&limit=99", "121.5171")


def test_the_address_is_not_logged(httpserver, get_places, caplog):
    httpserver.expect_request("/api").respond_with_data("", 500)
    caplog.set_level(logging.INFO)

    get_places("Songren")

    # werkzeug's records are those of the Photon stub.
    logged_values = str([vars(record) for record in caplog.records if record.name != "werkzeug"])
    assert "Photon request failed" in logged_values
    assert "Songren" not in logged_values


def test_built_in_places_are_suggested_when_photon_fails(httpserver, get_places):
    httpserver.expect_request("/api").respond_with_data("", 500)

    assert get_places("台北車站")[0]["text"] == "Taipei Main Station"


def test_a_route_starts_at_the_geocoded_address(httpserver, post_route):
    stub_search(httpserver, SONGREN_ROAD)
    stub_route(httpserver)

    post_route(origin={"text": "台北市信義區松仁路88號"})

    assert httpserver.log[-1][0].json["locations"][0]["lat"] == 25.0369


@pytest.mark.parametrize(("text", "lat"), [("松仁路88號", 23.0), ("松江路88號", 25.0369)])
def test_a_distant_or_differently_named_result_is_not_used(httpserver, post_route, text, lat):
    stub_search(httpserver, SONGREN_ROAD, lat=lat)

    assert post_route(origin={"text": text})["code"] == "place_not_found"
