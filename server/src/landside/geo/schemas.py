"""Requests and responses of `/places` and `/route`."""

from typing import Self

from pydantic import Field, model_validator

from landside.geo.place import Coordinates, PlaceKind
from landside.schemas import ApiModel, Latitude, Longitude

MAX_ADDRESS_LENGTH = 500


class OptionalCoordinates(ApiModel):
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def require_both_or_neither(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self

    @property
    def coordinates(self) -> Coordinates | None:
        return None if self.lat is None or self.lng is None else Coordinates(self.lat, self.lng)


class PlacesQuery(OptionalCoordinates):
    q: str = Field(max_length=MAX_ADDRESS_LENGTH)
    locale: str = Field(default="en", max_length=35)


class PlaceSuggestion(ApiModel):
    text: str
    lat: float
    lng: float
    kind: PlaceKind
    detail: str | None = Field(
        description="An airport's IATA code, or the known place in which the typed address lies."
    )
    terminal: str | None = Field(default=None, description="A terminal as stored on a trip, such as 2.")


class PlacesResponse(ApiModel):
    places: list[PlaceSuggestion]


class RouteEndpoint(OptionalCoordinates):
    """An address, coordinates, or both. The coordinates take precedence; the text identifies the place."""

    text: str | None = Field(default=None, max_length=MAX_ADDRESS_LENGTH)

    @model_validator(mode="after")
    def require_text_or_coordinates(self) -> Self:
        if self.lat is None and not (self.text or "").strip():
            raise ValueError("text or lat and lng are required")
        return self


class RouteRequest(ApiModel):
    origin: RouteEndpoint
    dest: RouteEndpoint
    near: OptionalCoordinates | None = Field(
        default=None, description="The driver's home base, which decides between places of the same name."
    )


class RouteResponse(ApiModel):
    km: float
    duration_min: int
    is_approximate: bool
    is_same_place: bool = Field(description="True if both ends have the same text or are the same terminal.")
