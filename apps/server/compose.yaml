# Skarbik on one host, with HTTPS. Copy .env.example to .env and fill it in first.
name: skarbik

x-server: &server
  build: .
  env_file: .env
  environment:
    DATABASE_URL: postgres://skarbik:${POSTGRES_PASSWORD:?}@postgres/skarbik
    REDIS_URL: redis://redis/0
    MEDIA_ROOT: /app/var/media
    # The API publishes no port, and the proxy replaces a client's X-Forwarded-* headers.
    FORWARDED_ALLOW_IPS: '*'
  volumes:
    - media:/app/var/media
  depends_on:
    migrate: { condition: service_completed_successfully }
    redis: { condition: service_started }
  restart: unless-stopped

services:
  migrate:
    <<: *server
    command: python manage.py migrate
    depends_on:
      postgres: { condition: service_healthy }
    restart: 'no'

  api:
    <<: *server
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - from urllib.request import urlopen; urlopen("http://127.0.0.1:8000/health/ready")
      timeout: 15s
      start_period: 30s

  worker:
    <<: *server
    command: celery --quiet --app config worker --concurrency 2

  beat:
    <<: *server
    command: celery --quiet --app config beat --schedule var/beat

  proxy:
    image: caddy:2
    command: caddy reverse-proxy --from ${ALLOWED_HOSTS:?} --to api:8000
    ports: ['80:80', '443:443']
    volumes:
      - certificates:/data
    restart: unless-stopped

  postgres:
    image: postgres:15
    environment:
      POSTGRES_USER: skarbik
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username skarbik
      interval: 5s
      retries: 12
    restart: unless-stopped

  redis:
    image: redis:7
    restart: unless-stopped

volumes:
  certificates:
  database:
  media:
