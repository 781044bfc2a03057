"""Builds images and recordings for extraction tests."""

from io import BytesIO

import av
import numpy as np
from PIL import Image, ImageDraw, ImageFont

from landside.extraction.errors import ExtractionError

FORM = {"timeZone": "Asia/Taipei", "locale": "zh-TW", "capturedAt": "2027-01-10T09:00:00+08:00"}


def post_extract(client, **fields):
    """Post `fields` to /extract; a bytes value becomes a file."""
    data = {
        key: (BytesIO(value), key) if isinstance(value, bytes) else value for key, value in fields.items()
    }
    return client.post("/extract", data=FORM | data, content_type="multipart/form-data")


def get_error(response):
    return response.status_code, response.json.get("code")


def encode_image(image=None, image_format="PNG", **options):
    buffer = BytesIO()
    (image or Image.new("RGB", (64, 64), "white")).save(buffer, image_format, **options)
    return buffer.getvalue()


def draw_text(lines, size=(1170, 800)):
    image = Image.new("RGB", size, "white")
    font = ImageFont.load_default(44)
    ImageDraw.Draw(image).multiline_text((80, 160), "\n".join(lines), "black", font, spacing=20)
    return image


def generate_tone(seconds, sample_rate=16_000):
    return (8000 * np.sin(np.arange(int(seconds * sample_rate)) * 0.1)).astype(np.int16)


def encode_audio(samples, container_format="wav", codec="pcm_s16le", sample_rate=16_000):
    buffer = BytesIO()
    with av.open(buffer, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=sample_rate, layout="mono")
        frame = av.AudioFrame.from_ndarray(samples.reshape(1, -1), format="s16", layout="mono")
        frame.sample_rate = sample_rate
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return buffer.getvalue()


def get_error_code(decode, content):
    try:
        decode(content)
    except ExtractionError as error:
        return error.code
    return None


def corrupt_bytes(content, random):
    corrupted = bytearray(content)
    for _ in range(8):
        corrupted[random.randrange(min(len(content), 400))] = random.randrange(256)
    return bytes(corrupted)


class StubRecognizer:
    """A text recognizer and transcriber that returns, or raises, `result`."""

    def __init__(self, result):
        self.result = result

    def recognize_text(self, content, locale):
        if isinstance(self.result, Exception):
            raise self.result
        return self.result

    transcribe_speech = recognize_text
