# One image for every server process; compose.yaml has their commands.

FROM node:22-slim AS assets
WORKDIR /build
COPY package.json package-lock.json .npmrc ./
RUN npm ci --ignore-scripts
COPY . .
RUN npm run install:assets

FROM mambaorg/micromamba:2
COPY server/environment.yml server/environment.lock.yml /tmp/
# The lock file pins the versions, and environment.yml leaves out the development packages.
RUN sed -n 's/^  - \(.*=.*\)/\1/p' /tmp/environment.lock.yml > /opt/conda/conda-meta/pinned \
    && micromamba install -y -n base -f /tmp/environment.yml \
    && micromamba clean -y --all

USER root
RUN install -d -o "$MAMBA_USER" /var/lib/shutterbeam
USER $MAMBA_USER

WORKDIR /app
COPY server/pyproject.toml ./
COPY server/migrations migrations
COPY server/shutterbeam shutterbeam
COPY --from=assets /build/server/assets assets
ENV OPENBLAS_NUM_THREADS=1 PYTHONUNBUFFERED=1
