from time import monotonic


class Pacer:
    """Spreads a burst of actions over time, at `rate_per_second`."""

    def __init__(self, *, rate_per_second: float) -> None:
        self._interval_seconds = 1 / rate_per_second
        self._next_time = 0.0

    def reserve_delay(self) -> float:
        """Take the next free slot and return the seconds until it."""
        now = monotonic()
        slot_time = max(now, self._next_time)
        self._next_time = slot_time + self._interval_seconds
        return slot_time - now
