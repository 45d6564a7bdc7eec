services:
  wontak:
    build:
      context: .
      args:
        EXPO_PUBLIC_SENTRY_DSN: ${EXPO_PUBLIC_SENTRY_DSN:-}
    env_file: .env
    environment:
      PORT: 8787
      DATABASE_URL: postgres://wontak:${POSTGRES_PASSWORD}@postgres:5432/wontak
    # On loopback only: a proxy that ends TLS stands in front.
    ports: ['127.0.0.1:8787:8787']
    depends_on:
      postgres: { condition: service_healthy }
    # Longer than SHUTDOWN_GRACE_MS, so that running debates can finish.
    stop_grace_period: 35s
    restart: unless-stopped

  postgres:
    image: postgres:15
    environment:
      POSTGRES_USER: wontak
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: ['CMD', 'pg_isready', '-h', '127.0.0.1', '-U', 'wontak']
      interval: 5s
    restart: unless-stopped

volumes:
  database:
