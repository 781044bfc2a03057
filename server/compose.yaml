# One machine. Variables come from .env in this directory; see docs/deployment.md.
name: landside

x-server: &server
  build: .
  restart: unless-stopped
  env_file: .env
  environment:
    DATABASE_URL: postgresql://landside:${POSTGRES_PASSWORD:?}@postgres/landside
    REDIS_URL: redis://redis
  depends_on:
    migrate: { condition: service_completed_successfully }
    redis: { condition: service_started }

services:
  proxy:
    image: caddy:2
    restart: unless-stopped
    ports: ['80:80', '443:443']
    environment:
      API_DOMAIN: ${API_DOMAIN:?}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  api:
    <<: *server
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/health/ready')
      start_period: 30s

  worker:
    <<: *server
    command: celery --quiet --app landside.wsgi:celery worker
    stop_grace_period: 30s

  beat:
    <<: *server
    command: celery --quiet --app landside.wsgi:celery beat --schedule /tmp/beat-schedule

  migrate:
    <<: *server
    command: flask db upgrade
    restart: 'no'
    depends_on:
      postgres: { condition: service_healthy }

  postgres:
    image: postgres:15
    restart: unless-stopped
    # Terse errors keep row contents out of PostgreSQL's own log.
    command: postgres -c log_error_verbosity=terse
    environment:
      POSTGRES_USER: landside
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username landside
      interval: 5s
      retries: 12

  redis:
    image: redis:7
    restart: unless-stopped
    # Uploads pass through Redis, and nothing in it needs to survive a restart.
    command: ['redis-server', '--save', '', '--appendonly', 'no']

volumes:
  certificates:
  database:
