#!/usr/bin/env bash
# Extracts each app's messages into its Polish catalog and compiles it. Needs GNU gettext.
set -euo pipefail
cd "$(dirname "$0")/../skarbik"

../.venv/bin/django-admin makemessages --verbosity=0 --locale=pl --no-location --no-obsolete --no-wrap
../.venv/bin/django-admin compilemessages --verbosity=0

for catalog in */locale/pl/LC_MESSAGES/django.po; do
  if [ -n "$(msgattrib --untranslated "$catalog")$(msgattrib --only-fuzzy "$catalog")" ]; then
    echo "skarbik/$catalog has untranslated or fuzzy messages" >&2
    exit 1
  fi
done
