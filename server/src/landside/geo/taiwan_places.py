"""Taiwan's counties, districts and landmarks, indexed by name."""

import re
from collections.abc import Iterator
from functools import cache

from landside.geo.data_files import Row, parse_coordinates, read_rows, split_names
from landside.geo.name_index import NameIndex
from landside.geo.normalization import remove_division_suffix
from landside.geo.place import NamedPlace, Place, PlaceKind

MEAN_VILLAGE_POPULATION = 3_000
LANDMARK_PROMINENCE = 100_000
HSR_STATION_PATTERN = re.compile(r"高鐵(.+)站")


def _build_district(row: Row) -> Place:
    return Place(
        kind=PlaceKind.DISTRICT,
        name_en=f"{row['name_en']}, {row['county_en']}",
        name_zh=row["county_zh"] + row["name_zh"],
        coordinates=parse_coordinates(row),
        country_code="TW",
        prominence=int(row["village_count"]) * MEAN_VILLAGE_POPULATION,
        county=row["county_zh"],
    )


@cache
def load_districts() -> list[Place]:
    return [_build_district(row) for row in read_rows("taiwan_districts.csv")]


def _list_districts() -> Iterator[NamedPlace]:
    rows = read_rows("taiwan_districts.csv")
    official_names = {row[column] for row in rows for column in ("county_zh", "name_zh")}
    aliases = {
        row["name_zh"]: split_names(row["aliases"]) for row in read_rows("taiwan_district_aliases.csv")
    }
    for row, district in zip(rows, load_districts(), strict=True):
        stem_zh, stem_en = remove_division_suffix(row["name_zh"]), remove_division_suffix(row["name_en"])
        names = [row["name_zh"], row["name_en"], f"{stem_en} Dist", *aliases.get(row["name_zh"], [])]
        # Compass-named districts (東區, East District) have no short form.
        if stem_zh != row["name_zh"]:
            # Townships that were upgraded are still written with their former suffix.
            former_names = [stem_zh + suffix for suffix in "市鄉鎮"]
            names += [stem_zh, stem_en, *(name for name in former_names if name not in official_names)]
        yield from ((name, district) for name in names)


def _list_counties() -> Iterator[NamedPlace]:
    district_rows = read_rows("taiwan_districts.csv")
    for row in read_rows("taiwan_counties.csv"):
        districts = {item["name_zh"]: item for item in district_rows if item["county_zh"] == row["name_zh"]}
        central_district = districts[row["central_district_zh"]]
        county = Place(
            kind=PlaceKind.CITY,
            name_en=central_district["county_en"],
            name_zh=row["name_zh"],
            coordinates=parse_coordinates(central_district),
            country_code="TW",
            prominence=sum(int(item["village_count"]) for item in districts.values())
            * MEAN_VILLAGE_POPULATION,
            county=row["name_zh"],
        )
        names = [county.name_zh, county.name_en]
        names += [*map(remove_division_suffix, names), *split_names(row["aliases"])]
        yield from ((name, county) for name in names)


def _list_station_variants(name: str) -> list[str]:
    if match := HSR_STATION_PATTERN.fullmatch(name):
        return [f"{match[1]}高鐵站", f"{match[1]}高鐵", f"高鐵{match[1]}"]
    if name.endswith("高鐵站"):
        return [name.removesuffix("站")]
    if name.endswith("車站") and not name.endswith("火車站"):
        return [name.replace("車站", suffix) for suffix in ("火車站", "站")]
    if (stem := name.removesuffix(" HSR Station")) != name:
        templates = ("{} HSR", "{} THSR", "{} THSR Station", "HSR {} Station", "THSR {} Station")
        return [template.format(stem) for template in (*templates, "{} High Speed Rail Station")]
    return [name.replace(" Station", suffix) for suffix in (" Train Station", " Railway Station")]


def _list_landmarks() -> Iterator[NamedPlace]:
    for row in read_rows("taiwan_landmarks.csv"):
        landmark = Place(
            kind=PlaceKind(row["kind"]),
            name_en=row["name_en"],
            name_zh=row["name_zh"],
            coordinates=parse_coordinates(row),
            country_code="TW",
            prominence=LANDMARK_PROMINENCE,
        )
        names = [landmark.name_zh, landmark.name_en, *split_names(row["aliases"])]
        if landmark.kind is PlaceKind.STATION:
            names += [variant for name in names for variant in _list_station_variants(name)]
        yield from ((name, landmark) for name in names)


@cache
def load_taiwan_index() -> NameIndex[Place]:
    return NameIndex([*_list_landmarks(), *_list_counties(), *_list_districts()])
