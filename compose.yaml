# The server's processes. PostgreSQL, Redis and S3 are external; .env holds their addresses.
x-process: &process
  build: .
  image: shutterbeam
  env_file: .env
  init: true
  restart: unless-stopped
  stop_grace_period: 60s
  depends_on:
    migrate:
      condition: service_completed_successfully

services:
  migrate:
    <<: *process
    command: alembic upgrade head
    restart: 'no'
    depends_on: {}

  api:
    <<: *process
    # Only the TLS proxy on this host reaches the port, so its X-Forwarded-For is trusted.
    command: >
      uvicorn --factory shutterbeam.main:create_app --host 0.0.0.0 --port 8000 --workers 2
      --forwarded-allow-ips '*' --ws-per-message-deflate false --ws-max-size 4096
      --timeout-keep-alive 130 --timeout-graceful-shutdown 50
    # Each guest holds a socket.
    ulimits:
      nofile: 65536
    healthcheck:
      test:
        - CMD
        - /opt/conda/bin/python
        - -c
        - from urllib.request import urlopen; urlopen('http://127.0.0.1:8000/health/live')
    ports:
      - 127.0.0.1:8000:8000

  # Without --without-mingle, a worker can exit when Redis restarts.
  live-worker:
    <<: *process
    command: >
      celery --app shutterbeam.worker worker --queues live
      --without-gossip --without-heartbeat --without-mingle

  faces-worker:
    <<: *process
    command: >
      celery --app shutterbeam.worker worker --queues faces --concurrency 2
      --without-gossip --without-heartbeat --without-mingle
    cpu_shares: 512

  bulk-worker:
    <<: *process
    command: >
      celery --app shutterbeam.worker worker --queues bulk --concurrency 2
      --without-gossip --without-heartbeat --without-mingle
    cpu_shares: 64

  delivery-worker:
    <<: *process
    # Celery's thread pool idles for seconds whenever its prefetched tasks run out.
    command: >
      celery --app shutterbeam.worker worker --queues delivery --pool threads --concurrency 8
      --prefetch-multiplier 50 --without-gossip --without-heartbeat --without-mingle

  beat:
    <<: *process
    command: celery --app shutterbeam.worker beat --schedule /var/lib/shutterbeam/beat-schedule
    volumes:
      - state:/var/lib/shutterbeam

  ftp:
    <<: *process
    command: python -m shutterbeam.ftp
    environment:
      FTP_CERTIFICATE_FILE: /run/secrets/ftp-certificate
      FTP_PRIVATE_KEY_FILE: /run/secrets/ftp-private-key
      FTP_SPOOL_DIRECTORY: /var/lib/shutterbeam/ftp-spool
    secrets: [ftp-certificate, ftp-private-key]
    volumes:
      - state:/var/lib/shutterbeam
    # IPv4 only: Docker's IPv6 proxy would hide the cameras' addresses.
    ports:
      - 0.0.0.0:21:21
      - 0.0.0.0:30000-30199:30000-30199

  metrics:
    <<: *process
    command: python -m shutterbeam.metrics --host 0.0.0.0
    ports:
      - 127.0.0.1:9100:9100

secrets:
  ftp-certificate:
    file: ${FTP_CERTIFICATE_FILE:?the path of the FTPS certificate chain}
  ftp-private-key:
    file: ${FTP_PRIVATE_KEY_FILE:?the path of the FTPS private key}

volumes:
  state:
