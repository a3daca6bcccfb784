from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPBearer

from homerounds.accounts.models import Role
from homerounds.accounts.sessions import Caller, authenticate_token
from homerounds.dependencies import get_context
from homerounds.errors import ForbiddenError, UnauthenticatedError

bearer_scheme = HTTPBearer(auto_error=False)


async def get_current_user(request: Request) -> Caller:
    credentials = await bearer_scheme(request)
    if credentials is None:
        raise UnauthenticatedError("Sign in to continue.")
    return await authenticate_token(await get_context(request), credentials.credentials)


CurrentUser = Annotated[Caller, Depends(get_current_user)]


async def require_case_manager(caller: CurrentUser) -> Caller:
    if caller.role is not Role.CASE_MANAGER:
        raise ForbiddenError("Only case managers can do this.")
    return caller


async def require_provider(caller: CurrentUser) -> Caller:
    if caller.role is not Role.PROVIDER:
        raise ForbiddenError("Only providers can do this.")
    return caller


async def require_admin(caller: CurrentUser) -> Caller:
    if not caller.is_admin:
        raise ForbiddenError("Only admins can do this.")
    return caller


CurrentCaseManager = Annotated[Caller, Depends(require_case_manager)]
CurrentProvider = Annotated[Caller, Depends(require_provider)]
CurrentAdmin = Annotated[Caller, Depends(require_admin)]
