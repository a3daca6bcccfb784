import gzip
import io
import json
import zipfile

import pytest

HEADER = "LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH\n"
ROW = "-71.098,42.374,18,Clary St,,Cambridge,,MA,02139,,a1\n"
CSV = HEADER + ROW
FEATURE = {
    "type": "Feature",
    "properties": {"number": 18, "street": "Clary St", "city": None, "postcode": "02139"},
    "geometry": {"type": "Point", "coordinates": [-71.098, 42.374]},
}
GEOJSON = json.dumps(FEATURE) + "\n"
CLARY = ("18 Clary St", "Cambridge", "MA", "02139", "", 42.374, -71.098)


def build_archive(content_by_name):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w") as archive:
        for name, content in content_by_name.items():
            archive.writestr(name, content)
    return buffer.getvalue()


@pytest.mark.parametrize(
    ("name", "content"),
    [
        ("a.csv", CSV),
        ("A.CSV.GZ", gzip.compress(CSV.encode(), mtime=0)),
        ("a.geojson", GEOJSON),
        ("a.geojson.gz", gzip.compress(GEOJSON.encode(), mtime=0)),
        ("a.zip", build_archive({"README.txt": "", "summary/a.csv": "x", "us/ma/a.csv": CSV})),
        ("b.zip", build_archive({"a.geojson": GEOJSON})),
    ],
    ids=lambda value: value if len(value) < 20 else "content",
)
def test_each_format_loads(import_file, select_addresses, name, content):
    import_file(content, name=name)

    assert select_addresses() == [CLARY]


SPREADSHEET_VARIANTS = {
    "byte order mark": "\ufeff" + CSV,
    "CRLF": CSV.replace("\n", "\r\n"),
    "CR": CSV.replace("\n", "\r"),
    "semicolons and decimal commas": CSV.replace(",", ";").replace(".", ","),
    "tabs": CSV.replace(",", "\t"),
    "spaces": CSV.replace(",", " , "),
    "lower case": CSV.lower(),
    "upper case": CSV.upper(),
    "title and empty rows": f"Addresses, 2027\n\n{HEADER},,,,\n\n{ROW}\n",
    "no leading zero": CSV.replace("02139", "2139"),
    "integers as decimals": CSV.replace("02139", "2139.0").replace(",18,", ",18.0,"),
    "ZIP+4": CSV.replace("02139", "02139-1234"),
    "ZIP+4 as a number": CSV.replace("02139", "21391234"),
    "city and region missing": CSV.replace("Cambridge", "N/A").replace(",MA,", ",,"),
    "no trailing values": CSV.replace(",,a1", ""),
}


@pytest.mark.parametrize("variant", SPREADSHEET_VARIANTS)
def test_spreadsheet_variant_loads_the_same(import_file, select_addresses, variant):
    import_file(SPREADSHEET_VARIANTS[variant])

    assert select_addresses() == [CLARY]


@pytest.mark.parametrize("number", ["1,000", "1.000", "1 000", "1,000.00"])
def test_house_number_loses_its_thousands_separator(import_file, select_addresses, number):
    import_file(CSV.replace(",18,", f',"{number}",'))

    assert select_addresses()[0][0] == "1000 Clary St"


def test_column_options_and_defaults_read_a_city_file(import_file, select_addresses):
    content = "StNm,StName,X,Y,Area\n18,Clary St,-71.098,42.374,The Port\n"
    columns = "--number-column stnm --street-column StName --lng-column X --lat-column Y"
    defaults = "--neighbourhood-column Area --city Cambridge --region ma"

    import_file(content, *columns.split(), *defaults.split())

    assert select_addresses() == [
        ("18 Clary St", "Cambridge", "MA", "", "The Port", 42.374, -71.098)
    ]


def test_city_in_the_file_outranks_the_default(import_file, select_addresses):
    import_file(CSV, "--city", "Boston")

    assert select_addresses() == [CLARY]


def test_encoding_option_reads_a_windows_file(import_file, select_addresses):
    import_file(CSV.replace("Clary", "Peña").encode("cp1252"), "--encoding", "cp1252")

    assert select_addresses()[0][0] == "18 Peña St"


def test_postcode_of_another_country_gains_no_zero(import_file, select_addresses):
    import_file(HEADER + "151.1,-33.83,5,Hospital Rd,,Concord,,NSW,2139,,\n")

    assert select_addresses() == [("5 Hospital Rd", "Concord", "NSW", "2139", "", -33.83, 151.1)]


