from django.urls import include, path

urlpatterns = [path("", include("skarbik.api.urls"))]

handler400 = "skarbik.api.errors.handle_bad_request"
handler404 = "skarbik.api.errors.handle_not_found"
handler500 = "skarbik.api.errors.handle_server_error"
