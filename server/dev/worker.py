"""`python -m dev.worker` runs the dev server's background jobs from Redis."""

import logging

from dev.app import create_fake_providers
from dev.settings import DevSettings
from roost.context import AppContext
from roost.core.settings import load_settings
from roost.worker import run_worker_process


def run_dev_worker() -> None:
    settings = load_settings(DevSettings)
    if settings.redis_url is None:
        raise SystemExit("REDIS_URL is not set; without it the dev server runs its own jobs")
    logging.basicConfig(level=logging.INFO, format="%(levelname)s %(message)s")
    run_worker_process(AppContext(settings, create_fake_providers(settings)), settings.redis_url)


if __name__ == "__main__":
    run_dev_worker()
