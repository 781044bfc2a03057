"""Access to the CSV files in `geo/data`."""

import csv
from importlib.resources import files

from landside.geo.place import Coordinates

Row = dict[str, str]


def read_rows(file_name: str) -> list[Row]:
    with files("landside.geo").joinpath("data", file_name).open("r", encoding="utf-8") as data_file:
        return list(csv.DictReader(data_file))


def parse_coordinates(row: Row) -> Coordinates:
    return Coordinates(float(row["lat"]), float(row["lng"]))


def split_names(cell: str) -> list[str]:
    return cell.split("|") if cell else []
