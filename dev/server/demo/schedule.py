"""Which trips the demo driver has on which day."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from random import Random
from typing import Any

from demo.catalog import (
    A_MING,
    ALISHAN,
    ARRIVALS,
    BANQIAO,
    BEITOU,
    CHEN,
    CHIAYI,
    CITY_PLACES,
    DEPARTURES,
    EVERGLOW,
    GRAND_HYATT,
    HSINCHU,
    HSU,
    JIUFEN,
    KEELUNG,
    KUO,
    LIN,
    MAIN_STATION,
    NEIHU,
    NORTH_GROUP,
    OCCASIONAL_PASSENGERS,
    OKAFOR,
    PARK,
    REGENT,
    REGULAR_PASSENGERS,
    REGULARS,
    SCHNEIDER,
    SHIFEN,
    SOURCES,
    SUN_MOON_LAKE,
    SUNRISE,
    TAMSUI,
    TANAKA,
    TERMINAL_1,
    TERMINAL_2,
    TSAI,
    XINYI,
    Label,
    Passenger,
    Place,
    Source,
)

PAST_DAY_COUNT = 70
FUTURE_DAY_COUNT = 21
PICKUP_WINDOW_START_HOURS = [5, 9, 13, 17, 21]


@dataclass(frozen=True)
class Booking:
    # Days from today, and the wall-clock time in Taipei.
    day: int
    time: str
    origin: Place
    dest: Place
    source: Source
    passenger: Passenger
    pax_count: int
    flight_no: str | None = None
    # Trip fields that replace the derived values.
    overrides: dict[str, Any] = field(default_factory=dict)

    def get_pickup_time(self, now: datetime) -> datetime:
        hour, minute = map(int, self.time.split(":"))
        return now.replace(hour=hour, minute=minute, second=0, microsecond=0) + timedelta(days=self.day)


_SIGN = {
    "sign_text": "Ms Adaeze Okafor",
    "notes": Label("Meet at the arrivals hall pillar 21.", "入境大廳 21 號柱會合。"),
}
_DAY_CHARTER = {"est_duration_min": 360, "est_km": 62, "fare": 4500, "stops": [SHIFEN]}
_LONG_CHARTER = {
    "est_duration_min": 2 * 1440 + 540,
    "est_km": 430,
    "fare": 18000,
    "amount_paid": 5000,
    "stops": [SUN_MOON_LAKE, ALISHAN],
    "child_seats": 1,
    "notes": Label("Three days. The driver's lodging is covered.", "三天兩夜，司機住宿由客人負擔。"),
}
_NO_SHOW = {
    "status": "cancelled",
    "cancellation_fee": 500,
    "amount_paid": 0,
    "notes": Label("No-show.", "客人未到。"),
}
_WHEELCHAIR = {"special_needs": Label("Folding wheelchair", "摺疊輪椅")}

FIXED_BOOKINGS = [
    Booking(-9, "07:00", REGENT, JIUFEN, REGULARS, CHEN, 4, None, _DAY_CHARTER | {"amount_paid": 2000}),
    Booking(-4, "06:10", NEIHU, TERMINAL_2, REGULARS, LIN, 1, "CI100", _NO_SHOW),
    Booking(-4, "16:30", TERMINAL_1, HSINCHU, REGULARS, CHEN, 1, "CX400", {"amount_paid": 0}),
    Booking(0, "05:20", XINYI, TERMINAL_2, REGULARS, HSU, 3, "BR198"),
    Booking(0, "08:30", TERMINAL_2, GRAND_HYATT, SUNRISE, OKAFOR, 3, "CI5", _SIGN),
    Booking(0, "10:10", TAMSUI, TERMINAL_1, NORTH_GROUP, TSAI, 2, "CX407"),
    Booking(0, "14:00", REGENT, JIUFEN, A_MING, TANAKA, 4, None, _DAY_CHARTER),
    Booking(1, "04:50", BANQIAO, TERMINAL_1, NORTH_GROUP, LIN, 2, "IT200"),
    Booking(1, "12:40", TERMINAL_2, BEITOU, SUNRISE, PARK, 2, "SQ876", _WHEELCHAIR),
    # A tight pair.
    Booking(2, "06:00", NEIHU, TERMINAL_2, REGULARS, CHEN, 1, "CI100"),
    Booking(2, "07:05", TERMINAL_2, REGENT, EVERGLOW, SCHNEIDER, 2, "BR11"),
    # An overlap.
    Booking(4, "09:00", KEELUNG, TERMINAL_1, SUNRISE, PARK, 5, "CX407"),
    Booking(4, "09:30", XINYI, TERMINAL_2, REGULARS, HSU, 2, "BR198", {"status": "pending"}),
    Booking(8, "08:00", MAIN_STATION, CHIAYI, REGULARS, KUO, 5, None, _LONG_CHARTER),
]
# The long charter also fills days 9 and 10.
_RESERVED_DAYS = {booking.day for booking in FIXED_BOOKINGS} | {9, 10}


def generate_routine_bookings(random: Random) -> Iterator[Booking]:
    """Yield airport transfers that are far enough apart not to conflict."""
    for day in range(-PAST_DAY_COUNT, FUTURE_DAY_COUNT + 1):
        if day in _RESERVED_DAYS:
            continue
        trip_count = random.choice([0, 2, 2, 3, 3, 3, 4] if day < 0 else [0, 1, 1, 2, 3])
        for start_hour in sorted(random.sample(PICKUP_WINDOW_START_HOURS, trip_count)):
            yield _generate_transfer(random, day, f"{start_hour}:{random.randrange(0, 60, 10)}")


def _generate_transfer(random: Random, day: int, time: str) -> Booking:
    [source] = random.choices(SOURCES, weights=[4, 5, 6, 3, 1])
    passenger = random.choice(REGULAR_PASSENGERS if source is REGULARS else OCCASIONAL_PASSENGERS)
    city_place, is_arrival = random.choice(CITY_PLACES), random.random() < 0.5
    flight_no, terminal = random.choice(ARRIVALS if is_arrival else DEPARTURES)
    origin, dest = (terminal, city_place) if is_arrival else (city_place, terminal)
    return Booking(day, time, origin, dest, source, passenger, random.choice([1, 2, 2, 3, 4, 5]), flight_no)
