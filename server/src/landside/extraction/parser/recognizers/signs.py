"""The text of the pick-up sign."""

from itertools import takewhile

from landside.extraction.parser.message import Message
from landside.extraction.parser.tokens import Kind, Token, select_tokens
from landside.extraction.parser.vocabulary import compile_pattern

MAX_WORD_COUNT = 6

QUOTED_PATTERN = compile_pattern(r"{sign_word}[^\n\"']{0,16}[\"'](?P<text>[^\n\"\x00]{1,60}?)[\"'](?![a-z])")
LABELED_VALUE_PATTERN = compile_pattern(r"[^\W_](?:[^\n\x00\"(|£€$]{0,58}[^\s\x00\"(|£€$,.;*])?")
ANSWER_PATTERN = compile_pattern(r"(?:{yes_or_no}|{sign_word}|\+?\d+元?)(?!\w)")


def recognize_signs(message: Message) -> None:
    message.claim_matches(lambda _, match: Token(Kind.SIGN, *match.span("text")), QUOTED_PATTERN)
    values = [value for _, value in message.find_labeled_values(LABELED_VALUE_PATTERN, "sign")]
    message.claim_tokens(
        Token(Kind.SIGN, *value.span()) for value in values if not ANSWER_PATTERN.match(value[0])
    )


def recognize_unquoted_signs(message: Message) -> None:
    """Read the names and unknown words after a cue such as 舉牌."""
    signs = []
    for cue in select_tokens(message.tokens, "sign", "sign_reads"):
        words = list(takewhile(_may_be_on_sign, cue.list_after(MAX_WORD_COUNT)))
        if cue.kind is Kind.KEYWORD and words and _is_sign_text(cue, words[0]):
            signs.append(Token(Kind.SIGN, words[0].start, words[-1].end))
    message.replace_tokens(signs)


def _may_be_on_sign(token: Token) -> bool:
    return token.is_a(Kind.NAME, Kind.TEXT, "group_noun")


def _is_sign_text(cue: Token, first_word: Token) -> bool:
    return cue.is_a("sign_reads") or first_word.kind is Kind.NAME or first_word.is_latin
