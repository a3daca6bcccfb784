from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from homerounds.accounts.models import Role
from homerounds.accounts.schemas import Password
from homerounds.providers.models import ProviderType
from homerounds.providers.schemas import MAX_SKILL_COUNT, AvailabilitySlot
from homerounds.schemas import ApiModel, Page, collapse_whitespace, limit_text

SkillName = Annotated[str, limit_text(60, min_length=1), BeforeValidator(collapse_whitespace)]
SkillNames = Annotated[list[SkillName], Field(max_length=MAX_SKILL_COUNT)]


class TeamSection(StrEnum):
    """In display order. Each member is in exactly one."""

    SKILLS_TO_VERIFY = "skills_to_verify"
    PROVIDERS = "providers"
    CASE_MANAGERS = "case_managers"


class TeamMember(ApiModel):
    """The provider fields are null or empty for a case manager and before profile setup."""

    id: UUID
    section: TeamSection
    display_name: str
    email: str
    phone: str | None
    role: Role
    is_admin: bool
    active: bool
    provider_type: ProviderType | None
    other_type_label: str | None
    radius_km: int | None
    skills: list[str]
    verified_skills: list[str]


class TeamMemberDetail(TeamMember):
    base_address: str | None
    availability: list[AvailabilitySlot]
    created_at: datetime


class TeamSectionCounts(ApiModel):
    skills_to_verify: int = 0
    providers: int = 0
    case_managers: int = 0


class TeamPage(Page[TeamMember]):
    """The counts cover the whole search, whatever the section and page."""

    section_counts: TeamSectionCounts
    total_count: int


class Colleague(ApiModel):
    id: UUID
    display_name: str
    email: str
    is_admin: bool


class ColleaguePage(Page[Colleague]):
    pass


class VerifiedSkillsInput(ApiModel):
    verified_skills: SkillNames


class AdminFlagInput(ApiModel):
    is_admin: bool


class SkillRenameInput(ApiModel):
    old_name: SkillName
    new_name: SkillName


class SkillListInput(ApiModel):
    """`skills` is the whole new list. A skill that left it is removed, unless `renames` names it.

    With `previousSkills`, the list that was edited, a concurrent edit is refused and not lost.
    """

    skills: SkillNames
    renames: list[SkillRenameInput] = Field(default_factory=list, max_length=MAX_SKILL_COUNT)
    previous_skills: SkillNames | None = None


class OrganisationInput(ApiModel):
    check_in_radius_m: Annotated[int, Field(ge=50, le=5000)]


class DeactivationInput(ApiModel):
    successor_id: UUID | None = None


class CloseAccountInput(DeactivationInput):
    password: Password


class DeactivationPreview(ApiModel):
    is_last_admin: bool
    requires_successor: bool
    unfinished_request_count: int = Field(description="Move to the successor.")
    released_visit_count: int = Field(description="Accepted or en route; they return to open.")
    checked_in_visit_count: int = Field(description="Stay assigned; their case manager is told.")
    pending_record_count: int = Field(
        description="Declined for a provider; move to the successor for a case manager."
    )
    pending_invite_count: int = Field(description="Sent or shared by this admin; they expire.")
