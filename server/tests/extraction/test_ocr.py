from pathlib import Path

import numpy as np
import pytest
from PIL import Image, ImageDraw, ImageFont

from landside.extraction.errors import ExtractionError
from landside.extraction.ocr import recognizer
from landside.extraction.ocr.image import decode_image
from landside.extraction.ocr.recognizer import TesseractRecognizer
from tests.support.media import draw_text, encode_image

FIXTURES_DIRECTORY = Path(__file__).parent / "fixtures"
FONT = ImageFont.load_default(44)


def read_lines(content, locale="zh-TW"):
    """Return the lines without their spaces, which Tesseract sets unreliably next to punctuation."""
    text = TesseractRecognizer().recognize_text(decode_image(content), locale).text
    return text.replace(" ", "").splitlines()


def read_fixture(name, locale="zh-TW"):
    return read_lines((FIXTURES_DIRECTORY / name).read_bytes(), locale)


def draw_chat(messages, wallpaper=None):
    image = wallpaper or Image.new("RGB", (1170, 700 + 200 * len(messages)), "#8cabd9")
    draw = ImageDraw.Draw(image)
    for index, message in enumerate(messages):
        top = 350 + 200 * index
        draw.rounded_rectangle((130, top, 210 + FONT.getlength(message), top + 120), 40, "white")
        draw.text((170, top + 35), message, "black", FONT)
    return image


def test_line_screenshot_gives_only_the_messages():
    lines = read_fixture("line-dark.png")

    assert (lines[0], lines[-1], len(lines)) == ("訂單編號:A20271208", "收到中壢會多停一點嗎", 10)


def test_rejoins_a_wrapped_address():
    assert "地點:臺中市西屯區臺灣大道三段251號" in read_fixture("line-dark.png")


def test_drops_the_times_inside_whatsapp_bubbles():
    assert read_fixture("whatsapp-dark.png")[-3:] == [
        "5passengers,6suitcases",
        "Icantakeit.Van,fare1800?",
        "Yes,paidbybanktransfer",
    ]


def test_drops_the_sender_and_date_separator_of_a_whatsapp_group():
    lines = read_fixture("whatsapp-group.webp", "en")

    assert [line for line in lines if line != "OK"] == ["Pickupat06:30", "FlightJL097"]


def test_reads_an_arrow_as_a_direction():
    assert "1/1506:30板橋>桃機" in read_fixture("messages-light.webp")


def test_a_circled_list_number_does_not_join_the_time():
    assert "05:10竹北送桃機" in read_fixture("messages-light.webp")


def test_keeps_simplified_characters_for_a_simplified_locale():
    assert "上车点:香港国际机场" in read_fixture("simplified.webp", "zh-Hans-CN")


def test_reads_a_skewed_and_shadowed_printout():
    assert read_fixture("printout.webp") == ["日期:1/1506:30", "航班:BR198", "地址:台北市信義區松仁路88號"]


@pytest.mark.parametrize("degrees", [90, 180, 270])
def test_reads_a_printout_that_is_rotated_without_exif(degrees):
    photo = Image.open(FIXTURES_DIRECTORY / "printout.webp").rotate(degrees, expand=True)

    assert "航班:BR198" in read_lines(encode_image(photo))


def test_reads_a_skewed_scan():
    lines = ["Flight BR198 lands at Terminal 2", "Drop off at the Grand Hyatt Taipei"]
    scan = draw_text(lines).rotate(-4, Image.Resampling.BICUBIC, fillcolor="white")

    assert "".join(read_lines(encode_image(scan))) == "".join(lines).replace(" ", "")


@pytest.mark.parametrize("max_line_count", [150, 10], ids=["two readings", "one reading"])
def test_reads_every_message_of_a_long_screenshot(monkeypatch, max_line_count):
    monkeypatch.setattr(recognizer, "_MAX_LINE_COUNT_FOR_TWO_READINGS", max_line_count)
    image = draw_chat([f"Job {number} to the airport" for number in range(100, 115)])

    assert read_lines(encode_image(image)) == [f"Job{number}totheairport" for number in range(100, 115)]


def test_ignores_a_photo_wallpaper():
    noise = np.random.default_rng(0).integers(0, 256, (60, 60, 3), np.uint8)
    wallpaper = Image.fromarray(noise).resize((1170, 1500), Image.Resampling.BICUBIC)

    assert read_lines(encode_image(draw_chat(["Flight BR198 at 06:30"], wallpaper))) == ["FlightBR198at06:30"]


def test_drops_the_status_bar_outside_a_chat():
    image = draw_text(["06:30 Flight BR198"])
    ImageDraw.Draw(image).text((60, 40), "20:41", "black", FONT)
    ImageDraw.Draw(image).text((950, 40), "5G 82%", "black", FONT)

    assert read_lines(encode_image(image)) == ["06:30FlightBR198"]


def test_keeps_a_time_at_the_top_of_a_cropped_screenshot():
    assert read_lines(encode_image(draw_text(["06:30 BR198"]).crop((60, 140, 460, 240)))) == ["06:30BR198"]


@pytest.mark.parametrize("size", [(1, 1), (2, 4000), (4000, 2), (300, 300)])
def test_finds_no_text_in_a_plain_image_of_any_shape(size):
    assert read_lines(encode_image(Image.new("RGB", size, "gray"))) == []


def test_refuses_an_image_with_more_shapes_than_the_longest_text_has():
    is_ink = np.arange(1800) % 8 < 3
    dots = Image.fromarray(~np.outer(is_ink, is_ink)).convert("L")

    with pytest.raises(ExtractionError, match="text_too_long"):
        read_lines(encode_image(dots))
