"""The cases that the app's and the server's test suites share."""

import json
from pathlib import Path

import pytest

CONTRACT_DIRECTORY = Path(__file__).parents[3] / "contract"
RULE_CASES = json.loads((CONTRACT_DIRECTORY / "rule-cases.json").read_text(encoding="utf-8"))


def parametrize_cases(rule_name):
    return pytest.mark.parametrize("case", RULE_CASES[rule_name], ids=lambda case: case["name"])
