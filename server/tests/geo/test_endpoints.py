import pytest

TAIPEI_STATION = {"lat": 25.0478, "lng": 121.5171}


@pytest.fixture
def get_places(signed_in_client):
    return lambda **query: signed_in_client.get("/places", query_string=query)


@pytest.fixture
def post_route(signed_in_client):
    return lambda origin, dest: signed_in_client.post("/route", json={"origin": origin, "dest": dest})


def test_places_requires_a_session(client):
    assert client.get("/places?q=taipei").status_code == 401


def test_route_requires_a_session(client):
    assert client.post("/route", json={}).status_code == 401


def test_places_answers_in_the_requested_language(get_places):
    response = get_places(q="桃機", locale="zh-TW", **TAIPEI_STATION)

    assert response.json["places"][0] == {
        "text": "桃園國際機場",
        "lat": pytest.approx(25.08, abs=0.01),
        "lng": pytest.approx(121.23, abs=0.01),
        "kind": "airport",
        "detail": "TPE",
        "terminal": None,
    }


def test_a_terminal_suggestion_names_its_terminal(get_places):
    response = get_places(q="桃園機場第二航廈", locale="zh-TW")

    assert response.json["places"][0]["terminal"] == "2"


@pytest.mark.parametrize("text", ["", "  ", "\x00", "%", "🚕"])
def test_places_is_empty_for_a_query_without_words(get_places, text):
    assert get_places(q=text).json == {"places": []}


@pytest.mark.parametrize(
    "query",
    [{}, {"q": "a" * 501}, {"q": "a", "lat": 25}, {"q": "a", "lat": 91, "lng": 0}, {"q": "a", "lat": "nan"}],
)
def test_places_rejects_an_invalid_query(get_places, query):
    response = get_places(**query)

    assert (response.status_code, response.json["code"]) == (422, "validation_failed")


def test_route_joins_an_address_and_coordinates(post_route):
    response = post_route({"text": "Taoyuan Airport T2"}, TAIPEI_STATION)

    assert response.json == {
        "km": pytest.approx(42, abs=5),
        "durationMin": pytest.approx(50, abs=10),
        "isApproximate": True,
        "isSamePlace": False,
    }


def test_route_names_the_end_that_is_unknown(post_route):
    response = post_route(TAIPEI_STATION, {"text": "王先生家"})

    assert (response.status_code, response.json["code"]) == (422, "place_not_found")
    assert list(response.json["fields"]) == ["dest"]


def test_route_to_an_island_has_its_own_error_code(post_route):
    response = post_route(TAIPEI_STATION, {"text": "澎湖縣馬公市"})

    assert (response.status_code, response.json["code"]) == (422, "no_road")


@pytest.mark.parametrize("origin", [{}, {"text": " "}, {"lat": 25}, {"lat": 25, "lng": 181}, None])
def test_route_rejects_an_invalid_end(post_route, origin):
    response = post_route(origin, TAIPEI_STATION)

    assert (response.status_code, response.json["code"]) == (422, "validation_failed")
