from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from skarbik.accounts.models import DeviceToken


@dataclass(frozen=True, kw_only=True)
class PushPayload:
    """It passes through Apple and Google, so it holds no child's name and no amount."""

    title: str
    body: str
    notification_id: UUID
    class_id: UUID
    record_id: UUID


class PushGateway(Protocol):
    def register(self, *, device_token: DeviceToken, token: str, platform: str) -> None:
        """Address the device by `token` until `device_token` is deleted."""

    def send(self, *, user_id: UUID, kind: str, payload: PushPayload) -> None:
        """Push to each device of the user. Raise OSError if the call should be repeated."""


def get_push_gateway() -> PushGateway:
    gateway: PushGateway = import_string(settings.PUSH_GATEWAY)()
    return gateway
