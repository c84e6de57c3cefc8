from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from skarbik.accounts.tokens import authenticate_token
from skarbik.classes.access import can_see_dues
from skarbik.classes.selectors import list_memberships
from skarbik.realtime.groups import get_class_group, get_user_group
from skarbik.realtime.publisher import ClassEvent, MessageType

MONEY_EVENTS = {ClassEvent.DUE_CHANGED, ClassEvent.PAYMENT_CHANGED}


@dataclass(frozen=True, kw_only=True)
class SocketAccess:
    """What one socket may receive."""

    user_id: UUID
    class_ids: set[UUID]
    money_class_ids: set[UUID]

    @property
    def groups(self) -> list[str]:
        return [get_user_group(self.user_id), *map(get_class_group, self.class_ids)]

    def can_receive(self, message: Mapping[str, Any]) -> bool:
        if message["type"] == MessageType.NOTIFICATION:
            return str(self.user_id) in message["user_ids"]
        if message["event"] in MONEY_EVENTS:
            return UUID(message["class_id"]) in self.money_class_ids
        return True


def get_socket_access(token: str) -> SocketAccess | None:
    device_token = authenticate_token(token)
    if device_token is None:
        return None
    memberships = list_memberships(user=device_token.user)
    return SocketAccess(
        user_id=device_token.user_id,
        class_ids={membership.school_class_id for membership in memberships},
        money_class_ids={
            membership.school_class_id for membership in memberships if can_see_dues(membership)
        },
    )
