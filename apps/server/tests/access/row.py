from collections.abc import Callable
from dataclasses import dataclass, field


@dataclass
class Call:
    """A valid request: the route's ids other than class_id, and its body or query."""

    ids: dict = field(default_factory=dict)
    data: object = None
    format: str = "json"


@dataclass
class Row:
    """The status that each role gets from one route, with every class setting off.

    `outsider` is the treasurer of another class. `arrange` takes the `school` fixture.
    """

    method: str
    route: str
    treasurer: int
    parent: int
    teacher: int
    arrange: Callable = lambda school: Call()
    outsider: int = 404
    anonymous: int = 401
