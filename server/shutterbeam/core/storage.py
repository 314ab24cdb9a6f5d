"""Object storage through the S3 API."""

from collections.abc import Iterable, Iterator
from datetime import datetime
from functools import cache
from itertools import batched
from typing import TYPE_CHECKING, BinaryIO

import boto3
from botocore.config import Config
from botocore.response import StreamingBody

from shutterbeam.core.errors import NotFoundError
from shutterbeam.core.settings import get_settings

if TYPE_CHECKING:
    from mypy_boto3_s3 import S3Client

STREAM_CHUNK_BYTES = 512 * 1024
MAX_KEYS_PER_DELETE = 1000


class ObjectNotFoundError(NotFoundError):
    pass


@cache
def get_s3_client() -> "S3Client":
    settings = get_settings()
    client: S3Client = boto3.Session().client(
        "s3",
        endpoint_url=settings.s3_endpoint_url,
        region_name=settings.s3_region,
        aws_access_key_id=settings.s3_access_key_id,
        aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
        config=Config(
            connect_timeout=3,
            read_timeout=30,
            retries={"mode": "standard", "total_max_attempts": 2},
            max_pool_connections=50,
        ),
    )
    return client


def write_object(key: str, body: bytes | BinaryIO, media_type: str) -> None:
    get_s3_client().put_object(
        Bucket=get_settings().s3_bucket, Key=key, Body=body, ContentType=media_type
    )


def open_object(key: str) -> StreamingBody:
    client = get_s3_client()
    try:
        return client.get_object(Bucket=get_settings().s3_bucket, Key=key)["Body"]
    except client.exceptions.NoSuchKey as error:
        raise ObjectNotFoundError("The stored file does not exist") from error


def has_object(key: str) -> bool:
    return any(listed_key == key for listed_key, _modified_at in list_objects(key))


def read_object(key: str) -> bytes:
    data: bytes = open_object(key).read()
    return data


def stream_object(key: str) -> Iterator[bytes]:
    """Return the object's chunks. A missing object raises here, before the first chunk."""
    chunks: Iterator[bytes] = open_object(key).iter_chunks(STREAM_CHUNK_BYTES)
    return chunks


def list_objects(prefix: str) -> Iterator[tuple[str, datetime]]:
    """Yield the key and modification time of each object under `prefix`, in key order."""
    paginator = get_s3_client().get_paginator("list_objects_v2")
    for page in paginator.paginate(Bucket=get_settings().s3_bucket, Prefix=prefix):
        for item in page.get("Contents", []):
            yield item["Key"], item["LastModified"]


def delete_objects(keys: Iterable[str]) -> None:
    for batch in batched(keys, MAX_KEYS_PER_DELETE, strict=False):
        get_s3_client().delete_objects(
            Bucket=get_settings().s3_bucket,
            Delete={"Objects": [{"Key": key} for key in batch], "Quiet": True},
        )


def delete_prefix(prefix: str) -> None:
    delete_objects(key for key, _modified_at in list_objects(prefix))
