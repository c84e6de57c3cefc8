import json
from contextlib import ExitStack
from datetime import datetime

import time_machine
from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_POST

active_travel = ExitStack()


@require_POST
def set_clock(request: HttpRequest) -> HttpResponse:
    """Move this process's clock to the ISO time in `now`, or back to real time if it is null."""
    active_travel.close()
    if now := json.loads(request.body)["now"]:
        active_travel.enter_context(time_machine.travel(datetime.fromisoformat(now).timestamp()))
    return HttpResponse(status=204)
