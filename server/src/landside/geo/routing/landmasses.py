"""Tells which points are connected by road. Two points are connected if their landmass names are equal."""

from functools import cache

from landside.geo.airports import find_nearest_airport_record
from landside.geo.data_files import read_rows
from landside.geo.place import Coordinates

TAIWAN = "Taiwan"
# Countries and territories with no road to another one. South Korea's only border is closed.
ISOLATED_COUNTRY_CODES = frozenset(
    [
        "AG",
        "AU",
        "AW",
        "BB",
        "BS",
        "CU",
        "CW",
        "CY",
        "DM",
        "GB",
        "GD",
        "GG",
        "GP",
        "ID",
        "IM",
        "JE",
        "JM",
        "JP",
        "KN",
        "KR",
        "KY",
        "LC",
        "LK",
        "MQ",
        "MT",
        "PH",
        "PR",
        "TC",
        "TT",
        "VC",
        "VG",
        "VI",
    ]
)
ISLAND_TIME_ZONE_PREFIXES = ("Atlantic/", "Indian/", "Pacific/", "Australia/Hobart")


@cache
def _load_island_bounds() -> list[tuple[str, Coordinates, Coordinates]]:
    return [
        (
            row["name"],
            Coordinates(float(row["south"]), float(row["west"])),
            Coordinates(float(row["north"]), float(row["east"])),
        )
        for row in read_rows("islands.csv")
    ]


def find_landmass(point: Coordinates) -> str:
    """Use the first bounding box that contains `point`, or else the region of the nearest airport."""
    for name, south_west, north_east in _load_island_bounds():
        if south_west.lat <= point.lat <= north_east.lat and south_west.lng <= point.lng <= north_east.lng:
            return name
    airport = find_nearest_airport_record(point)
    if airport["tz"].startswith(ISLAND_TIME_ZONE_PREFIXES):
        return airport["tz"]
    if airport["country"] in ISOLATED_COUNTRY_CODES:
        return airport["country"]
    return "Americas" if airport["tz"].startswith("America/") else "Afro-Eurasia"
