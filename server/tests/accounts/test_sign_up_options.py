from homerounds.accounts.schemas import TIMEZONE_NAMES


async def get_options(client):
    return (await client.get("/auth/sign-up-options")).json()


async def test_options_name_the_country_of_a_timezone(client):
    options = await get_options(client)

    assert {"name": "Europe/London", "countryName": "United Kingdom"} in options["timezones"]


async def test_options_list_only_timezones_that_sign_up_accepts(client):
    options = await get_options(client)

    assert {timezone["name"] for timezone in options["timezones"]} <= TIMEZONE_NAMES


async def test_options_omit_countries_without_a_numbering_plan(client):
    options = await get_options(client)

    assert {country["code"] for country in options["countries"]} & {"US", "AQ"} == {"US"}
