"""Decodes an uploaded image."""

import math
from io import BytesIO

import numpy as np
from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from landside.extraction.errors import ExtractionError
from landside.extraction.limits import MAX_IMAGE_PIXELS
from landside.extraction.recognition import Pixels

register_heif_opener()

_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
# (offset, bytes) pairs that tell a corrupt file of a supported format from another format.
_SIGNATURES = ((0, b"\xff\xd8"), (0, b"\x89PNG"), (8, b"WEBP"), (4, b"ftyphe"), (4, b"ftypmif1"))
_MIN_SHORT_SIDE = 1000
_MAX_SHORT_SIDE = 1800
_MAX_UPSCALE = 3
_MAX_WORKING_PIXELS = 25_000_000
_MAX_LONG_SIDE = 60_000


def decode_image(content: bytes) -> Pixels:
    """Return upright RGB pixels at the resolution that recognition works at."""
    try:
        with Image.open(BytesIO(content), formats=_FORMATS) as image:
            if image.width * image.height > MAX_IMAGE_PIXELS:
                raise ExtractionError("image_too_many_pixels")
            ImageOps.exif_transpose(image, in_place=True)
            return np.asarray(_resize_image(_convert_to_rgb(image)))
    except Image.DecompressionBombError:
        raise ExtractionError("image_too_many_pixels") from None
    except (OSError, SyntaxError, ValueError, EOFError, RuntimeError):
        is_supported = not content or any(content.startswith(magic, offset) for offset, magic in _SIGNATURES)
        raise ExtractionError("image_corrupt" if is_supported else "image_format_unsupported") from None


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Pillow's own conversion clips 16-bit values instead of scaling them.
        image = Image.fromarray((np.asarray(image) >> 8).astype(np.uint8))
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    return image.convert("RGB")


def _resize_image(image: Image.Image) -> Image.Image:
    scale = min(
        max(1, _MIN_SHORT_SIDE / image.width),
        _MAX_UPSCALE,
        _MAX_SHORT_SIDE / min(image.size),
        _MAX_LONG_SIDE / max(image.size),
        math.sqrt(_MAX_WORKING_PIXELS / (image.width * image.height)),
    )
    size = (math.ceil(image.width * scale), math.ceil(image.height * scale))
    return image.resize(size, Image.Resampling.BICUBIC)
