"""`GET /places` and `POST /route`."""

from http import HTTPStatus

from apiflask import APIBlueprint

from landside.auth.guard import auth
from landside.errors import ApiError
from landside.geo.route_planner import UnresolvedPlaceError, plan_route
from landside.geo.routing.route import NoRoadError
from landside.geo.schemas import PlacesQuery, PlacesResponse, RouteRequest, RouteResponse
from landside.geo.suggestions import suggest_places
from landside.services import get_services

blueprint = APIBlueprint("geo", __name__)


@blueprint.get("/places")
@blueprint.auth_required(auth)
@blueprint.input(PlacesQuery, location="query")
@blueprint.output(PlacesResponse)
@blueprint.doc(operation_id="searchPlaces")
def search_places(query_data: PlacesQuery) -> PlacesResponse:
    """Suggest places for a partly typed address."""
    return PlacesResponse(places=suggest_places(query_data, get_services().street_search))


@blueprint.post("/route")
@blueprint.auth_required(auth)
@blueprint.input(RouteRequest)
@blueprint.output(RouteResponse)
@blueprint.doc(operation_id="computeRoute")
def compute_route(json_data: RouteRequest) -> RouteResponse:
    """Compute the driving distance and time.

    Answers 422 with the code `place_not_found` (`fields` names the end) or `no_road`.
    """
    services = get_services()
    try:
        return plan_route(json_data, services.route_provider, services.street_search)
    except UnresolvedPlaceError as error:
        fields = dict.fromkeys(error.field_names, "Unknown place")
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "place_not_found", str(error), fields) from error
    except NoRoadError as error:
        message = "No road connects origin and dest"
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "no_road", message) from error
