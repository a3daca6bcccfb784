import asyncio
from collections.abc import Callable

WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1


class CheckFailedError(Exception):
    pass


def check_equal(description: str, actual: object, expected: object) -> None:
    if actual != expected:
        raise CheckFailedError(f"{description}: expected {expected}, got {actual}")
    print(f"  ok  {description}: {actual}", flush=True)


async def wait_until(description: str, condition: Callable[[], object]) -> None:
    for _ in range(int(WAIT_TIMEOUT_SECONDS / POLL_INTERVAL_SECONDS)):
        if condition():
            print(f"  ok  {description}", flush=True)
            return
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
    raise CheckFailedError(f"{description}: still false after {WAIT_TIMEOUT_SECONDS} s")
