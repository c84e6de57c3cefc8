from celery import shared_task
from django.utils import timezone

from skarbik.accounts.models import DeviceToken


@shared_task
def delete_expired_tokens() -> None:
    DeviceToken.objects.filter(expires_at__lte=timezone.now()).delete()
