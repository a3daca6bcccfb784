"""Names the area around a position, which is all that a provider sees before accepting."""

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.places.geometry import KM_PER_DEGREE
from homerounds.places.models import POSITION_SQL

UNKNOWN_NEIGHBOURHOOD = "Area not listed"
MAX_ADDRESS_DISTANCE_KM = 0.5
MAX_POSTCODE_DISTANCE_KM = 80

# The indexes order by degrees, which overstate east-west distances, so the nearest few entries
# of each table are ordered again by kilometres.
SELECT_NEIGHBOURHOOD = text(f"""
    SELECT label
    FROM (
        (SELECT coalesce(
                    nullif(neighbourhood, ''), nullif(city, '') || rtrim(' ' || postcode)
                ) AS label,
                lat, lng, {MAX_ADDRESS_DISTANCE_KM} AS max_distance_km, true AS is_preferred
         FROM addresses ORDER BY {POSITION_SQL} <-> point(:lng, :lat) LIMIT 10)
        UNION ALL
        (SELECT city || ' ' || code, lat, lng, {MAX_POSTCODE_DISTANCE_KM}, has_street_delivery
         FROM postcodes ORDER BY {POSITION_SQL} <-> point(:lng, :lat) LIMIT 50)
    ) AS entries,
    LATERAL (
        SELECT {KM_PER_DEGREE} * (point((lng - :lng) * cosd(:lat), lat) <-> point(0, :lat))
    ) AS distances (distance_km)
    WHERE label IS NOT NULL AND distance_km <= max_distance_km
    ORDER BY distance_km, is_preferred DESC, label
    LIMIT 1
""")


async def find_neighbourhood(session: AsyncSession, *, lat: float, lng: float) -> str:
    """Return the neighbourhood of the nearest entry, else that entry's city and postcode."""
    label: str | None = await session.scalar(SELECT_NEIGHBOURHOOD, {"lat": lat, "lng": lng})
    return label or UNKNOWN_NEIGHBOURHOOD
