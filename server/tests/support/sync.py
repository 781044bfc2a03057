from datetime import UTC, datetime, timedelta
from uuid import uuid4

from landside.schemas import format_instant

START_TIME = datetime(2027, 1, 15, tzinfo=UTC)
# A value for every field of each collection.
COMPLETE_RECORDS = {
    "trips": {
        "status": "in_progress",
        "pickupAt": "2027-01-14T21:20:00.123Z",
        "pickupDate": "2027-01-15",
        "dropoffAt": "2027-01-14T22:10:00.000Z",
        "estDurationMin": 50,
        "direction": "to_airport",
        "originText": "信義區松仁路 88 號",
        "originLat": 25.0378,
        "originLng": 121.5683,
        "destText": "Taoyuan Airport T2",
        "destLat": 25.0772,
        "destLng": 121.2323,
        "stops": [{"text": "Banqiao", "lat": 25.0143, "lng": None}],
        "estKm": 47.5,
        "actualKm": 48.1,
        "airport": "TPE",
        "terminal": "2",
        "flightNo": "BR198",
        "flightAt": "2027-01-15T00:50:00.000Z",
        "passengerId": str(uuid4()),
        "paxCount": 3,
        "luggageCount": 4,
        "childSeats": 1,
        "vehicleType": "Van",
        "specialNeeds": "Wheelchair",
        "signText": "Ms Hsu 🙂",
        "notes": "'); DROP TABLE trips; --",
        "sourceId": str(uuid4()),
        "sourceType": "dispatch_group",
        "sourceName": "North Group",
        "fare": "999999999999.99",
        "costs": "0.00",
        "amountPaid": "500.50",
        "paymentMethod": "cash",
        "passengerPayableAmount": "900.00",
        "commissionAmount": "200.00",
        "commissionPaidAmount": "100.00",
        "cancellationFee": "300.00",
        "captureId": str(uuid4()),
        "orderText": "line 1\nline 2",
    },
    "passengers": {"name": "許小姐", "phone": "+886912345678", "notes": "VIP", "mergedIntoId": str(uuid4())},
    "sources": {
        "name": "Sunrise Travel",
        "type": "agency",
        "phone": "+886225550100",
        "payer": "source",
        "commissionPercent": 12.5,
        "commissionAmount": "200.00",
        "paymentMethod": "transfer",
        "notes": "Monthly",
        "isArchived": False,
        "mergedIntoId": str(uuid4()),
    },
    "settings": {
        "costPerKm": "4.50",
        "bufferMin": 20,
        "currency": "TWD",
        "homeText": "Banqiao",
        "homeLat": 25.0143,
        "homeLng": 121.4672,
        "reminderMin": 60,
        "airportWaitMin": 40,
        "checkInLeadMin": 180,
    },
}


def build_instant(second):
    return format_instant(START_TIME + timedelta(seconds=second))


def build_change(record_id=None, second=0, **fields):
    return {"id": record_id or str(uuid4()), "updatedAt": build_instant(second), **fields}


def push(client, **body):
    """Push `body` and return the rejected changes."""
    response = client.post("/sync/push", json=body)
    assert response.status_code == 200, response.json
    return response.json["rejectedChanges"]


def pull(client, since=None):
    response = client.get("/sync/pull", query_string={"since": since})
    assert response.status_code == 200, response.json
    return response.json


def pull_trip(client):
    [trip] = pull(client)["trips"]
    return trip
