from celery import shared_task
from django.utils import timezone

from skarbik.api.models import ThrottleCounter


@shared_task
def delete_expired_throttle_counters() -> None:
    ThrottleCounter.objects.filter(expires_at__lte=timezone.now()).delete()
