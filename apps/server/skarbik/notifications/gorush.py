"""Push through the operator's own Gorush relay, which holds the APNs and FCM credentials."""

import json
from typing import Any
from uuid import UUID

import requests
from django.conf import settings
from django.db import transaction
from django.utils import timezone

from skarbik.accounts.models import DeviceToken
from skarbik.notifications.models import PushPlatform, PushToken
from skarbik.notifications.push import PushPayload

TIMEOUT_SECONDS = 5
IOS_PLATFORM = 1
ANDROID_PLATFORM = 2


class GorushGateway:
    @transaction.atomic
    def register(self, *, device_token: DeviceToken, token: str, platform: str) -> None:
        """Store `token`, since Gorush keeps none. It leaves whoever used the phone before."""
        PushToken.objects.filter(device_token=device_token).exclude(token=token).delete()
        PushToken.objects.update_or_create(
            token=token, defaults={"device_token": device_token, "platform": platform}
        )

    def send(self, *, user_id: UUID, kind: str, payload: PushPayload) -> None:
        push_tokens = PushToken.objects.filter(
            device_token__user_id=user_id, device_token__expires_at__gt=timezone.now()
        )
        if not settings.PUSH_GATEWAY_URL or not push_tokens:
            return
        messages = [build_message(push_token, kind, payload) for push_token in push_tokens]
        response = requests.post(
            f"{settings.PUSH_GATEWAY_URL.rstrip('/')}/api/push",
            json={"notifications": messages},
            timeout=TIMEOUT_SECONDS,
        )
        response.raise_for_status()


def build_message(push_token: PushToken, kind: str, payload: PushPayload) -> dict[str, Any]:
    data = {
        "notificationId": str(payload.notification_id),
        "classId": str(payload.class_id),
        "kind": kind,
        "recordId": str(payload.record_id),
    }
    message = {"tokens": [push_token.token], "title": payload.title, "message": payload.body}
    # expo-notifications reads app data from `body`: an object on iOS, a JSON string on Android.
    if push_token.platform == PushPlatform.IOS:
        return message | {
            "platform": IOS_PLATFORM,
            "topic": settings.APPLE_CLIENT_ID,
            "sound": "default",
            "data": {"body": data},
        }
    return message | {"platform": ANDROID_PLATFORM, "data": {"body": json.dumps(data)}}
