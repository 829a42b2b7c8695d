import pytest

from trato.notifications.pacing import Pacer


@pytest.fixture
def set_clock(monkeypatch):
    def set_seconds(seconds):
        monkeypatch.setattr("trato.notifications.pacing.monotonic", lambda: seconds)

    return set_seconds


def test_burst_is_spread_at_the_rate(set_clock):
    set_clock(100)
    pacer = Pacer(rate_per_second=4)

    assert [pacer.reserve_delay() for _ in range(3)] == [0, 0.25, 0.5]


def test_action_after_an_idle_period_is_not_delayed(set_clock):
    set_clock(100)
    pacer = Pacer(rate_per_second=4)
    pacer.reserve_delay()

    set_clock(101)

    assert pacer.reserve_delay() == 0
