"""Write `openapi.json`, or with `--check` verify that it is current: `python -m landside.openapi`."""

import argparse
import json
import re
from pathlib import Path
from typing import Any

from landside.app import create_api

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
_SCHEMA_REFERENCE = re.compile(r'(?<="#/components/schemas/)[\w.]+(?=")')
_ERROR_SCHEMA_NAMES = ("HTTPError", "ValidationError")


def _flatten_name(name: str) -> str:
    return "ErrorResponse" if name in _ERROR_SCHEMA_NAMES else name.rpartition(".")[2]


def _flatten_schemas(document: dict[str, Any]) -> dict[str, Any]:
    """Merge the copies that APIFlask makes of a nested model, one named `Parent.Child` per parent."""
    flat_document: dict[str, Any] = json.loads(
        _SCHEMA_REFERENCE.sub(lambda match: _flatten_name(match[0]), json.dumps(document))
    )
    schemas: dict[str, Any] = {}
    for name, schema in flat_document["components"]["schemas"].items():
        if schemas.setdefault(_flatten_name(name), schema) != schema:
            raise ValueError(f"Two different models are named {_flatten_name(name)!r}")
    flat_document["components"]["schemas"] = dict(sorted(schemas.items()))
    return flat_document


def build_document() -> dict[str, Any]:
    app = create_api()
    app.spec_processor(_flatten_schemas)  # type: ignore[arg-type]
    with app.app_context():
        document = app.spec
    assert isinstance(document, dict)
    for path_item in document["paths"].values():
        for operation in path_item.values():
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
    return document


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true", help="fail if openapi.json is out of date")
    arguments = parser.parse_args()
    content = json.dumps(build_document(), indent=2, ensure_ascii=False) + "\n"
    if not arguments.check:
        OPENAPI_PATH.write_text(content, encoding="utf-8")
    elif OPENAPI_PATH.read_text(encoding="utf-8") != content:
        raise SystemExit("openapi.json is out of date. Run: poetry -C server run python -m landside.openapi")


if __name__ == "__main__":
    main()
