"""Questions about a cancellation, which cancel nothing: 是否取消, "is it cancelled?"."""

from landside.extraction.parser.message import Message
from landside.extraction.parser.tokens import Token, select_tokens
from landside.extraction.parser.vocabulary import compile_pattern

MAX_CLAUSE_LENGTH = 80
QUESTION_TAGS = frozenset({"chatter", "strong_chatter"})

CLAUSE_PATTERN = compile_pattern(r"(?:[^\n,.。;!?]|\.(?<=mr\.|ms\.)|\.(?=\d))*\Z")
REQUEST_PATTERN = compile_pattern(r"{request_opening}(?!问)")
QUESTION_OPENING_PATTERN = compile_pattern(r"{question_opening}.{0,8}\Z|^ ?{inverted_verb} {subject_word}")
QUESTION_ENDING_PATTERN = compile_pattern(r"[了掉咗]{0,2}(?:[吗么呢]|[没未]有?(?!{han})|吧? ?\?)")


def recognize_questions(message: Message) -> None:
    for cue in select_tokens(message.tokens, "cancel"):
        if _is_questioned(message, cue):
            cue.tags = QUESTION_TAGS


def _is_questioned(message: Message, cue: Token) -> bool:
    """A polite request has the form of a question too: "could you cancel?"."""
    match = CLAUSE_PATTERN.search(message.text, max(0, cue.start - MAX_CLAUSE_LENGTH), cue.start)
    clause = match[0] if match else ""
    is_question = QUESTION_OPENING_PATTERN.search(clause) or QUESTION_ENDING_PATTERN.match(
        message.text, cue.end
    )
    return bool(is_question) and not REQUEST_PATTERN.search(clause)
