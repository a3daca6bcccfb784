"""Password hashing, in a thread because one hash takes a few hundred milliseconds."""

from asyncio import to_thread

from passlib.context import CryptContext

# Plain bcrypt ignores everything after 72 bytes.
password_context = CryptContext(schemes=["bcrypt_sha256"])


async def hash_password(password: str) -> str:
    return str(await to_thread(password_context.hash, password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With no `password_hash`, take as long as a real check and return False."""
    return bool(await to_thread(password_context.verify, password, password_hash))
