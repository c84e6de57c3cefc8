#!/usr/bin/env bash
# Installs only the production packages beside the files that the Dockerfile copies, and checks that
# the API and the worker load there. It connects to no database. POETRY can name Poetry's executable.
set -euo pipefail
cd "$(dirname "$0")/.."

release_directory=$(mktemp -d)
trap 'rm -rf "$release_directory"' EXIT
cp -R pyproject.toml poetry.lock poetry.toml .env.example manage.py config skarbik "$release_directory"
cd "$release_directory"

# Poetry would install into an active environment.
unset VIRTUAL_ENV DJANGO_SETTINGS_MODULE PYTHONPATH
"${POETRY:-poetry}" install --only main --no-interaction --quiet

set -a
. ./.env.example
SECRET_KEY=$(.venv/bin/python -c 'import secrets; print(secrets.token_urlsafe(50))')
GOOGLE_CLIENT_IDS=unused APPLE_CLIENT_ID=unused APPLE_TEAM_ID=unused
APPLE_KEY_ID=unused APPLE_PRIVATE_KEY=unused
set +a

.venv/bin/python manage.py check --deploy --fail-level WARNING
.venv/bin/python - <<'PYTHON'
import pkgutil
from importlib import import_module

import config.asgi
import skarbik
from config.celery import app

app.loader.import_default_modules()
for entry in app.conf.beat_schedule.values():
    assert entry["task"] in app.tasks, f"The worker has no task {entry['task']}"
# Covers the modules that settings name as strings, which load on first use.
for module in pkgutil.walk_packages(skarbik.__path__, "skarbik."):
    import_module(module.name)
print("The API and the worker load with production packages only.")
PYTHON
