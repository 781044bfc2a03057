"""Keeps the garbage collector from interrupting requests and tasks."""

import gc

# Python 3.11's default of 700 triggers collections in the middle of a request, which free little.
ALLOCATION_THRESHOLD = 20_000


def tune_garbage_collector() -> None:
    """Call after loading long-lived data, such as the gazetteer, which collections then skip."""
    gc.freeze()
    gc.set_threshold(ALLOCATION_THRESHOLD)
