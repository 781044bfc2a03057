import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from landside.extraction.parser.prefilter import Prefilter
from landside.extraction.parser.required_literals import find_required_clauses

ATOMS = st.sampled_from(["点", "分", "7", r"\d", r"\.", ".", "[点:]", "[0-5]", "[^分]", "[j-q]", r"\x00"])
QUANTIFIERS = st.sampled_from(["", "", "?", "*", "+?", "{2}", "{0,2}"])


def combine_templates(templates):
    return st.one_of(
        st.lists(templates, min_size=2, max_size=3).map("".join),
        st.builds("(?:{}|{})".format, templates, templates),
        st.builds("({}){}".format, templates, QUANTIFIERS),
        st.builds("(?{}{})".format, st.sampled_from("=!"), templates),
        st.builds("(?<{}{})".format, st.sampled_from("=!"), ATOMS),
    )


TEMPLATES = st.recursive(st.builds("{}{}".format, ATOMS, QUANTIFIERS), combine_templates, max_leaves=6)


def is_possible(template, text):
    prefilter = Prefilter()
    prefilter.add_pattern(template, find_required_clauses(template, lambda _: []))
    return template not in prefilter.find_excluded_patterns(text)


@given(TEMPLATES, st.text("点分:.37٣j", max_size=8))
def test_never_rules_out_a_pattern_that_matches(template, text):
    assert is_possible(template, text) or not re.search(template, text)


@pytest.mark.parametrize(
    ("template", "text"),
    [(r"\d点", "点5"), (r"\d\d?:\d\d", "tel: 0912"), (r"(?:上|下)午.*点", "下午"), (r"第(?=.班)", "第一")],
)
def test_rules_out_a_pattern_whose_literals_are_absent(template, text):
    assert not is_possible(template, text)


def test_placeholder_requires_one_of_its_spellings():
    assert find_required_clauses(r"\w{unit}", lambda _: ["件", "bags"]) == {frozenset({"件", "bags"})}


@pytest.mark.parametrize(
    "template", ["(?i:接机)", "(?s)接.机", "(?>接机)", "(?P<x>接)(?P=x)", r"\U0001F697", r"\N{BUS}", "[]点]"]
)
def test_unsupported_syntax_is_refused(template):
    with pytest.raises(ValueError, match="Unsupported syntax"):
        find_required_clauses(template, lambda _: [])
