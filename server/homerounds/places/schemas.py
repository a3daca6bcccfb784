from pydantic import Field

from homerounds.places.models import GeocodePrecision
from homerounds.schemas import ApiModel


class Place(ApiModel):
    label: str
    lat: float
    lng: float
    geocode_precision: GeocodePrecision
    address_unit: str = Field(
        description='The unit typed in the query ("Apt 2"), or empty. `label` never includes it.'
    )
