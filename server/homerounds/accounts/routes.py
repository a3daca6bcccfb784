from fastapi import APIRouter, status

from homerounds.accounts import invite_acceptance, landing_routes, password_routes, service
from homerounds.accounts.credentials import lock_verified_user, verify_credentials
from homerounds.accounts.dependencies import CurrentUser
from homerounds.accounts.passwords import hash_password
from homerounds.accounts.schemas import (
    AcceptInviteInput,
    Account,
    AccountInput,
    InviteLookupInput,
    InvitePreview,
    SignedInAccount,
    SignInInput,
    SignUpInput,
)
from homerounds.accounts.sessions import end_session, end_user_sessions
from homerounds.accounts.sign_up_options import SignUpOptions, load_sign_up_options
from homerounds.dependencies import Context, Now, ReadSession, Transaction
from homerounds.errors import ForbiddenError
from homerounds.throttling.dependencies import ClientAddress
from homerounds.throttling.limits import HOUR, RateLimit
from homerounds.throttling.service import throttle_attempt

public_router = APIRouter(tags=["accounts"])
public_router.include_router(password_routes.public_router)
public_router.include_router(landing_routes.router)
router = APIRouter(tags=["accounts"])
router.include_router(password_routes.router)


@public_router.get("/auth/sign-up-options")
async def get_sign_up_options() -> SignUpOptions:
    return load_sign_up_options()


@public_router.post("/auth/signup", status_code=status.HTTP_201_CREATED)
async def sign_up(
    body: SignUpInput,
    client_address: ClientAddress,
    session: Transaction,
    context: Context,
    now: Now,
) -> SignedInAccount:
    """403 `sign_up_closed`; 409 `email_taken`; 429 `too_many_attempts`."""
    if not context.settings.sign_up_enabled:
        raise ForbiddenError(
            "New organisations can't be created here. Ask your admin for an invite.",
            code="sign_up_closed",
        )
    limit = RateLimit("sign_up_by_address", context.settings.max_sign_ups_per_hour, HOUR)
    await throttle_attempt(context, {limit: client_address})
    admin = await service.create_organisation(session, body=body, now=now)
    return await service.sign_in_user(
        session, user=admin, client_address=client_address, settings=context.settings, now=now
    )


@public_router.post("/auth/login")
async def sign_in(
    body: SignInInput,
    client_address: ClientAddress,
    session: Transaction,
    context: Context,
    now: Now,
) -> SignedInAccount:
    """401 `invalid_credentials` or `account_disabled`; 429 `too_many_attempts`."""
    verified_user = await verify_credentials(context, body=body, client_address=client_address)
    user = await lock_verified_user(session, verified_user=verified_user)
    return await service.sign_in_user(
        session, user=user, client_address=client_address, settings=context.settings, now=now
    )


@public_router.post("/auth/invite-preview")
async def preview_invite(body: InviteLookupInput, session: ReadSession, now: Now) -> InvitePreview:
    """Consumes nothing. 404 `invite_invalid`; 409 `invite_used`, `invite_expired`, `email_taken`.

    It is a POST so that the token stays out of access logs. `inviteToken` is a code or a link.
    """
    return await invite_acceptance.preview_invite(session, token=body.invite_token, now=now)


@public_router.post("/auth/accept-invite", status_code=status.HTTP_201_CREATED)
async def accept_invite(
    body: AcceptInviteInput,
    client_address: ClientAddress,
    session: Transaction,
    context: Context,
    now: Now,
) -> SignedInAccount:
    """Refuses as the preview does. `role` is read only when the invite leaves it open."""
    # Only a usable invite is worth the cost of a hash.
    async with context.database.open_read_session() as read_session:
        await invite_acceptance.preview_invite(read_session, token=body.invite_token, now=now)
    password_hash = await hash_password(body.password)
    user = await invite_acceptance.accept_invite(
        session, body=body, password_hash=password_hash, now=now
    )
    return await service.sign_in_user(
        session, user=user, client_address=client_address, settings=context.settings, now=now
    )


@router.post("/auth/logout", status_code=status.HTTP_204_NO_CONTENT)
async def sign_out(caller: CurrentUser, session: Transaction) -> None:
    await end_session(session, caller=caller)


@router.post("/auth/logout-all", status_code=status.HTTP_204_NO_CONTENT)
async def sign_out_everywhere(caller: CurrentUser, session: Transaction) -> None:
    """Ends every session of the caller, this one included."""
    await end_user_sessions(session, user_id=caller.id)


@router.get("/me")
async def get_account(caller: CurrentUser, session: ReadSession) -> Account:
    return await service.get_account(session, user_id=caller.id)


@router.patch("/me")
async def update_account(body: AccountInput, caller: CurrentUser, session: Transaction) -> Account:
    await service.update_account(session, caller=caller, body=body)
    return await service.get_account(session, user_id=caller.id)
