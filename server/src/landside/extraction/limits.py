"""Limits of `POST /extract`. Each has its own code in `errors.py`."""

MEGABYTE = 1024 * 1024

MAX_IMAGE_BYTES = 10 * MEGABYTE
MAX_IMAGE_PIXELS = 50_000_000
MAX_AUDIO_BYTES = 20 * MEGABYTE
# The advertised limit is 3 minutes; recorders overshoot it by a few seconds.
MAX_AUDIO_SECONDS = 185
MAX_TEXT_LENGTH = 20_000
RATE_LIMIT = "120/minute"

# Each timeout leaves the next one time to report it, and the last ends before the app's 30 s.
TASK_SOFT_TIMEOUT_SECONDS = 26
TASK_HARD_TIMEOUT_SECONDS = 27
RESULT_TIMEOUT_SECONDS = 28
