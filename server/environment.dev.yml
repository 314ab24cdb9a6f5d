# Packages for development and tests, installed on top of environment.yml.
channels:
  - conda-forge
dependencies:
  - aiosmtpd
  - hypothesis
  - jsonschema
  - minio-server
  - mypy
  - mypy-boto3-s3
  - psutil
  - pytest
  - pytest-xdist
  - pyyaml
  - redis-server
  - ruff
  - time-machine
