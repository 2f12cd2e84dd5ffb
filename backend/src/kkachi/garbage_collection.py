"""Garbage collector settings for long-running processes."""

import gc

ALLOCATIONS_PER_COLLECTION = 50_000


def tune_garbage_collector() -> None:
    """Call this once, after the imports.

    By default, building a list of a few thousand rows triggers full collections, each of which visits every
    object of the imported libraries. That took two thirds of such a request's time.
    """
    gc.freeze()
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)
