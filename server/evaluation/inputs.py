"""Turns labelled cases into the inputs of `POST /extract`."""

import subprocess
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from hashlib import sha256
from itertools import cycle, product
from pathlib import Path
from random import Random

from evaluation.score import Fields
from evaluation.screenshots import STYLES, render_screenshot

VOICES = ("awb", "kal16", "rms", "slt")
_CACHE_DIRECTORY = Path(__file__).parent / ".cache"


@dataclass(frozen=True)
class Sample:
    case: Fields
    """A copy of the case, whose `id` is unique and whose `category` is the row that it is reported in."""
    content: bytes


def build_text_samples(cases: list[Fields]) -> Iterator[Sample]:
    return (Sample(case, case["text"].encode()) for case in cases)


def build_screenshot_samples(cases: list[Fields]) -> Iterator[Sample]:
    """Render each written message once, taking the styles in turn."""
    written_cases = (case for case in cases if case["category"] != "spoken")
    for case, style in zip(written_cases, cycle(STYLES)):
        content = _load_cached(_render_case, case["text"], case["locale"], style)
        yield Sample({**case, "category": style}, content)


def build_voice_samples(cases: list[Fields]) -> Iterator[Sample]:
    """Read each spoken English message in every voice."""
    spoken_cases = [
        case for case in cases if case["category"] == "spoken" and case["locale"].startswith("en")
    ]
    for case, voice in product(spoken_cases, VOICES):
        content = _load_cached(synthesize_speech, case["text"], voice)
        yield Sample({**case, "id": f"{case['id']}-{voice}", "category": voice}, content)


def synthesize_speech(text: str, voice: str) -> bytes:
    command = ["flite", "-voice", voice, "-t", text, "-o", "/dev/stdout"]
    return subprocess.run(command, capture_output=True, check=True).stdout


def _render_case(text: str, locale: str, style: str) -> bytes:
    return render_screenshot(text, locale, style, Random(text))


def _load_cached(render: Callable[..., bytes], *arguments: str) -> bytes:
    path = _CACHE_DIRECTORY / sha256(repr(arguments).encode()).hexdigest()[:16]
    if not path.exists():
        _CACHE_DIRECTORY.mkdir(exist_ok=True)
        path.write_bytes(render(*arguments))
    return path.read_bytes()
