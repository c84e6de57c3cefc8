from dataclasses import dataclass
from uuid import UUID

from skarbik.notifications.gorush import GorushGateway
from skarbik.notifications.push import PushPayload


@dataclass(frozen=True, kw_only=True)
class RecordedPush:
    user_id: UUID
    kind: str
    payload: PushPayload


recorded_pushes: list[RecordedPush] = []


class RecordingPushGateway(GorushGateway):
    """Registers devices as production does, and keeps each push in `recorded_pushes`."""

    def send(self, *, user_id: UUID, kind: str, payload: PushPayload) -> None:
        recorded_pushes.append(RecordedPush(user_id=user_id, kind=kind, payload=payload))
