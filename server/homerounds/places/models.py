from enum import StrEnum


class GeocodePrecision(StrEnum):
    ADDRESS = "address"
    # The centre of the ZIP code, so distances to it are approximate.
    POSTCODE = "postcode"
