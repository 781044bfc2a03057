"""The world's airports with an IATA code, and the names under which orders mention them."""

import math
import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import Enum, auto
from functools import cache, lru_cache

import airportsdata
import numpy as np
from numpy.typing import NDArray

from landside.geo.data_files import Row, parse_coordinates, read_rows, split_names
from landside.geo.name_index import NameIndex
from landside.geo.place import Coordinates, NamedPlace, Place, PlaceKind

MAJOR_AIRPORT_PROMINENCE = 5_000_000
INTERNATIONAL_AIRPORT_PROMINENCE = 300_000
MINOR_AIRPORT_PROMINENCE = 5_000
GENERIC_WORD_PATTERN = re.compile(r"\b(?:International|Intl|Regional|Municipal|Airport)\b|(?:國際)?機場$")
TERMINAL_NAMES_ZH = {
    "1": "第一航廈",
    "2": "第二航廈",
    "3": "第三航廈",
    "4": "第四航廈",
    "5": "第五航廈",
    "8": "第八航廈",
    "North": "北航廈",
    "South": "南航廈",
    "International": "國際航廈",
    "Domestic": "國內航廈",
}


class AliasType(Enum):
    CODE = auto()
    # Names only the airport: 桃機, Heathrow.
    NICKNAME = auto()
    # Names a district or city too, but orders use it alone for the airport: 松山, Luton.
    PLACE_NAME = auto()
    # Names the airport only when an airport word follows: "Faro" in "Faro Airport".
    STEM = auto()


@dataclass(frozen=True, slots=True)
class AirportAlias:
    airport: Place
    type: AliasType


@cache
def _load_records() -> dict[str, airportsdata.Airport]:
    return airportsdata.load("IATA")


@cache
def _load_major_airport_rows() -> dict[str, Row]:
    return {row["code"]: row for row in read_rows("major_airports.csv")}


def _build_airport(record: airportsdata.Airport) -> Place:
    row = _load_major_airport_rows().get(record["iata"])
    is_international = "International" in record["name"]
    prominence = INTERNATIONAL_AIRPORT_PROMINENCE if is_international else MINOR_AIRPORT_PROMINENCE
    return Place(
        kind=PlaceKind.AIRPORT,
        name_en=row["name_en"] if row else record["name"],
        name_zh=row["name_zh"] if row else record["name"],
        coordinates=Coordinates(record["lat"], record["lon"]),
        country_code=record["country"],
        prominence=MAJOR_AIRPORT_PROMINENCE if row else prominence,
        airport_code=record["iata"],
    )


@cache
def load_airports() -> dict[str, Place]:
    """Return the airports by IATA code, major airports first."""
    records = _load_records()
    return {code: _build_airport(records[code]) for code in {**_load_major_airport_rows(), **records}}


def get_airport(code: str) -> Place | None:
    return load_airports().get(code.upper())


def is_major_airport(airport: Place) -> bool:
    return airport.airport_code in _load_major_airport_rows()


@cache
def _load_country_codes() -> dict[str, str]:
    # Reversed, so that a major airport decides a time zone that is listed for several countries.
    records = _load_records()
    return {records[code]["tz"]: records[code]["country"] for code in reversed(load_airports())}


def get_country_code(time_zone: str) -> str | None:
    """Return the ISO 3166-1 code of the country that uses the IANA `time_zone`."""
    return _load_country_codes().get(time_zone)


def _compute_unit_vector(lat: float, lng: float) -> list[float]:
    lat, lng = math.radians(lat), math.radians(lng)
    return [math.cos(lat) * math.cos(lng), math.cos(lat) * math.sin(lng), math.sin(lat)]


@cache
def _load_unit_vectors() -> tuple[list[airportsdata.Airport], NDArray[np.float64]]:
    records = list(_load_records().values())
    return records, np.array([_compute_unit_vector(record["lat"], record["lon"]) for record in records])


@lru_cache(maxsize=256)
def find_nearest_airport_record(point: Coordinates) -> airportsdata.Airport:
    """The record's country and time zone approximate those of `point`."""
    records, unit_vectors = _load_unit_vectors()
    return records[int(np.argmax(unit_vectors @ _compute_unit_vector(point.lat, point.lng)))]


def _build_terminal(row: Row) -> Place:
    airport, terminal = load_airports()[row["airport_code"]], row["terminal"]
    suffix_en = f"Terminal {terminal}" if terminal.isdigit() else f"{terminal} Terminal"
    return Place(
        kind=PlaceKind.TERMINAL,
        name_en=f"{airport.name_en} {suffix_en}",
        name_zh=airport.name_zh + TERMINAL_NAMES_ZH[terminal],
        coordinates=parse_coordinates(row),
        country_code=airport.country_code,
        prominence=airport.prominence // 2,
        airport_code=airport.airport_code,
        terminal=terminal[0] if terminal in ("North", "South") else terminal,
    )


@cache
def load_terminals() -> dict[tuple[str | None, str], Place]:
    """Return the terminals by IATA code and lower-case terminal name."""
    rows = read_rows("terminals.csv")
    return {(row["airport_code"], row["terminal"].lower()): _build_terminal(row) for row in rows}


def _list_aliases(code: str) -> Iterator[tuple[str, AliasType]]:
    record = _load_records()[code]
    yield code, AliasType.CODE
    stems = [record["name"], record["city"]]
    if row := _load_major_airport_rows().get(code):
        yield from ((name, AliasType.NICKNAME) for name in split_names(row["nicknames"]))
        yield from ((name, AliasType.PLACE_NAME) for name in split_names(row["place_names"]))
        stems += [row["name_en"], row["name_zh"]]
    for name in stems:
        stem = " ".join(GENERIC_WORD_PATTERN.sub("", name).split())
        if len(stem) > 2:
            yield stem, AliasType.STEM


@cache
def load_airport_index() -> NameIndex[AirportAlias]:
    return NameIndex(
        (name, AirportAlias(airport, alias_type))
        for code, airport in load_airports().items()
        for name, alias_type in _list_aliases(code)
    )


def list_airport_names() -> Iterator[NamedPlace]:
    """Yield every name under which autocomplete offers an airport or a terminal."""
    names_by_code: dict[str | None, list[str]] = {}
    for code, airport in load_airports().items():
        names = names_by_code[code] = [airport.name_en, airport.name_zh]
        for alias, alias_type in _list_aliases(code):
            if alias_type in (AliasType.CODE, AliasType.NICKNAME):
                names.append(alias)
            if alias_type is not AliasType.CODE:
                names.append(f"{alias} Airport" if alias.isascii() else f"{alias}機場")
        yield from ((name, airport) for name in names)
    for (airport_code, terminal_name), terminal in load_terminals().items():
        suffixes = [terminal_name, TERMINAL_NAMES_ZH[terminal_name.title()]]
        if terminal_name.isdigit():
            suffixes = [f"T{terminal_name}", f"Terminal {terminal_name}", suffixes[1]]
        yield terminal.name_en, terminal
        yield from (
            (f"{name} {suffix}", terminal) for name in names_by_code[airport_code] for suffix in suffixes
        )
