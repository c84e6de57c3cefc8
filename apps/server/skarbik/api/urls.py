"""Each module in `resources` that serves routes lists them in its own `urlpatterns`."""

from importlib import import_module
from pkgutil import iter_modules

from skarbik.api import resources

modules = [
    import_module(f"{resources.__name__}.{module.name}")
    for module in iter_modules(resources.__path__)
]

urlpatterns = [pattern for module in modules for pattern in getattr(module, "urlpatterns", [])]
