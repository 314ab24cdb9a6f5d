"""Entry point of the Prometheus exporter: `python -m shutterbeam.metrics`.

It is a process of its own, so that the public API has no metrics route.
"""

from collections.abc import Iterator
from datetime import timedelta
from typing import cast

import typer
from prometheus_client import CollectorRegistry, start_http_server
from prometheus_client.core import GaugeMetricFamily
from prometheus_client.registry import Collector
from sqlalchemy import func, select

import shutterbeam.models  # noqa: F401
from shutterbeam.core.database import create_session, get_current_time
from shutterbeam.core.logs import configure_logging
from shutterbeam.core.redis_client import get_redis
from shutterbeam.core.tasks import QUEUES
from shutterbeam.photos.models import Photo, PhotoStatus

QUANTILES = (0.5, 0.95)
QUANTILE_WINDOW = timedelta(minutes=5)


def measure_queue_depth() -> GaugeMetricFamily:
    gauge = GaugeMetricFamily("shutterbeam_queue_depth", "Tasks waiting", labels=["queue"])
    for queue in QUEUES:
        gauge.add_metric([queue], cast(int, get_redis().llen(queue)))
    return gauge


def count_processing_photos() -> GaugeMetricFamily:
    with create_session() as database:
        count = database.scalar(select(func.count()).where(Photo.status == PhotoStatus.PROCESSING))
    return GaugeMetricFamily("shutterbeam_processing_photos", "Photos not yet ready", value=count)


def measure_time_to_ready() -> GaugeMetricFamily:
    gauge = GaugeMetricFamily(
        "shutterbeam_time_to_ready_seconds",
        "From an accepted upload to ready, over the last 5 minutes",
        labels=["quantile"],
    )
    duration = Photo.ready_at - Photo.created_at
    query = select(
        *(func.percentile_disc(quantile).within_group(duration) for quantile in QUANTILES)
    ).where(Photo.ready_at > get_current_time() - QUANTILE_WINDOW)
    with create_session() as database:
        values = database.execute(query).one()
    for quantile, value in zip(QUANTILES, values, strict=True):
        if isinstance(value, timedelta):
            gauge.add_metric([str(quantile)], value.total_seconds())
    return gauge


class PipelineCollector(Collector):
    def collect(self) -> Iterator[GaugeMetricFamily]:
        yield measure_queue_depth()
        yield count_processing_photos()
        yield measure_time_to_ready()


def create_registry() -> CollectorRegistry:
    registry = CollectorRegistry()
    registry.register(PipelineCollector())
    return registry


def serve_metrics(host: str = "127.0.0.1", port: int = 9100) -> None:
    configure_logging()
    _server, thread = start_http_server(port, host, create_registry())
    thread.join()


if __name__ == "__main__":
    typer.run(serve_metrics)
