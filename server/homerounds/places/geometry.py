import math
from typing import NamedTuple

KM_PER_DEGREE = 111.195


class Position(NamedTuple):
    lat: float
    lng: float


class ZipArea(NamedTuple):
    city: str
    region: str
    centre: Position


def estimate_distance_km(first: Position, second: Position) -> float:
    """Return the distance on a flat projection, which is accurate within a region."""
    east_degrees = (second.lng - first.lng) * math.cos(math.radians(first.lat))
    return KM_PER_DEGREE * math.hypot(second.lat - first.lat, east_degrees)
