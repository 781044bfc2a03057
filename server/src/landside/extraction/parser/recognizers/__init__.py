"""Stage 4: one recognizer per kind of value. Each claims its ranges, so their order is their precedence."""

from landside.extraction.parser.message import Message
from landside.extraction.parser.recognizers.addresses import recognize_address_numbers, recognize_known_places
from landside.extraction.parser.recognizers.airports import recognize_airports
from landside.extraction.parser.recognizers.amounts import (
    recognize_amounts,
    recognize_european_amounts,
    recognize_labeled_amounts,
)
from landside.extraction.parser.recognizers.bare_numbers import classify_bare_numbers
from landside.extraction.parser.recognizers.counts import recognize_counts
from landside.extraction.parser.recognizers.dates import recognize_dates
from landside.extraction.parser.recognizers.flights import recognize_flights
from landside.extraction.parser.recognizers.keywords import recognize_keywords, recognize_remaining_text
from landside.extraction.parser.recognizers.names import recognize_names
from landside.extraction.parser.recognizers.parties import recognize_parties
from landside.extraction.parser.recognizers.phones import recognize_phones
from landside.extraction.parser.recognizers.places import assemble_places
from landside.extraction.parser.recognizers.policies import recognize_policies
from landside.extraction.parser.recognizers.questions import recognize_questions
from landside.extraction.parser.recognizers.references import recognize_references
from landside.extraction.parser.recognizers.relative_dates import recognize_relative_dates
from landside.extraction.parser.recognizers.replacements import recognize_replacements
from landside.extraction.parser.recognizers.shifts import recognize_shifts
from landside.extraction.parser.recognizers.signs import recognize_signs, recognize_unquoted_signs
from landside.extraction.parser.recognizers.sources import recognize_sources
from landside.extraction.parser.recognizers.stated_names import (
    recognize_place_like_names,
    recognize_stated_names,
)
from landside.extraction.parser.recognizers.times import recognize_times
from landside.extraction.parser.recognizers.timestamps import discard_timestamps
from landside.extraction.parser.recognizers.vehicles import recognize_vehicles

# These read the unclaimed text.
TEXT_RECOGNIZERS = (
    recognize_policies,
    recognize_signs,
    recognize_sources,
    recognize_references,
    recognize_european_amounts,
    recognize_labeled_amounts,
    recognize_airports,
    recognize_address_numbers,
    recognize_dates,
    recognize_relative_dates,
    recognize_phones,
    recognize_shifts,
    recognize_times,
    recognize_vehicles,
    recognize_counts,
    recognize_parties,
    recognize_amounts,
    recognize_flights,
    recognize_stated_names,
    recognize_known_places,
    recognize_place_like_names,
    recognize_keywords,
    recognize_remaining_text,
)
# These read a token's neighbors.
TOKEN_RECOGNIZERS = (
    recognize_names,
    recognize_unquoted_signs,
    classify_bare_numbers,
    discard_timestamps,
    recognize_questions,
    recognize_replacements,
    assemble_places,
)


def recognize_tokens(message: Message) -> None:
    for recognize in TEXT_RECOGNIZERS:
        recognize(message)
    message.link_tokens(message.tokens)
    for recognize in TOKEN_RECOGNIZERS:
        recognize(message)
    message.number_tokens()
