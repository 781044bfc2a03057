"""Stage 5: gives values their roles from labels and nearby cue words."""

from landside.extraction.parser.roles.amounts import assign_amount_roles
from landside.extraction.parser.roles.corrections import mark_superseded_values
from landside.extraction.parser.roles.places import assign_place_roles
from landside.extraction.parser.roles.times import assign_time_roles
from landside.extraction.parser.tokens import Token


def assign_roles(tokens: list[Token]) -> None:
    assign_time_roles(tokens)
    assign_place_roles(tokens)
    assign_amount_roles(tokens)
    mark_superseded_values(tokens)
