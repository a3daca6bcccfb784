"""Password hashing. One hash takes a few hundred milliseconds, so hold no connection during it."""

from asyncio import wrap_future
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

HASHING_THREAD_COUNT = 2

# Plain bcrypt ignores everything after 72 bytes.
password_context = CryptContext(schemes=["bcrypt_sha256"])
# A burst of sign-ins queues here, not in the default executor that DNS look-ups and photos use.
hashing_executor = ThreadPoolExecutor(HASHING_THREAD_COUNT, thread_name_prefix="password_hashing")


async def hash_password(password: str) -> str:
    return str(await wrap_future(hashing_executor.submit(password_context.hash, password)))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With no `password_hash`, take as long as a real check and return False."""
    future = hashing_executor.submit(password_context.verify, password, password_hash)
    return bool(await wrap_future(future))
