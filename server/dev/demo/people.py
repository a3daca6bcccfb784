from dataclasses import dataclass
from uuid import UUID

from dev.demo import patients
from dev.demo.ids import build_demo_id
from dev.demo.patients import Location
from homerounds.providers.models import ProviderType

DEMO_PASSWORD = "lakeside-demo"

WOUND_CARE = "Wound care"
IV_THERAPY = "IV therapy"
CATHETER_CARE = "Catheter care"
GAIT_TRAINING = "Gait training"
FALL_PREVENTION = "Fall prevention"
POST_SURGICAL_REHAB = "Post-surgical rehab"
MEDICATION_REVIEW = "Medication review"
PALLIATIVE_CARE = "Palliative care"
SWALLOWING_THERAPY = "Swallowing therapy"


@dataclass(frozen=True)
class Person:
    name: str
    email: str
    phone: str

    @property
    def id(self) -> UUID:
        return build_demo_id(self.email)


@dataclass(frozen=True, kw_only=True)
class Provider(Person):
    provider_type: ProviderType
    base: Location
    radius_km: int
    verified_skills: tuple[str, ...]
    unverified_skills: tuple[str, ...] = ()
    other_type_label: str | None = None
    weekdays: tuple[int, ...] = (1, 2, 3, 4, 5)
    start_hour: int = 8
    end_hour: int = 18
    active: bool = True


DANA = Person("Dana Kessler", "dana@lakeside.example", "+12025550101")
OWEN = Person("Owen Fitzgerald", "owen@lakeside.example", "+12025550102")

# Always available, so that she has open requests whenever the demo is started.
PRIYA = Provider(
    "Priya Nair",
    "priya@lakeside.example",
    "+12025550177",
    provider_type=ProviderType.NURSE,
    base=patients.COLUMBIA_HEIGHTS,
    radius_km=15,
    verified_skills=(WOUND_CARE, IV_THERAPY),
    unverified_skills=(CATHETER_CARE,),
    weekdays=tuple(range(7)),
    start_hour=0,
    end_hour=24,
)
GRACE = Provider(
    "Grace Adeyemi",
    "grace@lakeside.example",
    "+12025550171",
    provider_type=ProviderType.NURSE,
    base=patients.TRINIDAD,
    radius_km=12,
    verified_skills=(WOUND_CARE, IV_THERAPY, CATHETER_CARE),
    weekdays=(0, 2, 3, 4, 5, 6),
    start_hour=7,
    end_hour=19,
)
TOMAS = Provider(
    "Tomás Aguilar",
    "tomas@lakeside.example",
    "+12025550172",
    provider_type=ProviderType.NURSE,
    base=patients.PETWORTH,
    radius_km=12,
    verified_skills=(WOUND_CARE,),
    active=False,
)
MARCUS = Provider(
    "Marcus Bell",
    "marcus@lakeside.example",
    "+12025550173",
    provider_type=ProviderType.PHYSICAL_THERAPIST,
    base=patients.SHAW,
    radius_km=20,
    verified_skills=(GAIT_TRAINING, FALL_PREVENTION, POST_SURGICAL_REHAB),
)
LENA = Provider(
    "Dr. Lena Ortiz",
    "lena@lakeside.example",
    "+12025550174",
    provider_type=ProviderType.DOCTOR,
    base=patients.CLEVELAND_PARK,
    radius_km=30,
    verified_skills=(MEDICATION_REVIEW, PALLIATIVE_CARE),
    start_hour=9,
    end_hour=17,
)
NOOR = Provider(
    "Noor Haddad",
    "noor@lakeside.example",
    "+12025550175",
    provider_type=ProviderType.OTHER,
    other_type_label="Speech therapist",
    base=patients.GLOVER_PARK,
    radius_km=18,
    verified_skills=(SWALLOWING_THERAPY,),
    weekdays=(1, 3, 5),
)

CASE_MANAGERS = (DANA, OWEN)
PROVIDERS = (PRIYA, GRACE, TOMAS, MARCUS, LENA, NOOR)
LOGINS = (
    (DANA, "case manager and admin"),
    (OWEN, "case manager"),
    (PRIYA, "nurse"),
    (MARCUS, "physical therapist"),
    (LENA, "doctor"),
)
