"""Reads the labelled messages in evaluation/corpora."""

from datetime import datetime
from pathlib import Path
from zoneinfo import ZoneInfo

from evaluation import score
from landside.extraction.parser import ParseContext, parse_orders
from landside.extraction.schemas import build_response

CORPORA_DIRECTORY = Path(score.__file__).parent / "corpora"
TEXT_CORPUS_PATHS = [CORPORA_DIRECTORY / "given.jsonl", *sorted(CORPORA_DIRECTORY.glob("round-*.jsonl"))]


def read_cases():
    return [case for path in TEXT_CORPUS_PATHS for case in score.read_jsonl(path)]


def parse_case(case, text=None):
    """Return the JSON response for the case's text, or for `text` in the case's context."""
    text = case["text"] if text is None else text
    context = ParseContext(ZoneInfo(case["timeZone"]), case["locale"], datetime.fromisoformat(case["now"]))
    return build_response(parse_orders(text, context), text).model_dump(mode="json")
