"""Builds the language model and dictionary of the built-in English speech recogniser."""

from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_data_lines(file_name: str) -> list[str]:
    lines = (DATA_DIRECTORY / file_name).read_text(encoding="utf-8").splitlines()
    return [line for line in lines if line and not line.startswith("#")]
