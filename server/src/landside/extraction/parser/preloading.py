"""Loads at start-up what the parser would otherwise load while a driver waits."""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import phonenumbers

from landside.extraction.parser.context import ParseContext
from landside.extraction.parser.pipeline import parse_orders
from landside.extraction.parser.vocabulary import preload_vocabulary
from landside.geo.gazetteer import preload_gazetteer

# libphonenumber compiles a country's patterns on first use, so each sample has a number of its country.
SAMPLES_BY_TIME_ZONE = {
    "Asia/Taipei": "日期：一月二十日 05:30\n板橋區文化路一段188號→桃機T2 王小明 0912345678 兩位 一千二",
    "Asia/Shanghai": "明天05:30 浦东机场T2接机 王先生 13812345678",
    "Asia/Hong_Kong": "聽朝6點 中環去香港機場 陳生 91234567",
    "Asia/Singapore": "20 Jan 0530hrs Raffles Hotel > Changi T3 Mr Tan 81234567",
    "Asia/Tokyo": "1.20 09:30 关西接机京都 09012345678",
    "Australia/Sydney": "20/1 5.30am 1 George St to SYD T1 Ann Lee 0412345678",
    "Europe/London": "20 Jan 5.30am The Savoy to Heathrow T5, Mr Cole 07400123456, two bags",
    "America/New_York": "1/20 5:30 AM JFK T4 to Times Square, John Smith 2015550123",
}


def preload_parser() -> None:
    """Build the vocabulary's and the gazetteer's indexes, which takes seconds."""
    preload_gazetteer()
    preload_vocabulary()
    phonenumbers.PhoneMetadata.load_all()
    for time_zone, text in SAMPLES_BY_TIME_ZONE.items():
        parse_orders(text, ParseContext(ZoneInfo(time_zone), "zh-TW", datetime.now(UTC)))
