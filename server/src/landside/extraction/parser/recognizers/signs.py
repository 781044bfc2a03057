"""The text of the pick-up sign."""

import re
from itertools import takewhile

from landside.extraction.parser.message import Message
from landside.extraction.parser.tokens import Kind, Token
from landside.extraction.parser.vocabulary import compile_pattern

MAX_WORD_COUNT = 6

QUOTED_PATTERN = compile_pattern(
    r"(?:牌|海报|sign|board|placard)[^\n\"']{0,16}[\"'](?P<text>[^\n\"\x00]{1,60}?)[\"'](?![a-z])"
)
LABELED_VALUE_PATTERN = compile_pattern(r"[^\W_](?:[^\n\x00\"(|]{0,58}[^\s\x00\"(|,.;*])?")
ANSWER_PATTERN = compile_pattern(
    r"(?:是|否|要|有|无|不用|不需要?|需要|yes|no|none|n/?a|required|\d+元?)(?!\w)"
)


def recognize_signs(message: Message) -> None:
    message.claim_matches(QUOTED_PATTERN, lambda match: Token(Kind.SIGN, *match.span("text")))
    labels = [token for token in message.tokens if token.kind is Kind.LABEL and token.has_tag("sign")]
    values = [LABELED_VALUE_PATTERN.search(message.unclaimed, *label.value) for label in labels]
    message.claim_tokens(_read_labeled_value(value) for value in values if value)


def _read_labeled_value(value: re.Match[str]) -> Token | None:
    is_heading = value[0] in ("sign", "举牌")
    return None if is_heading or ANSWER_PATTERN.match(value[0]) else Token(Kind.SIGN, *value.span())


def recognize_unquoted_signs(message: Message) -> None:
    """Read the names and unknown words after a cue such as 舉牌."""
    signs, absorbed_tokens = [], set()
    for cue in message.tokens:
        if cue.kind is Kind.KEYWORD and cue.has_tag("sign"):
            following = cue.walk_forward(MAX_WORD_COUNT)
            words = list(
                takewhile(
                    lambda token: (
                        token.kind in (Kind.NAME, Kind.TEXT) or token.text in ("family", "party", "group")
                    ),
                    following,
                )
            )
            if words and _is_sign_text(cue, words):
                signs.append(Token(Kind.SIGN, words[0].start, words[-1].end))
                absorbed_tokens.update(words)
    if signs:
        message.link_tokens([*signs, *(token for token in message.tokens if token not in absorbed_tokens)])


def _is_sign_text(cue: Token, words: list[Token]) -> bool:
    introduces_text = cue.text.endswith("写") or " " in cue.text
    return introduces_text or words[0].kind is Kind.NAME or words[0].text.isascii()
