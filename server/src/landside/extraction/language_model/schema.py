"""The JSON that the model must answer with. The descriptions are part of its prompt."""

from decimal import Decimal
from typing import Annotated, Any

from pydantic import BaseModel, ConfigDict, Field, StringConstraints, WithJsonSchema

from landside.extraction.parser.splitting import MAX_ORDER_COUNT
from landside.extraction.schemas import Direction, Intent, PaymentMethod, SourceType

Quote = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=500, pattern=r"^[^\x00]*$"),
    WithJsonSchema({"type": "string"}),
]
Amount = Annotated[Decimal, Field(ge=0, max_digits=14, decimal_places=2), WithJsonSchema({"type": "number"})]


def _require_every_property(schema: dict[str, Any]) -> None:
    """Strict structured output accepts only closed objects whose properties are all required."""
    schema.update(required=list(schema["properties"]), additionalProperties=False)
    for property_schema in schema["properties"].values():
        property_schema.pop("default", None)


class _StrictModel(BaseModel):
    model_config = ConfigDict(extra="forbid", json_schema_extra=_require_every_property)


class ModelOrder(_StrictModel):
    intent: Intent = "create"
    order_text: str | None = Field(None, description="This order's lines of the message.")
    pickup_date: Quote | None = Field(None, description="The words for the date, such as 明天 or 15/10.")
    pickup_time: Quote | None = Field(None, description="The words for the time, such as 早上五點半.")
    dropoff_date: Quote | None = None
    dropoff_time: Quote | None = None
    flight_date: Quote | None = None
    flight_time: Quote | None = Field(None, description="The landing or departure time.")
    previous_date: Quote | None = Field(None, description="For an update, the date before the change.")
    direction: Direction | None = None
    origin_text: Quote | None = None
    dest_text: Quote | None = None
    stops: list[Quote] = Field([], max_length=20)
    airport: Quote | None = Field(None, description="IATA code.")
    terminal: Quote | None = Field(None, description="Only its number or letter.")
    flight_no: Quote | None = None
    passenger_name: Quote | None = None
    passenger_phone: Quote | None = None
    pax_count: int | None = Field(None, ge=1, le=60)
    luggage_count: int | None = Field(None, ge=0, le=99)
    child_seats: int | None = Field(None, ge=0, le=9)
    vehicle_type: Quote | None = None
    special_needs: Quote | None = None
    sign_text: Quote | None = None
    notes: Quote | None = None
    source_type: SourceType | None = None
    source_name: Quote | None = None
    fare: Amount | None = None
    passenger_payable_amount: Amount | None = Field(None, description="What the driver collects.")
    commission_amount: Amount | None = Field(None, description="What the driver owes the source (回金).")
    amount_paid: Amount | None = Field(None, description="What is already paid, such as a deposit.")
    payment_method: PaymentMethod | None = None


class ModelAnswer(_StrictModel):
    orders: list[ModelOrder] = Field(max_length=MAX_ORDER_COUNT)
