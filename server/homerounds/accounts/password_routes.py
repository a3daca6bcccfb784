from fastapi import APIRouter, status

from homerounds.accounts import password_changes
from homerounds.accounts.credentials import lock_verified_user, verify_own_password
from homerounds.accounts.dependencies import CurrentUser
from homerounds.accounts.passwords import hash_password
from homerounds.accounts.schemas import (
    ChangePasswordInput,
    ForgotPasswordInput,
    ResetPasswordInput,
    SignedInAccount,
)
from homerounds.accounts.service import sign_in_user
from homerounds.dependencies import Context, Now, Transaction
from homerounds.throttling import limits
from homerounds.throttling.dependencies import ClientAddress
from homerounds.throttling.service import throttle_attempt

public_router = APIRouter()
router = APIRouter()


@public_router.post("/auth/forgot-password", status_code=status.HTTP_204_NO_CONTENT)
async def request_password_reset(
    body: ForgotPasswordInput,
    client_address: ClientAddress,
    session: Transaction,
    context: Context,
    now: Now,
) -> None:
    """Answers the same whether or not the address has an account. 429 `too_many_attempts`."""
    await throttle_attempt(
        context,
        {
            limits.PASSWORD_RESETS_BY_ADDRESS: client_address,
            limits.PASSWORD_RESETS_BY_EMAIL: body.email,
        },
    )
    await password_changes.send_reset_link(
        session, email=body.email, settings=context.settings, now=now
    )


@public_router.post("/auth/reset-password")
async def reset_password(
    body: ResetPasswordInput,
    client_address: ClientAddress,
    session: Transaction,
    context: Context,
    now: Now,
) -> SignedInAccount:
    """Signs this device in and all others out. 404 `reset_token_invalid`."""
    async with context.database.open_read_session() as read_session:
        user_id = await password_changes.get_reset_user_id(
            read_session, token=body.reset_token, now=now
        )
    password_hash = await hash_password(body.new_password)
    user = await password_changes.reset_password(
        session, user_id=user_id, token=body.reset_token, password_hash=password_hash, now=now
    )
    return await sign_in_user(
        session, user=user, client_address=client_address, settings=context.settings, now=now
    )


@router.post("/me/password", status_code=status.HTTP_204_NO_CONTENT)
async def change_password(
    body: ChangePasswordInput, caller: CurrentUser, session: Transaction, context: Context, now: Now
) -> None:
    """Signs all other devices out. 422 on `currentPassword`; 429 `too_many_attempts`."""
    verified_user = await verify_own_password(
        context, caller=caller, password=body.current_password, field="currentPassword"
    )
    password_hash = await hash_password(body.new_password)
    user = await lock_verified_user(session, verified_user=verified_user)
    await password_changes.replace_password(
        session,
        user=user,
        password_hash=password_hash,
        now=now,
        except_session_id=caller.session_id,
    )
