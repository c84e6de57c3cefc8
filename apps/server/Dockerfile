FROM python:3.11-slim-bookworm AS dependencies
RUN pip install --no-cache-dir "poetry>=2.2,<3"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --compile --no-interaction

FROM python:3.11-slim-bookworm
ENV PATH=/app/.venv/bin:$PATH PYTHONUNBUFFERED=1
WORKDIR /app
RUN useradd --uid 1000 --create-home skarbik && install -d -o skarbik var var/media
COPY --from=dependencies /app/.venv .venv
COPY manage.py ./
COPY config config
COPY skarbik skarbik
USER skarbik
EXPOSE 8000
CMD ["uvicorn", "config.asgi:application", "--host=0.0.0.0", "--lifespan=off", \
     "--log-level=warning", "--ws-max-size=65536", "--timeout-keep-alive=130", \
     "--timeout-graceful-shutdown=8"]
