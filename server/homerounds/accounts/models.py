from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, column, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from homerounds.database import Base
from homerounds.folding import fold_name


class Role(StrEnum):
    CASE_MANAGER = "case_manager"
    PROVIDER = "provider"


class Organisation(Base):
    __tablename__ = "organisations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    timezone: Mapped[str]
    phone_region: Mapped[str]
    skills: Mapped[list[str]] = mapped_column(default=list)
    last_request_number: Mapped[int] = mapped_column(default=1000)
    check_in_radius_m: Mapped[int] = mapped_column(default=400)
    created_at: Mapped[datetime]


class User(Base):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("role = 'case_manager' OR NOT is_admin", name="admin_role"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    # Lower case. Null once the user has closed their account, which frees the address.
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str]
    role: Mapped[Role]
    is_admin: Mapped[bool] = mapped_column(default=False)
    display_name: Mapped[str]
    # Stored, because folding every member's name would take most of a team list's time.
    sort_name: Mapped[str] = mapped_column(
        Computed(fold_name(column("display_name")), persisted=True)
    )
    search_text: Mapped[str] = mapped_column(
        Computed(
            fold_name(literal_column("display_name || ' ' || coalesce(email, '')")), persisted=True
        )
    )
    phone: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=True)
    push_enabled: Mapped[bool] = mapped_column(default=True)
    email_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]


class UserSession(Base):
    """A signed-in device. Its token is valid only while this row exists."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]


class Invite(Base):
    __tablename__ = "invites"
    __table_args__ = (
        Index(None, "org_id", "email", unique=True, postgresql_where=text("used_at IS NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    email: Mapped[str]
    # Null when the invitee chooses.
    role: Mapped[Role | None]
    is_admin: Mapped[bool]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]


class InviteToken(Base):
    """One link to an invite. Only hashes are stored, so each resend or share adds a token."""

    __tablename__ = "invite_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    invite_id: Mapped[UUID] = mapped_column(
        ForeignKey("invites.id", ondelete="CASCADE"), index=True
    )
    issued_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    expires_at: Mapped[datetime]


class PasswordResetToken(Base):
    __tablename__ = "password_reset_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]
