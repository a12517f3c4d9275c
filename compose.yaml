# Lectern on PostgreSQL, behind Caddy for TLS. See docs/operating.md.
name: lectern

services:
  lectern:
    build: .
    init: true
    restart: unless-stopped
    # Requests under way get ten seconds.
    stop_grace_period: 30s
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in .env, such as courses.example.com}
      DATABASE_URL: postgres://lectern@postgres/lectern
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      TRUST_PROXY: '1'
      # Repeated from the image, so that .env cannot move them away from the proxy and the volume.
      HOST: 0.0.0.0
      PORT: '3000'
      DATA_DIR: /data
    volumes: [files:/data]
    networks: [front, back]
    depends_on:
      postgres: { condition: service_healthy }

  postgres:
    image: postgres:17
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: lectern
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    healthcheck:
      # Over TCP, because the server that sets up a new database listens only on a socket.
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, lectern]
      interval: 5s
      retries: 20
    volumes: [database:/var/lib/postgresql/data]
    networks: [back]

  caddy:
    image: caddy:2
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN}
    ports: ['80:80', '443:443', '443:443/udp']
    volumes: ['./Caddyfile:/etc/caddy/Caddyfile:ro', certificates:/data]
    networks: [front]

networks:
  front:
  back: { internal: true }

volumes:
  files:
  database:
  certificates:
