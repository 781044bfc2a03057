"""Samples sentences from `data/orders.grammar`, whose header describes the format."""

import re
from collections import defaultdict
from random import Random

from speech_model import read_data_lines

_RULE_HEADER = re.compile(r"\[(\w+)\]")
_ALTERNATIVE = re.compile(r"(?:(\d+)\* )?(.*)")
_INNERMOST_GROUP = re.compile(r"\(([^()]*)\)")
_RULE_REFERENCE = re.compile(r"<(\w+)>")

Rules = dict[str, list[str]]


def load_rules() -> Rules:
    rules: Rules = defaultdict(list)
    rule_name = ""
    for line in read_data_lines("orders.grammar"):
        if header := _RULE_HEADER.fullmatch(line):
            rule_name = header[1]
        elif alternative := _ALTERNATIVE.fullmatch(line):
            rules[rule_name] += [alternative[2]] * int(alternative[1] or 1)
    return dict(rules)


def expand_rule(rules: Rules, rule_name: str, random: Random) -> str:
    text = random.choice(rules[rule_name])
    while "(" in text:
        text = _INNERMOST_GROUP.sub(lambda group: random.choice(group[1].split("|")), text)
    return _RULE_REFERENCE.sub(lambda reference: expand_rule(rules, reference[1], random), text)
