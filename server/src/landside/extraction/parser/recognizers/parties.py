"""Parties whose size must be worked out: "my wife, her mother and me", 我帶爸媽."""

from landside.extraction.parser.message import Match, Message
from landside.extraction.parser.tokens import Kind, Token, build_token
from landside.extraction.parser.vocabulary import compile_pattern, get_term_value

WRITER = r"(?:\b(?:me|myself|i)\b(?!')|\bi(?:'m| am)(?= with)|我(?!们)|本人)"
OWNER = r"(?:\b(?:my|our|his|her|the|a) |[我你他她]的?)"
MEMBER = rf"(?:{OWNER}?(?P<member>{{party_member}})(?![家那的']|们)|{WRITER})"
MEMBER_PATTERN = compile_pattern(MEMBER)
ANY_MEMBER = MEMBER.replace("?P<member>", "?:")
LINK = r"(?:,? ?{party_link} ?)"
MEMBER_LIST_PATTERN = compile_pattern(
    rf"{ANY_MEMBER}(?:(?:、|, ){ANY_MEMBER}){{0,5}}(?:(?:{LINK}|、){ANY_MEMBER}){{1,5}}"
)
# In "me, my wife and 2 kids", the last item is a count that is already claimed.
OPEN_MEMBER_LIST_PATTERN = compile_pattern(
    rf"{ANY_MEMBER}(?:, {ANY_MEMBER}){{1,5}}(?={LINK}(?:our |my |the )?\x00)"
)
MEMBER_WORD_PATTERN = compile_pattern(r"{party_member}")
IMPLIED_PARTY_PATTERN = compile_pattern(
    r"(?P<couple>{couple_phrase})(?![家那])|{solo_phrase}(?![们和跟\x00]| and (?:my|the|\d [^bsc]))"
)


def recognize_parties(message: Message) -> None:
    if message.find_matches(MEMBER_WORD_PATTERN):
        message.claim_matches(_read_member_list, MEMBER_LIST_PATTERN, OPEN_MEMBER_LIST_PATTERN)
    message.claim_matches(_read_implied_party, IMPLIED_PARTY_PATTERN)


def _build_party(match: Match, size: int) -> Token:
    return build_token(Kind.PASSENGERS, match.span(), "adult_count", "implied", value=size)


def _read_member_list(_: Message, match: Match) -> Token | None:
    members = [member["member"] for member in MEMBER_PATTERN.finditer(match[0])]
    relative_count = sum(int(get_term_value("party_member", member)) for member in members if member)
    includes_writer = None in members
    return _build_party(match, relative_count + includes_writer) if relative_count else None


def _read_implied_party(_: Message, match: Match) -> Token:
    return _build_party(match, 2 if match["couple"] else 1)
