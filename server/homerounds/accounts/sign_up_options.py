"""The timezones and countries that sign-up offers. Hermes can list and name neither."""

from functools import cache
from importlib.resources import files

import phonenumbers

from homerounds.schemas import ApiModel

# iso3166.tab lists this country as "Britain (UK)", which a search for its usual name misses.
COUNTRY_NAME_OVERRIDES = {"GB": "United Kingdom"}


class TimezoneOption(ApiModel):
    name: str
    country_name: str


class CountryOption(ApiModel):
    code: str
    name: str


class SignUpOptions(ApiModel):
    timezones: list[TimezoneOption]
    countries: list[CountryOption]


def read_tzdata_table(file_name: str) -> list[list[str]]:
    text = files("tzdata.zoneinfo").joinpath(file_name).read_text(encoding="utf-8")
    return [line.split("\t") for line in text.splitlines() if not line.startswith("#")]


@cache
def load_sign_up_options() -> SignUpOptions:
    country_names = {row[0]: row[1] for row in read_tzdata_table("iso3166.tab")}
    country_names.update(COUNTRY_NAME_OVERRIDES)
    return SignUpOptions(
        timezones=[
            TimezoneOption(name=name, country_name=country_names[code])
            for code, _coordinates, name, *_comment in read_tzdata_table("zone.tab")
        ],
        countries=[
            CountryOption(code=code, name=name)
            for code, name in country_names.items()
            if code in phonenumbers.SUPPORTED_REGIONS
        ],
    )
