import pytest

CLARY = "18 Clary St, Cambridge, MA 02139"
ADDRESSES = """LON,LAT,NUMBER,STREET,CITY,REGION,POSTCODE
-71.098,42.374,18,Clary St,Cambridge,MA,02139
-71.097,42.374,180,Clary St,Cambridge,MA,02139
-71.096,42.374,18-A,Clary St,Cambridge,MA,02139
-71.095,42.374,18,Clary Street Pl,Cambridge,MA,02139
-80.190,25.770,18,Clary St,Miami,FL,33101
-71.100,42.370,107-1/2,Inman St,Cambridge,MA,02139
-71.093,42.359,77,Massachusetts Ave,Cambridge,MA,02139
-71.082,42.368,157,Fifth St,Cambridge,MA,02139
-71.083,42.368,9,Monsignor O'Brien Hwy,Cambridge,MA,02139
-71.084,42.368,4,Peña Blvd NW,Cambridge,MA,02139
-71.085,42.368,6,Westland Ave,Cambridge,MA,02139
-71.086,42.368,6,W Kendall St,Cambridge,MA,02139
-71.087,42.368,30,N Park Ave,Cambridge,MA,02139
-80.191,25.771,12345,Coral Way,Miami,FL,33101
-104.771,39.825,7080,N Tower Rd,Denver,CO,
-71.101,42.371,10,Broadway,Somerville,MA,
-71.102,42.372,5,County Rd,Cambridge,MA,02139
-71.103,42.373,5,County Rd 12,Cambridge,MA,02139
"""


@pytest.fixture
def search(import_file, manager):
    import_file(ADDRESSES)

    async def search_places(query):
        return (await manager.client.get("/places", params={"q": query})).raise_for_status().json()

    return search_places


def list_labels(places):
    return [place["label"] for place in places]


async def test_listed_address_has_its_own_position(search):
    assert await search("77 Massachusetts Ave") == [
        {
            "label": "77 Massachusetts Ave, Cambridge, MA 02139",
            "lat": 42.359,
            "lng": -71.093,
            "geocodePrecision": "address",
            "addressUnit": "",
        }
    ]


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("18 clary street", CLARY),
        ("18 CLARY ST.", CLARY),
        ("clary st 18", CLARY),
        ("  18   clary,st ", CLARY),
        ("#18 Clary St", CLARY),
        ("18 Clary St Apt 2, Cambridge MA 02139", CLARY),
        ("18 Clary St, Cambridgeport, Massachusetts 02139-1234, USA", CLARY),
        ("18 Clary St, Cambridge, MA 021", CLARY),
        ("18 clary st mia", "18 Clary St, Miami, FL 33101"),
        ("18 clary st 33101", "18 Clary St, Miami, FL 33101"),
        ("18 Clary St, Miami FL 33101", "18 Clary St, Miami, FL 33101"),
        ("18 clary street place", "18 Clary Street Pl, Cambridge, MA 02139"),
        ("18a clary st", "18-A Clary St, Cambridge, MA 02139"),
        ("clary st 18-A", "18-A Clary St, Cambridge, MA 02139"),
        ("107½ inman st", "107-1/2 Inman St, Cambridge, MA 02139"),
        ("77 mass ave", "77 Massachusetts Ave, Cambridge, MA 02139"),
        ("massachusetts avenue", "77 Massachusetts Ave, Cambridge, MA 02139"),
        ("30 park avenue cambridge", "30 N Park Ave, Cambridge, MA 02139"),
        ("park ave", "30 N Park Ave, Cambridge, MA 02139"),
        ("157 5th street", "157 Fifth St, Cambridge, MA 02139"),
        ("157 fif", "157 Fifth St, Cambridge, MA 02139"),
        ("9 monsignor o’brien highway", "9 Monsignor O'Brien Hwy, Cambridge, MA 02139"),
        ("4 pena boulevard n.w.", "4 Peña Blvd NW, Cambridge, MA 02139"),
        ("12345 coral way", "12345 Coral Way, Miami, FL 33101"),
        ("coral way 12345", "12345 Coral Way, Miami, FL 33101"),
        ("7080 tower rd", "7080 N Tower Rd, Denver, CO"),
        ("7080 North Tower Road 80249", "7080 N Tower Rd, Denver, CO"),
    ],
)
async def test_typed_address_comes_first(search, query, expected_label):
    assert list_labels(await search(query))[0] == expected_label


@pytest.mark.parametrize("query", ["18", "18 cla", "18 clary stre", "clary"])
async def test_unfinished_query_lists_the_address(search, query):
    assert CLARY in list_labels(await search(query))


async def test_last_word_may_be_a_direction_or_the_start_of_a_name(search):
    assert list_labels(await search("6 west")) == [
        "6 W Kendall St, Cambridge, MA 02139",
        "6 Westland Ave, Cambridge, MA 02139",
    ]


@pytest.mark.parametrize(
    ("query", "expected_unit"),
    [
        ("18 Clary St Apt. 2B, 02139", "Apt. 2B"),
        ("18 Clary St apt2 02139", "apt2"),
        ("18 Clary St #4 02139", "#4"),
        ("Unit C, 18 Clary St 02139", "Unit C"),
        ("#4, 18 Clary St 02139", "#4"),
        ("18 Clary St, 2nd floor, 02139", "2nd floor"),
        ("18 Clary St Bldg 3 Suite #210 02139", "Bldg 3, Suite #210"),
        ("18 Clary St, second floor 02139", "second floor"),
        ("18 Clary St Fl 3, 02139", "Fl 3"),
        ("18 Clary St basement apt 02139", "basement apt"),
        ("18 Clary St rear unit 02139, USA", "rear unit"),
        ("18 Clary St Unit 2 Rear", "Unit 2 Rear"),
        ("18 Clary St 2B", "2B"),
        ("18 Clary St - 2B", "2B"),
        ("18 Clary Street, 204, Cambridge MA 02139", "204"),
        ("18 Clary St. B-2 02139", "B-2"),
    ],
)
async def test_unit_is_returned_apart_from_the_label(search, query, expected_unit):
    place = (await search(query))[0]

    assert (place["label"], place["addressUnit"]) == (CLARY, expected_unit)


