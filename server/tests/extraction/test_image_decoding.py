from random import Random

import numpy as np
import pytest
from PIL import ExifTags, Image

from landside.extraction.ocr.image import decode_image
from tests.support.media import corrupt_bytes, encode_image, get_error_code

IMAGE_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]
NOISE_IMAGE = Image.fromarray(np.random.default_rng(0).integers(0, 256, (64, 64, 3), np.uint8))


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_decodes_each_image_format(image_format):
    assert decode_image(encode_image(image_format=image_format)).min() > 250


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_reports_a_truncated_image_as_corrupt(image_format):
    content = encode_image(NOISE_IMAGE, image_format)

    assert get_error_code(decode_image, content[: len(content) // 2]) == "image_corrupt"


@pytest.mark.parametrize("content", [encode_image(image_format="GIF"), b"%PDF-1.7"], ids=["gif", "pdf"])
def test_refuses_other_image_formats(content):
    assert get_error_code(decode_image, content) == "image_format_unsupported"


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_applies_the_exif_orientation(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = encode_image(Image.new("RGB", (200, 100)), image_format, exif=exif.tobytes())

    height, width, _ = decode_image(content).shape

    assert height == 2 * width


def test_puts_a_transparent_image_on_white():
    assert decode_image(encode_image(Image.new("RGBA", (8, 8)))).min() == 255


def test_scales_16_bit_gray_levels():
    assert decode_image(encode_image(Image.new("I;16", (8, 8), 0x4000))).max() == 0x40


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_a_damaged_image_raises_only_image_errors(image_format):
    content, random = encode_image(NOISE_IMAGE, image_format), Random(0)
    codes = {get_error_code(decode_image, corrupt_bytes(content, random)) for _ in range(30)}

    assert all(code is None or code.startswith("image_") for code in codes)
