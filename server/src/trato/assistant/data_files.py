import tomllib
from functools import cache
from pathlib import Path
from typing import Any

_DATA_DIRECTORY = Path(__file__).parent / "data"


@cache
def load_data_file(name: str) -> dict[str, Any]:
    """Parse `data/<name>.toml`. Callers share the result and must not modify it."""
    return tomllib.loads((_DATA_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8"))
