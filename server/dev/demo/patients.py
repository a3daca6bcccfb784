from dataclasses import dataclass


@dataclass(frozen=True)
class Location:
    address: str
    neighbourhood: str
    lat: float
    lng: float


@dataclass(frozen=True)
class Patient:
    name: str
    phone: str
    location: Location
    access_notes: str = ""


BROOKLAND = Location("1418 Newton St NE, Washington, DC 20017", "Brookland", 38.9331, -76.9853)
CAPITOL_HILL = Location("512 A St SE, Washington, DC 20003", "Capitol Hill", 38.8888, -76.9989)
CLEVELAND_PARK = Location(
    "3410 Porter St NW, Washington, DC 20016", "Cleveland Park", 38.9372, -77.0673
)
COLUMBIA_HEIGHTS = Location(
    "3300 14th St NW, Washington, DC 20010", "Columbia Heights", 38.9311, -77.0329
)
GLOVER_PARK = Location("2320 39th St NW, Washington, DC 20007", "Glover Park", 38.9203, -77.0777)
PARK_VIEW = Location("620 Otis Pl NW, Washington, DC 20010", "Park View", 38.9342, -77.0229)
PETWORTH = Location("4520 5th St NW, Washington, DC 20011", "Petworth", 38.9461, -77.0195)
SHAW = Location("1630 6th St NW, Washington, DC 20001", "Shaw", 38.9121, -77.0201)
TAKOMA = Location("6814 5th St NW, Washington, DC 20012", "Takoma", 38.9729, -77.0201)
TRINIDAD = Location("1224 Morse St NE, Washington, DC 20002", "Trinidad", 38.9036, -76.9887)

ARTHUR = Patient("Arthur Boone", "+12025550118", SHAW, "Hard of hearing. Knock loudly.")
CLARA = Patient("Clara Lindqvist", "+12025550163", CLEVELAND_PARK, "Her daughter will let you in.")
EDITH = Patient("Edith Okafor", "+12025550129", CAPITOL_HILL, "Four steps up, no handrail.")
GEORGE = Patient("George Tanaka", "+12025550156", GLOVER_PARK)
HAROLD = Patient("Harold Tran", "+12025550134", TAKOMA, "Park in the alley behind the house.")
IRENE = Patient("Irene Castellano", "+12025550109", TRINIDAD, "Call when you are outside.")
JUNE = Patient("June Whitaker", "+12025550142", BROOKLAND, "Side door. Ring twice.")
ROSA = Patient("Rosa Medina", "+12025550151", PARK_VIEW, "Lockbox by the gate. Friendly dog.")
WALTER = Patient("Walter Greene", "+12025550187", PETWORTH, "Basement flat, entrance on the left.")

PATIENTS = (ARTHUR, CLARA, EDITH, GEORGE, HAROLD, IRENE, JUNE, ROSA, WALTER)
