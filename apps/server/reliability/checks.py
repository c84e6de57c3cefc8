import sys
from collections.abc import Callable


class Checks:
    """Prints each result as it comes, so that one failure does not hide the next."""

    def __init__(self) -> None:
        self.failure_count = 0

    def expect_equal(self, description: str, actual: object, expected: object) -> None:
        if actual == expected:
            print(f"ok      {description}", flush=True)
        else:
            self.failure_count += 1
            print(f"FAILED  {description}: expected {expected!r}, got {actual!r}", flush=True)

    def expect_below(self, description: str, actual: float, limit: float) -> None:
        self.expect_equal(f"{description}: {actual:.2f}, limit {limit:g}", actual < limit, True)


def run_checks(script: Callable[[Checks], None]) -> None:
    """Run `script`, and exit with an error if any of its checks failed."""
    checks = Checks()
    script(checks)
    if checks.failure_count:
        sys.exit(f"{checks.failure_count} checks failed")
