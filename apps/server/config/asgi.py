import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

from skarbik.common.body_limit import BodyLimitMiddleware

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

http_application = BodyLimitMiddleware(get_asgi_application())

# The socket server imports models, which needs the set-up done by get_asgi_application.
from skarbik.realtime.server import application as socket_application  # noqa: E402

application = ProtocolTypeRouter({"http": http_application, "websocket": socket_application})
