"""Prometheus metrics. No label holds a URL, an address or an account id."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from tempfile import TemporaryDirectory

from prometheus_client import CollectorRegistry, Counter, Gauge, Histogram, start_http_server
from prometheus_client.multiprocess import MultiProcessCollector

REQUEST_DURATION = Histogram(
    "roost_http_request_duration_seconds",
    "The duration of HTTP requests",
    ["method", "route", "status"],
    buckets=(0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10, 30, 90),
)
SOCKET_EVENTS = Counter("roost_socket_events", "Socket handshakes and events", ["event", "result"])
JOB_ATTEMPTS = Counter("roost_job_attempts", "Attempts of background jobs", ["name", "result"])
THROTTLED_REQUESTS = Counter("roost_throttled_requests", "Requests delayed as part of a flood")
DEPENDENCY_UP = Gauge(
    "roost_dependency_up",
    "1 if the dependency passed its latest check",
    ["dependency"],
    multiprocess_mode="mostrecent",
)


@contextmanager
def serve_metrics(host: str, port: int | None, *, process_count: int = 1) -> Iterator[None]:
    """Serve this process's metrics on `port`, or the sum of the processes started in the block."""
    if port is None:
        yield
    elif process_count == 1:
        start_http_server(port, host)
        yield
    else:
        with TemporaryDirectory(prefix="roost-metrics-") as directory:
            # prometheus_client reads this variable when a child process imports it.
            os.environ["PROMETHEUS_MULTIPROC_DIR"] = directory
            registry = CollectorRegistry()
            MultiProcessCollector(registry)  # type: ignore[no-untyped-call]
            start_http_server(port, host, registry)
            yield
