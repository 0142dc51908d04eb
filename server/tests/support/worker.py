import asyncio
from contextlib import asynccontextmanager

from roost.worker import run_worker


@asynccontextmanager
async def start_worker(context, redis_url):
    """Run the worker as a task of this process until the block exits."""
    task = asyncio.create_task(run_worker(context, redis_url))
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])
