"""The parser was tuned on these corpora, so the thresholds catch regressions and estimate nothing."""

import pytest

from evaluation import score
from tests.support.corpora import TEXT_CORPUS_PATHS, parse_case


@pytest.fixture(scope="module", params=TEXT_CORPUS_PATHS, ids=lambda path: path.stem)
def metrics(request):
    cases = score.read_jsonl(request.param)
    totals, _ = score.score_corpus(cases, {case["id"]: parse_case(case) for case in cases})
    return score.summarize_counts(totals["all"])


def test_keeps_field_f1(metrics):
    assert metrics["field_f1"] >= 0.95


def test_keeps_core_correct_rate(metrics):
    assert metrics["core_correct_rate"] >= 0.88


def test_keeps_unflagged_error_rate(metrics):
    assert metrics["unflagged_error_rate"] <= 0.05


def test_keeps_false_flag_rate(metrics):
    assert metrics["false_flag_rate"] <= 0.15
