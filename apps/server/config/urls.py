from django.urls import include, path

from config.health import get_liveness, get_readiness

urlpatterns = [
    path("", include("skarbik.api.urls")),
    path("health/live", get_liveness),
    path("health/ready", get_readiness),
]

handler400 = "skarbik.api.errors.handle_bad_request"
handler404 = "skarbik.api.errors.handle_not_found"
handler500 = "skarbik.api.errors.handle_server_error"
