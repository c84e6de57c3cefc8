"""Production settings, with one route that fails while it handles personal data."""

from django.urls import path

from config.settings.production import *

SECURE_SSL_REDIRECT = False
ROOT_URLCONF = __name__


def raise_error(request):
    body = request.body.decode()
    raise ValueError(body)


urlpatterns = [path("crash", raise_error)]
