"""Finds airports and other known places in free text. Offsets index the text that was passed in."""

import re
from dataclasses import dataclass
from operator import attrgetter

from landside.geo.airports import AirportAlias, AliasType, is_major_airport, load_airport_index
from landside.geo.name_index import NameMatch
from landside.geo.normalization import fold_text
from landside.geo.place import Place
from landside.geo.taiwan_places import load_taiwan_index
from landside.geo.world_cities import load_world_index

# All patterns apply to folded text (lower case, Simplified Chinese).
AIRPORT_WORD_PATTERN = re.compile(
    r" ?(?:国际)?(?:机场|空港|航空站)| +(?:(?:international|intl\.?|int'l|regional|municipal) +)?airport\b"
)
TERMINAL_PATTERN = re.compile(
    r"[ ,(\-]{0,3}(?:(?:t|terminal ?)(\d)(?![\d:a-z])|第?([一二三四五八\d])号?航(?:厦|站楼?)?(?![班空])"
    r"|(north|south|domestic|international|国际|国内|北|南)线? ?(?:terminal|航厦))"
)
STREET_SUFFIX_PATTERN = re.compile(
    r"[东西南北中]?[一二三四五六七八九十]?(?:路(?!线)|街|大道)"
    r"|(?: (?:[nsew]\.?|north|south|east|west))? (?:road|rd|street|st|avenue|ave|boulevard|blvd|lane|ln)\b"
)
NON_AIRPORT_SUFFIX_PATTERN = re.compile(r"[区市县乡镇站]|火?车站|高铁| (?:district|dist|city|station|hsr)\b")
# A metro line is named after its airport. Its stations are elsewhere, except those at the terminals.
METRO_LINE_PATTERN = re.compile(
    r"(?: ?捷运| (?:mrt|metro)\b)(?!站| station$|.{0,12}(?:a1[23](?!\d)|航厦|terminal))"
)
CODES_THAT_ARE_WORDS = frozenset(
    {"CAN", "DAD", "DEL", "HAN", "MAD", "MAN", "MEL", "MIA", "PER", "SEA", "SIN"}
)


@dataclass(frozen=True, slots=True)
class AirportMention:
    """`start:end` covers the name and its airport word (機場, Airport), but no terminal."""

    start: int
    end: int
    airport: Place
    # True if the name may denote something else (松山, "MAN") or another airport ("London airport").
    is_ambiguous: bool


@dataclass(frozen=True, slots=True)
class PlaceMention:
    start: int
    end: int
    # Every place with this name, the most prominent first.
    places: tuple[Place, ...]


def find_airport_mentions(text: str, country_code: str | None = None) -> list[AirportMention]:
    """Return the airports in `text`, in order. A shared name goes to the airport in `country_code`."""
    folded_text = fold_text(text)
    return _read_airport_names(
        text, folded_text, load_airport_index().find_matches(folded_text), country_code
    )


def find_certain_airport(text: str, *country_codes: str | None) -> AirportMention | None:
    """Return the first unambiguous airport in `text`, preferring each of `country_codes` in turn."""
    folded_text = fold_text(text)
    matches = load_airport_index().find_matches(folded_text)
    for country_code in country_codes if matches else ():
        for mention in _read_airport_names(text, folded_text, matches, country_code):
            if not mention.is_ambiguous:
                return mention
    return None


def _read_airport_names(
    text: str, folded_text: str, matches: list[NameMatch[AirportAlias]], country_code: str | None
) -> list[AirportMention]:
    mentions = []
    for match in matches:
        airport_word = AIRPORT_WORD_PATTERN.match(folded_text, match.end)
        end = airport_word.end() if airport_word else match.end
        if METRO_LINE_PATTERN.match(folded_text, end):
            mention = None
        elif airport_word or TERMINAL_PATTERN.match(folded_text, match.end):
            mention = _read_qualified_name(match, end, country_code)
        elif _has_non_airport_suffix(folded_text, match.end):
            mention = None
        else:
            mention = _read_bare_name(match, text[match.start : match.end].isupper(), country_code)
        if mention:
            mentions.append(mention)
    return mentions


def _has_non_airport_suffix(folded_text: str, offset: int) -> bool:
    return bool(
        STREET_SUFFIX_PATTERN.match(folded_text, offset)
        or NON_AIRPORT_SUFFIX_PATTERN.match(folded_text, offset)
    )


def _rank_airport(airport: Place, country_code: str | None) -> tuple[bool, int]:
    return airport.country_code == country_code, airport.prominence


def _read_qualified_name(
    match: NameMatch[AirportAlias], end: int, country_code: str | None
) -> AirportMention:
    airports = list(dict.fromkeys(alias.airport for alias in match.values))
    ranks = [_rank_airport(airport, country_code) for airport in airports]
    airport = airports[ranks.index(max(ranks))]
    # "Van airport transfer" and "SUV airport pick-up" name airports in Turkey and Fiji.
    is_unlikely = not is_major_airport(airport) and country_code not in (None, airport.country_code)
    return AirportMention(match.start, end, airport, is_unlikely or ranks.count(max(ranks)) > 1)


def _read_bare_name(
    match: NameMatch[AirportAlias], is_upper_case: bool, country_code: str | None
) -> AirportMention | None:
    aliases = [alias for alias in match.values if alias.type is not AliasType.STEM]
    if not aliases:
        return None
    alias = max(aliases, key=lambda candidate: _rank_airport(candidate.airport, country_code))
    if alias.type is not AliasType.CODE:
        return AirportMention(match.start, match.end, alias.airport, alias.type is AliasType.PLACE_NAME)

    is_major, is_domestic = is_major_airport(alias.airport), alias.airport.country_code == country_code
    is_word = alias.airport.airport_code in CODES_THAT_ARE_WORDS
    if is_major and is_domestic and (is_upper_case or not is_word):
        return AirportMention(match.start, match.end, alias.airport, is_ambiguous=False)
    if is_upper_case and (is_major or is_domestic):
        return AirportMention(match.start, match.end, alias.airport, is_ambiguous=is_word or not is_major)
    return None


def find_place_mentions(text: str, country_code: str | None = None) -> list[PlaceMention]:
    """Return the landmarks, districts and cities in `text`, in order, except those that name a street.

    `country_code` limits the result to one country. Many cities are named like common words
    ("Reading", "Mobile"), so a mention alone does not prove that the text refers to a place.
    """
    folded_text = fold_text(text)
    indexes = [load_taiwan_index()] if country_code in (None, "TW") else []
    indexes += [load_world_index()] if country_code != "TW" else []
    matches = [match for index in indexes for match in index.find_matches(folded_text)]

    if not matches:
        return []
    places_by_span: dict[tuple[int, int], list[Place]] = {}
    previous_end = 0
    for match in sorted(matches, key=lambda item: (item.start, -item.end)):
        span = (match.start, match.end)
        places = [place for place in match.values if country_code in (None, place.country_code)]
        if places and (match.start >= previous_end or span in places_by_span):
            places_by_span.setdefault(span, []).extend(places)
            previous_end = match.end
    return [
        PlaceMention(start, end, tuple(sorted(places, key=attrgetter("prominence"), reverse=True)))
        for (start, end), places in places_by_span.items()
        if not STREET_SUFFIX_PATTERN.match(folded_text, end)
    ]