def test_report_counts_loaded_duplicate_and_skipped_rows(import_file):
    other_unit = ROW.replace("Clary St,", "CLARY STREET,2")
    no_position = ROW.replace("-71.098,42.374", ",")

    result = import_file(CSV + other_unit + no_position * 2)

    assert result.stdout.splitlines() == [
        "Loaded: 1",
        "Duplicates: 1",
        "Skipped: 2",
        "  2 with no coordinates, first at line 4",
    ]


@pytest.mark.parametrize(
    ("old_text", "new_text", "expected_reason"),
    [
        ("-71.098,42.374", "0,0", "no coordinates"),
        ("-71.098,42.374", "764000,2961000", "coordinates that are not in degrees"),
        ("-71.098,42.374", "nan,inf", "coordinates that are not in degrees"),
        ("-71.098,42.374", "71°W,42°N", "coordinates that are not decimal"),
        ("-71.098,42.374", "42.374,-71.098", "coordinates that are swapped"),
        ("-71.098", "71.098", "coordinates that are swapped or lack their minus sign"),
        (",18,", ",,", "no house number"),
        (",18,", ",2-Jan,", "a date in place of the house number"),
        ("Clary St", "", "no street"),
        ("Clary St", "Clary, St", "more values than columns"),
        ("Clary St", "a" * 101, "a value longer than 100"),
        ("Clary St", "Clary\x00", "a control character"),
        ("Cambridge,,MA,02139", ",,MA,", "no city or postcode (supply one with --city)"),
    ],
)
def test_unusable_row_is_skipped_with_its_reason(import_file, old_text, new_text, expected_reason):
    result = import_file(CSV + ROW.replace(old_text, new_text))

    assert f"Skipped: 1\n  1 with {expected_reason}" in result.stdout


def test_feature_without_geometry_is_skipped(import_file):
    result = import_file(GEOJSON + json.dumps(FEATURE | {"geometry": None}), name="a.geojson")

    assert "1 with no coordinates, first at line 2" in result.stdout


def test_second_import_writes_no_row(import_file, connection):
    content = CSV + ROW.replace("42.374", "42.375")
    import_file(content)
    row_versions = connection.execute("SELECT xmin, lat FROM addresses").fetchall()

    import_file(content)

    assert connection.execute("SELECT xmin, lat FROM addresses").fetchall() == row_versions


def test_newer_file_moves_an_address_and_keeps_its_neighbourhood(import_file, select_addresses):
    import_file(CSV.replace("HASH", "Neighborhood").replace("a1", "The Port"))

    import_file(CSV.replace("42.374", "42.375"))

    assert [row[4:6] for row in select_addresses()] == [("The Port", 42.375)]


def test_failed_import_leaves_the_earlier_data(import_file, select_addresses):
    import_file(CSV)
    rows = "".join(f"-71.1,42.3,{number},Clary St,,,,,02139,,\n" for number in range(1, 5000))

    result = import_file(gzip.compress((HEADER + rows).encode())[:-20], name="a.csv.gz")

    assert (result.exit_code, select_addresses()) == (1, [CLARY])


@pytest.mark.parametrize(
    ("name", "content", "options", "expected_cause"),
    [
        ("a.csv", "", [], "it is empty"),
        ("a.csv", HEADER, [], "no usable address"),
        ("a.csv", "lon,lat,Road\n", [], "--street-column; the header has 'lon, lat, Road'"),
        ("a.csv", CSV, ["--city-column", "Town"], "no column found for --city-column"),
        ("a.csv", CSV + '-71,42,1,"Elm\n' + ROW, [], "line 3 is not valid CSV"),
        ("a.csv", CSV.encode("utf-16"), [], "give --encoding"),
        ("a.csv", CSV, ["--encoding", "ansi-1"], "not a known encoding"),
        ("a.csv", "a" * 100_000, [], "100,000 characters or more"),
        ("a.xlsx", CSV, [], "must end in .csv or .geojson"),
        ("a.zip", CSV, [], "damaged or incomplete"),
        ("a.zip", build_archive({"a.shp": ""}), [], "no .csv or .geojson file"),
        ("a.geojson", GEOJSON + "{", [], "line 2 is not valid JSON"),
        ("a.geojson", json.dumps({"features": [FEATURE]}), [], "one Feature a line"),
    ],
    ids=lambda value: str(value)[:30] if isinstance(value, str) else "",
)
def test_bad_file_is_refused_in_one_line(import_file, name, content, options, expected_cause):
    result = import_file(content, *options, name=name)

    [message] = result.stderr.splitlines()
    assert result.exit_code == 1
    assert expected_cause in message


def test_possessive_in_a_capitalised_name_stays_in_lower_case(import_file, select_addresses):
    import_file("LON,LAT,STREET,CITY\n-71,42,9 O'SHEA'S LN,BOSTON\n")

    assert select_addresses()[0][0] == "9 O'Shea's Ln"
