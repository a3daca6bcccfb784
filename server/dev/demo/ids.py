from uuid import NAMESPACE_DNS, UUID, uuid5

DEMO_NAMESPACE = uuid5(NAMESPACE_DNS, "lakeside.example")


def build_demo_id(key: str) -> UUID:
    """Return the same id for `key` on every start, so that seeding finds its earlier rows."""
    return uuid5(DEMO_NAMESPACE, key)
