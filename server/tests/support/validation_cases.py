"""The table of cases that also tests the app's TypeScript rules."""

import json
from pathlib import Path

_CASES_PATH = Path(__file__).parents[3] / "packages/shared/src/validationCases.json"

VALIDATION_CASES = json.loads(_CASES_PATH.read_text(encoding="utf-8"))
