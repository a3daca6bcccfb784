from fastapi import APIRouter

from homerounds.accounts.dependencies import CurrentAdmin
from homerounds.audit import queries
from homerounds.audit.schemas import AccessCategory, AccessLogPage
from homerounds.dependencies import ReadSession
from homerounds.pagination import Cursor
from homerounds.parameters import SearchText

router = APIRouter(tags=["audit"])


@router.get("/access-log")
async def list_access_log(
    admin: CurrentAdmin,
    session: ReadSession,
    search_text: SearchText = "",
    category: AccessCategory | None = None,
    cursor: Cursor = None,
) -> AccessLogPage:
    """Latest first. `q` is a request number, or a person's name or e-mail address."""
    return await queries.list_entries(
        session, org_id=admin.org_id, search_text=search_text, category=category, cursor=cursor
    )
