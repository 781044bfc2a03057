"""Decodes an uploaded recording."""

from collections.abc import Iterator
from io import BytesIO

import av
import numpy as np
from av.container import InputContainer

from landside.extraction.errors import ExtractionError
from landside.extraction.limits import MAX_AUDIO_SECONDS
from landside.extraction.recognition import SAMPLE_RATE, Samples

# Other demuxers, such as the playlist ones, would open files and URLs that the upload names.
_DEMUXER_OPTIONS = {"format_whitelist": "mov,aac,mp3,wav,ogg,amr", "protocol_whitelist": "none"}
# (offset, bytes) pairs that tell a corrupt file of a supported format from another format.
_SIGNATURES = (
    *((4, b"ftyp"), (8, b"WAVE"), (0, b"OggS"), (0, b"ID3"), (0, b"#!AMR")),
    # The frame headers of raw AAC and MP3.
    *((0, b"\xff\xf1"), (0, b"\xff\xf9"), (0, b"\xff\xfb"), (0, b"\xff\xf3")),
)
_MIN_SAMPLE_COUNT = SAMPLE_RATE // 4
_MIN_PEAK_TO_PEAK_AMPLITUDE = 200


def decode_audio(content: bytes) -> Samples:
    """Return the first audio stream of `content`, refusing an overlong or silent one."""
    if not content:
        raise ExtractionError("audio_empty")
    try:
        with av.open(BytesIO(content), "r", options=_DEMUXER_OPTIONS) as container:
            samples = _read_samples(container)
    except (av.FFmpegError, ValueError):
        is_supported = any(content.startswith(magic, offset) for offset, magic in _SIGNATURES)
        raise ExtractionError("audio_corrupt" if is_supported else "audio_format_unsupported") from None
    if (
        len(samples) < _MIN_SAMPLE_COUNT
        or int(samples.max()) - int(samples.min()) < _MIN_PEAK_TO_PEAK_AMPLITUDE
    ):
        raise ExtractionError("audio_empty")
    return samples


def _read_samples(container: InputContainer) -> Samples:
    if not container.streams.audio:
        raise ExtractionError("audio_empty")
    pcm = bytearray()
    # The declared duration can be wrong, so the limit applies to the decoded samples.
    for frame in _decode_frames(container):
        pcm += frame.to_ndarray().tobytes()
        if len(pcm) > MAX_AUDIO_SECONDS * SAMPLE_RATE * np.dtype(np.int16).itemsize:
            raise ExtractionError("audio_too_long")
    return np.frombuffer(pcm, np.int16)


def _decode_frames(container: InputContainer) -> Iterator[av.AudioFrame]:
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    for frame in container.decode(audio=0):
        yield from resampler.resample(frame)
    yield from resampler.resample(None)
