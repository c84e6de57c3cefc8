import pytest
import time_machine


@pytest.fixture(autouse=True)
def _freeze_date():
    with time_machine.travel("2026-11-20 12:00 +0100"):
        yield
