import gc

# Python's default of 700 collects during every request, whose objects are then still in use.
YOUNG_GENERATION_THRESHOLD = 20_000


def configure_garbage_collector() -> None:
    """Shorten the pauses of a server process. Call it once the application is built."""
    gc.collect()
    # Full collections otherwise traverse every module, schema and statement.
    gc.freeze()
    gc.set_threshold(YOUNG_GENERATION_THRESHOLD)
