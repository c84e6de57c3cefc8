import gc
import os
from importlib import import_module

import django
from channels.routing import ProtocolTypeRouter
from django.conf import settings

from config.handler import ThreadedHandler
from skarbik.common.body_limit import BodyLimitMiddleware

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
django.setup(set_prefix=False)

# The socket server imports models, which needs django.setup().
from skarbik.realtime.server import application as socket_application  # noqa: E402

http_application = BodyLimitMiddleware(ThreadedHandler())
application = ProtocolTypeRouter({"http": http_application, "websocket": socket_application})

# Imports every view now, and exempts the loaded modules from garbage collection. A full
# collection would otherwise scan them in the middle of a request.
import_module(settings.ROOT_URLCONF)
gc.freeze()
