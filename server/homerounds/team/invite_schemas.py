from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from homerounds.accounts.models import Role
from homerounds.accounts.schemas import UserOutput
from homerounds.schemas import ApiModel, Email, Page, limit_text


class InviteStatus(StrEnum):
    PENDING = "pending"
    EXPIRED = "expired"


class BulkInviteStatus(StrEnum):
    INVITED = "invited"
    ALREADY_INVITED = "already_invited"
    ALREADY_MEMBER = "already_member"
    DEACTIVATED_MEMBER = "deactivated_member"
    INVALID = "invalid"


class InviteRoleInput(ApiModel):
    """Without a `role` the invitee chooses. `isAdmin` makes them a case manager."""

    role: Role | None = None
    is_admin: bool = False


class InviteInput(InviteRoleInput):
    email: Email


class BulkInviteInput(InviteRoleInput):
    """`emails` is pasted text with at most 200 addresses, in any usual separator."""

    emails: Annotated[str, limit_text(50_000, min_length=1)]


class InviteOutput(ApiModel):
    id: UUID
    org_id: UUID
    email: str
    role: Role | None
    is_admin: bool
    status: InviteStatus
    created_at: datetime
    expires_at: datetime


class InvitePage(Page[InviteOutput]):
    total_count: int


class SharedInvite(ApiModel):
    invite: InviteOutput
    invite_token: str
    invite_link: str


class CreatedInvite(SharedInvite):
    """`token` and `user` are the caller's own."""

    token: str
    user: UserOutput


class BulkInviteResult(ApiModel):
    email: str
    status: BulkInviteStatus
    invite_id: UUID | None = None


class BulkInviteResults(ApiModel):
    """One item for each distinct address, in the order pasted."""

    items: list[BulkInviteResult]
