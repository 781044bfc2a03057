import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from landside.extraction.ocr.characters import Character, join_characters
from landside.extraction.ocr.corrections import correct_text
from landside.extraction.ocr.geometry import Box
from landside.extraction.ocr.voting import merge_readings
from landside.extraction.ocr.wrapping import PositionedText, list_separators

PAGE_WIDTH = 1000
FULL_WIDTH = 650
confusable_text = st.text("CITUOZl|01:一號 pax", max_size=20)


def build_reading(text, confidence):
    return [Character(value, confidence) for value in text]


def get_separator(first, second, first_width=FULL_WIDTH):
    lines = [
        PositionedText(first, Box(0, 0, first_width, 40), 1),
        PositionedText(second, Box(0, 60, 200, 100), 1),
    ]
    return list_separators(lines, {1: Box(-30, -20, FULL_WIDTH + 30, 120)}, PAGE_WIDTH)[0]


@pytest.mark.parametrize(
    ("misread", "expected"),
    [
        ("JLO97", "JL097"),
        ("航班C1104", "航班CI104"),
        ("U0183", "UO183"),
        ("TPE Tl", "TPE T1"),
        ("| can", "I can"),
    ],
)
def test_corrects_a_look_alike(misread, expected):
    assert correct_text(misread) == expected


@pytest.mark.parametrize("text", ["SOGO", "Klook | Airport", "RBC1104", "28in", "一航廈", "Tower 1Oaks"])
def test_keeps_correct_text(text):
    assert correct_text(text) == text


def test_selects_the_more_confident_reading():
    merged = merge_readings(build_reading("1300", 80), build_reading("1800", 90))

    assert join_characters(merged) == "1800"


def test_marks_a_character_on_which_the_readings_differ():
    merged = merge_readings(build_reading("1300", 80), build_reading("1800", 90))

    assert [character.confidence for character in merged] == [90, 0, 90, 90]


def test_a_possibly_omitted_digit_marks_its_neighbour():
    merged = merge_readings(build_reading("130", 90), build_reading("1350", 50))

    assert [character.confidence for character in merged] == [90, 0, 90]


def test_keeps_a_space_that_one_reading_found_after_a_letter():
    assert (
        join_characters(merge_readings(build_reading("TPET2", 90), build_reading("TPE T2", 50))) == "TPE T2"
    )


@settings(derandomize=True)
@given(confusable_text)
def test_identical_readings_merge_to_the_corrected_text(text):
    reading = build_reading(text, 90)

    assert merge_readings(reading, reading) == build_reading(correct_text(text), 90)


@pytest.mark.parametrize(
    ("first", "second", "expected"),
    [
        ("地址:新北市板橋區文化路二", "段182巷3號", ""),
        ("Pick up from the Grand", "Hyatt", " "),
        ("聯絡人王小明電話0912-345-", "678", ""),
        ("地址:新北市板橋區文化路3號", "5樓", ""),
        ("地址:新北市板橋區文化路3號", "到桃機", "\n"),
        ("地址:新北市板橋區文化路口", "電話:0912", "\n"),
        ("0610 新店中正路送桃機 800", "0720 板橋送", "\n"),
    ],
)
def test_separator_after_a_full_line(first, second, expected):
    assert get_separator(first, second) == expected


def test_keeps_the_break_after_a_short_line():
    assert get_separator("明天早上送機", "板橋", first_width=300) == "\n"
