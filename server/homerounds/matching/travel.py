"""Straight-line distances, and the travel times estimated from them. No map service is used."""

import math

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, func

EARTH_RADIUS_KM = 6371.0
# Road distance over straight-line distance. About 1.3 to 1.4 is typical of the United States.
ROAD_FACTOR = 1.35
# An average over city and suburban driving.
AVERAGE_SPEED_KMH = 40
TRAVEL_RESOLUTION_MIN = 5
# The precision of any distance to a patient that a provider learns before accepting.
DISTANCE_RESOLUTION_KM = 0.5

# Latitude and longitude, in degrees.
Coordinates = tuple[float, float]
CoordinateColumns = tuple[SQLColumnExpression[float], SQLColumnExpression[float]]


def calculate_distance_km(origin: Coordinates, destination: Coordinates) -> float:
    """Return the haversine distance between two (lat, lng) pairs."""
    origin_lat, origin_lng, destination_lat, destination_lng = map(
        math.radians, (*origin, *destination)
    )
    haversine = (
        math.sin((destination_lat - origin_lat) / 2) ** 2
        + math.cos(origin_lat)
        * math.cos(destination_lat)
        * math.sin((destination_lng - origin_lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(min(haversine, 1)))


def build_distance_km(
    origin: CoordinateColumns, destination: CoordinateColumns
) -> ColumnElement[float]:
    """Return `calculate_distance_km` as an SQL expression."""
    (origin_lat, origin_lng), (destination_lat, destination_lng) = origin, destination
    # hav(x) = (1 - cos x) / 2 turns the haversine formula into this sum of cosines.
    cosine = func.cos(func.radians(destination_lat - origin_lat)) - (
        func.cos(func.radians(origin_lat))
        * func.cos(func.radians(destination_lat))
        * (1 - func.cos(func.radians(destination_lng - origin_lng)))
    )
    return EARTH_RADIUS_KM * func.acos(func.greatest(cosine, -1), type_=Double)


def build_rounded_distance_km(distance_km: ColumnElement[float]) -> ColumnElement[float]:
    step_count = func.round(distance_km * (1 / DISTANCE_RESOLUTION_KM), type_=Double)
    return step_count * DISTANCE_RESOLUTION_KM


def estimate_travel_minutes(distance_km: float) -> int:
    """Return the driving time for a straight-line `distance_km`, to the nearest 5 minutes."""
    minutes = distance_km * ROAD_FACTOR / AVERAGE_SPEED_KMH * 60
    return round(minutes / TRAVEL_RESOLUTION_MIN) * TRAVEL_RESOLUTION_MIN
