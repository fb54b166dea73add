# One server with its PostgreSQL and Redis. Settings come from .env; see docs/deployment.md.
name: gift-dating

services:
  server:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    env_file: .env
    environment:
      APP_SECRET: ${APP_SECRET:?Set it in .env, from openssl rand -hex 32}
      DATABASE_URL: postgres://dating:${POSTGRES_PASSWORD:?Set it in .env, from openssl rand -hex 32}@postgres/dating
      REDIS_URL: redis://redis
      MEDIA_DIR: /var/lib/gift-dating/media
      # A proxy on the host arrives from Docker's private network.
      TRUST_PROXY: ${TRUST_PROXY:-uniquelocal}
    ports:
      - 127.0.0.1:4000:4000
    volumes:
      - media:/var/lib/gift-dating/media
    depends_on:
      postgres: { condition: service_healthy }
      redis: { condition: service_healthy }

  postgres:
    image: postgres:15-bookworm
    restart: unless-stopped
    shm_size: 256mb
    # A new volume or folder belongs to root.
    entrypoint: [sh, -c, 'chown postgres /backups && exec docker-entrypoint.sh "$$@"', --]
    command:
      - postgres
      - --archive_mode=on
      - --archive_command=bash /postgres-backup.sh archive %p %f
      # The most that the loss of the database's disk can cost, in seconds.
      - --archive_timeout=60
    environment:
      BACKUP_DIR: /backups
      POSTGRES_USER: dating
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env, from openssl rand -hex 32}
    volumes:
      - database:/var/lib/postgresql/data
      - sockets:/var/run/postgresql
      - ${BACKUP_FOLDER:-backups}:/backups
      - ./scripts/postgres-backup.sh:/postgres-backup.sh:ro
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=dating]
      interval: 5s
      start_period: 1m

  # Takes a base backup each day, and deletes those of over a week ago.
  backup:
    image: postgres:15-bookworm
    init: true
    restart: unless-stopped
    user: postgres
    entrypoint: [sh, -c, 'bash /postgres-backup.sh base --username=dating && sleep 86400']
    environment:
      BACKUP_DIR: /backups
    volumes_from: [postgres]
    depends_on:
      postgres: { condition: service_healthy }

  redis:
    image: redis:7-bookworm
    restart: unless-stopped
    command: [redis-server, --save, '']
    healthcheck:
      test: [CMD, redis-cli, ping]
      interval: 5s

volumes:
  backups:
  database:
  media:
  sockets:
