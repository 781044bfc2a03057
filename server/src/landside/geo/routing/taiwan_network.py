"""Routes on Taiwan's main island over a graph of its main corridors."""

import heapq
import math
from dataclasses import dataclass
from functools import cache
from itertools import pairwise
from operator import attrgetter

from landside.geo.data_files import parse_coordinates, read_rows, split_names
from landside.geo.place import Coordinates
from landside.geo.routing.route import Route
from landside.geo.routing.speed_bands import SpeedBands, estimate_drive

# A point joins the graph at its nearest junction or at one at most this much further away.
# A larger margin would let the access drive cut across mountains.
ACCESS_MARGIN_KM = 6.0
MAX_DIRECT_DRIVE_KM = 12.0

get_duration = attrgetter("duration_min")


@dataclass(frozen=True, slots=True)
class RoadClass:
    circuity: float
    speed_bands: SpeedBands

    def estimate_drive(self, origin: Coordinates, dest: Coordinates) -> Route:
        return estimate_drive(origin, dest, self.speed_bands, self.circuity)


# Mean daytime speeds, below the limits of 100-110 km/h on freeways and 80-90 km/h on expressways.
ROAD_CLASSES = {
    "freeway": RoadClass(1.1, ((math.inf, 95),)),
    "expressway": RoadClass(1.15, ((math.inf, 75),)),
    "urban_expressway": RoadClass(1.2, ((math.inf, 55),)),
    "highway": RoadClass(1.15, ((math.inf, 55),)),
    "winding": RoadClass(1.35, ((math.inf, 48),)),
    "mountain": RoadClass(1.9, ((math.inf, 35),)),
    "local": RoadClass(1.3, ((4, 26), (math.inf, 42))),
}


@dataclass(frozen=True, slots=True)
class Junction:
    coordinates: Coordinates
    access_road: RoadClass
    edges: dict[str, Route]


@cache
def load_junctions() -> dict[str, Junction]:
    junctions = {
        row["name"]: Junction(parse_coordinates(row), ROAD_CLASSES[row["access_road_class"]], {})
        for row in read_rows("taiwan_junctions.csv")
    }
    for row in read_rows("taiwan_corridors.csv"):
        road_class = ROAD_CLASSES[row["road_class"]]
        for start, end in pairwise(split_names(row["junctions"])):
            edge = road_class.estimate_drive(junctions[start].coordinates, junctions[end].coordinates)
            junctions[start].edges[end] = junctions[end].edges[start] = edge
    return junctions


def estimate_taiwan_route(origin: Coordinates, dest: Coordinates) -> Route:
    """Return the faster of the route over the corridors and, between neighbours, the direct drive."""
    origin_access, dest_access = _list_access_drives(origin), _list_access_drives(dest)
    routes_by_junction = _find_fastest_routes(origin_access)
    routes = [routes_by_junction[name] + drive for name, drive in dest_access.items()]

    shares_junction = not origin_access.keys().isdisjoint(dest_access)
    if shares_junction or origin.compute_distance_km(dest) <= MAX_DIRECT_DRIVE_KM:
        roads = [load_junctions()[next(iter(access))].access_road for access in (origin_access, dest_access)]
        routes.append(max((road.estimate_drive(origin, dest) for road in roads), key=get_duration))
    return min(routes, key=get_duration)


def _list_access_drives(point: Coordinates) -> dict[str, Route]:
    """Return the drives from `point` to the junctions around it, the nearest first."""
    junctions = load_junctions()
    distances = sorted(
        (point.compute_distance_km(item.coordinates), name) for name, item in junctions.items()
    )
    nearest_km, nearest_name = distances[0]
    road = junctions[nearest_name].access_road
    return {
        name: road.estimate_drive(point, junctions[name].coordinates)
        for distance_km, name in distances
        if distance_km <= nearest_km + ACCESS_MARGIN_KM
    }


def _find_fastest_routes(access_drives: dict[str, Route]) -> dict[str, Route]:
    """Run Dijkstra's algorithm from the access junctions to every junction."""
    routes: dict[str, Route] = {}
    queue = sorted((drive.duration_min, drive.km, name) for name, drive in access_drives.items())
    while queue:
        duration_min, km, name = heapq.heappop(queue)
        if name not in routes:
            routes[name] = Route(km, duration_min)
            for neighbor, edge in load_junctions()[name].edges.items():
                heapq.heappush(queue, (duration_min + edge.duration_min, km + edge.km, neighbor))
    return routes
