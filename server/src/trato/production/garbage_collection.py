import gc

# With Python's default of 700, every page of results triggers several collections.
ALLOCATIONS_PER_COLLECTION = 10_000


def tune_garbage_collector() -> None:
    """Exclude the objects created at startup from collections, and collect less often."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)
