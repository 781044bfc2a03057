"""The places, sources and passengers of the demo trips. The people and companies are fictional."""

from typing import NamedTuple


class Label(NamedTuple):
    en: str
    zh: str


class Place(NamedTuple):
    label: Label
    lat: float
    lng: float
    # The drive and the usual fare to Taoyuan Airport.
    airport_km: int = 0
    airport_minutes: int = 0
    airport_fare: int = 0
    terminal: str | None = None


class Source(NamedTuple):
    label: Label
    type: str
    phone: str | None
    payer: str
    payment_method: str
    commission_amount: int | None = None
    commission_percent: int | None = None
    notes: Label | None = None


class Passenger(NamedTuple):
    label: Label
    phone: str | None
    notes: Label | None = None


TERMINAL_1 = Place(Label("Taoyuan Airport T1", "桃園機場第一航廈"), 25.0815, 121.2378, terminal="1")
TERMINAL_2 = Place(Label("Taoyuan Airport T2", "桃園機場第二航廈"), 25.0772, 121.2323, terminal="2")
XINYI = Place(Label("88 Songren Rd, Xinyi", "信義區松仁路 88 號"), 25.0378, 121.5683, 47, 50, 1200)
GRAND_HYATT = Place(Label("Grand Hyatt Taipei", "台北君悅酒店"), 25.0354, 121.5626, 46, 50, 1300)
TAMSUI = Place(Label("Tamsui, New Taipei", "新北市淡水區"), 25.1697, 121.4440, 42, 50, 1100)
REGENT = Place(Label("Regent Taipei", "台北晶華酒店"), 25.0542, 121.5241, 39, 45, 1200)
BANQIAO = Place(Label("Banqiao, New Taipei", "新北市板橋區"), 25.0143, 121.4639, 38, 45, 900)
MAIN_STATION = Place(Label("Taipei Main Station", "台北車站"), 25.0478, 121.5170, 40, 45, 1100)
NEIHU = Place(Label("Ruiguang Rd, Neihu", "內湖區瑞光路"), 25.0789, 121.5704, 45, 50, 1200)
BEITOU = Place(Label("Beitou Hot Springs", "北投溫泉"), 25.1366, 121.5070, 45, 55, 1300)
HSINCHU = Place(Label("Hsinchu Science Park", "新竹科學園區"), 24.7805, 121.0065, 58, 55, 1600)
KEELUNG = Place(Label("Keelung Cruise Terminal", "基隆港郵輪碼頭"), 25.1325, 121.7440, 64, 65, 1600)
JIUFEN = Place(Label("Jiufen", "九份老街"), 25.1097, 121.8452)
SHIFEN = Place(Label("Shifen Waterfall", "十分瀑布"), 25.0485, 121.7877)
SUN_MOON_LAKE = Place(Label("Sun Moon Lake", "日月潭"), 23.8659, 120.9115)
ALISHAN = Place(Label("Alishan", "阿里山"), 23.5100, 120.8023)
CHIAYI = Place(Label("HSR Chiayi Station", "高鐵嘉義站"), 23.4595, 120.3233)
CITY_PLACES = [XINYI, GRAND_HYATT, TAMSUI, REGENT, BANQIAO, MAIN_STATION, NEIHU, BEITOU, HSINCHU, KEELUNG]

DEPARTURES = [("BR198", TERMINAL_2), ("CI100", TERMINAL_2), ("CX407", TERMINAL_1), ("IT200", TERMINAL_1)]
ARRIVALS = [("CI5", TERMINAL_2), ("BR11", TERMINAL_2), ("CX400", TERMINAL_1), ("SQ876", TERMINAL_2)]

REGULARS = Source(Label("Regulars", "熟客"), "regular", None, "passenger", "cash")
SUNRISE = Source(
    Label("Sunrise Travel", "晨光旅行社"),
    "agency",
    "+886225550100",
    "source",
    "transfer",
    notes=Label("Settles on the 5th of the next month.", "月結，次月 5 日匯款。"),
)
NORTH_GROUP = Source(
    Label("North Dispatch", "北區機場派車群"),
    "dispatch_group",
    None,
    "passenger",
    "cash",
    commission_amount=200,
)
EVERGLOW = Source(
    Label("Everglow Fleet", "永耀車隊"), "fleet", "+886225550142", "source", "platform", commission_percent=10
)
A_MING = Source(
    Label("A-Ming", "阿明"), "referral", "+886900555017", "passenger", "cash", commission_amount=100
)
SOURCES = [REGULARS, SUNRISE, NORTH_GROUP, EVERGLOW, A_MING]

HSU = Passenger(
    Label("Ms Hsu", "許小姐"), "+886900555101", Label("Prefers a quiet ride.", "喜歡安靜，不用聊天。")
)
OKAFOR = Passenger(Label("Ms Okafor", "Ms Okafor"), "+12025550143")
TSAI = Passenger(Label("Mr Tsai", "蔡先生"), None)
TANAKA = Passenger(Label("Mr Tanaka", "田中先生"), "+886900555102")
KUO = Passenger(Label("Kuo family", "郭先生一家"), "+886900555103", Label("Two children.", "兩位小孩。"))
CHEN = Passenger(Label("Mr Chen", "陳經理"), "+886900555104", Label("Needs a receipt.", "需要收據。"))
LIN = Passenger(Label("Ms Lin", "林小姐"), "+886900555105")
PARK = Passenger(Label("Ms Park", "朴小姐"), "+886900555106")
SCHNEIDER = Passenger(Label("Mr Schneider", "Mr Schneider"), "+12025550178")
REGULAR_PASSENGERS = [HSU, KUO, CHEN, LIN]
OCCASIONAL_PASSENGERS = [
    PARK,
    SCHNEIDER,
    Passenger(Label("Mr Huang", "黃先生"), "+886900555201"),
    Passenger(Label("Ms Chang", "張小姐"), "+886900555202"),
    Passenger(Label("Dr Wu", "吳醫師"), "+886900555203"),
    Passenger(Label("Mrs Liu", "劉太太"), "+886900555204"),
    Passenger(Label("Mr Yang", "楊先生"), "+886900555205"),
    Passenger(Label("Ms Cheng", "鄭小姐"), "+886900555206"),
    Passenger(Label("Mr Hsieh", "謝先生"), "+886900555207"),
    Passenger(Label("Ms Nguyen", "阮小姐"), "+886900555208"),
    Passenger(Label("Mr Lim", "Mr Lim"), "+886900555209"),
    Passenger(Label("Ms Sato", "佐藤小姐"), "+886900555210"),
]
PASSENGERS = [*REGULAR_PASSENGERS, OKAFOR, TSAI, TANAKA, *OCCASIONAL_PASSENGERS]