@pytest.mark.parametrize(
    "query",
    [
        "5 Lots Rd 02139",
        "5 Unity Ave 02139",
        "5 Stem St 02139",
        "5 Lott St 02139",
        "5 Rooms Way 02139",
        "5 Open Space 02139",
        "5 Open Space 02139, USA",
        "7 State Route 9 02139",
    ],
)
async def test_street_name_is_not_taken_for_a_unit(search, query):
    place = (await search(query))[0]

    assert (place["label"], place["addressUnit"]) == (query, "")


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("5 County Rd 12", "5 County Rd 12, Cambridge, MA 02139"),
        ("5 County Rd 1", "5 County Rd 12, Cambridge, MA 02139"),
        ("18 Clary St, Miami FL 33", "18 Clary St, Miami, FL 33101"),
        ("18 Clary St 021", CLARY),
    ],
)
async def test_road_number_or_unfinished_postcode_is_not_a_unit(search, query, expected_label):
    place = (await search(query))[0]

    assert (place["label"], place["addressUnit"]) == (expected_label, "")


async def test_unlisted_address_is_kept_as_typed_at_its_postcode_centre(search):
    assert await search("9 Orchard lane Apt 3, Cambridge 02140") == [
        {
            "label": "9 Orchard lane, Cambridge 02140",
            "lat": 42.3932,
            "lng": -71.1338,
            "geocodePrecision": "postcode",
            "addressUnit": "Apt 3",
        }
    ]


@pytest.mark.parametrize(
    "query",
    [
        "9 Orchard Ln 02140-1234",
        "9 Orchard Ln 021401234",
        "9 Orchard Ln, 02140 Cambridge",
        "12345 Orchard Ln 02140",
        "Maple House, Orchard Ln, 02140",
        "18 Clary St 02140",
    ],
)
async def test_fallback_uses_the_typed_postcode(search, query):
    place = (await search(query))[0]

    assert (place["label"], place["lat"]) == (query, 42.3932)


@pytest.mark.parametrize(
    "query", ["18 Clary Ave 02139", "18 Clary St NE 02139", "18B Clary St 02139"]
)
async def test_fallback_precedes_a_similar_address(search, query):
    place = (await search(query))[0]

    assert (place["label"], place["geocodePrecision"]) == (query, "postcode")


async def test_fallback_follows_an_address_that_the_query_shortens(search):
    assert list_labels(await search("107 Inman St 02139")) == [
        "107-1/2 Inman St, Cambridge, MA 02139",
        "107 Inman St 02139",
    ]


async def test_listed_address_has_no_fallback(search):
    assert "postcode" not in [place["geocodePrecision"] for place in await search(CLARY)]


@pytest.mark.parametrize("query", ["10 Broadway, Cambridge MA 02139", "10 Broadway 02139"])
async def test_fallback_precedes_the_next_towns_address_with_no_postcode(search, query):
    assert list_labels(await search(query)) == [query, "10 Broadway, Somerville, MA"]


async def test_typed_town_confirms_an_address_with_no_postcode(search):
    places = await search("10 Broadway, Somerville, Massachusetts 02139")

    assert list_labels(places) == ["10 Broadway, Somerville, MA"]


async def test_same_street_far_from_the_typed_postcode_is_not_offered(search):
    assert list_labels(await search("18 Clary St 80249")) == ["18 Clary St 80249"]


@pytest.mark.parametrize(
    "query",
    [
        "9 Orchard Ln",
        "9 Orchard Ln 99999",
        "12345 Orchard Ln",
        "Maple House 12345 Orchard Ln",
        "02139",
    ],
)
async def test_no_fallback_without_a_street_and_a_known_postcode(search, query):
    assert await search(query) == []


@pytest.mark.parametrize("query", ["", " ", "%", "_8", "orchard ' & ! :* \\", "Apt 2"])
async def test_punctuation_is_not_query_syntax(search, query):
    assert await search(query) == []


async def test_direction_narrows_a_common_street_name(import_file, search):
    rows = "".join(f"-71,42,{number} Tower Rd,Boston\n" for number in range(1, 100))
    import_file("LON,LAT,STREET,CITY\n" + rows)

    assert list_labels(await search("north tower rd")) == ["7080 N Tower Rd, Denver, CO"]


async def test_common_street_is_found_in_the_typed_town(import_file, search):
    towns = [f"{first}{second}ville" for first in "bcdfghjklm" for second in "aeiouyrl"]
    import_file("LON,LAT,STREET,CITY\n" + "".join(f"-71,42,1 Main St,{town}\n" for town in towns))

    assert list_labels(await search("1 main st, myville"))[0] == "1 Main St, Myville"


@pytest.mark.parametrize("query", ["a" * 201, "18\x00"])
async def test_overlong_or_unstorable_query_is_refused(manager, query):
    assert (await manager.client.get("/places", params={"q": query})).status_code == 422


async def test_search_requires_a_session(client):
    assert (await client.get("/places", params={"q": "18 cla"})).status_code == 401
