from fastapi import APIRouter, status

from homerounds.accounts import service
from homerounds.accounts.dependencies import CurrentUser
from homerounds.accounts.schemas import Account, SignedInAccount, SignInInput, SignUpInput
from homerounds.accounts.sessions import end_session
from homerounds.dependencies import Context, Now, ReadSession, Transaction

public_router = APIRouter(tags=["accounts"])
router = APIRouter(tags=["accounts"])


@public_router.post("/auth/signup", status_code=status.HTTP_201_CREATED)
async def sign_up(
    body: SignUpInput, session: Transaction, context: Context, now: Now
) -> SignedInAccount:
    admin = await service.create_organisation(session, body=body, now=now)
    return await service.sign_in_user(session, user_id=admin.id, settings=context.settings, now=now)


@public_router.post("/auth/login")
async def sign_in(
    body: SignInInput, session: Transaction, context: Context, now: Now
) -> SignedInAccount:
    user = await service.verify_credentials(context.database, body=body)
    return await service.sign_in_user(session, user_id=user.id, settings=context.settings, now=now)


@router.post("/auth/logout", status_code=status.HTTP_204_NO_CONTENT)
async def sign_out(caller: CurrentUser, session: Transaction) -> None:
    await end_session(session, caller=caller)


@router.get("/me")
async def get_account(caller: CurrentUser, session: ReadSession) -> Account:
    return await service.get_account(session, user_id=caller.id)
