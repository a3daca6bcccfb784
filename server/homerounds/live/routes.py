from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy import exc as database_errors

from homerounds.accounts.sessions import AccountDisabledError, SessionEndedError
from homerounds.dependencies import Context
from homerounds.errors import ErrorResponse
from homerounds.live.connection import MessageTooLargeError, serve_socket
from homerounds.live.schemas import CloseCode, LiveMessage

router = APIRouter(tags=["live"])


@router.get(
    "/live",
    status_code=status.HTTP_426_UPGRADE_REQUIRED,
    responses={"default": {"model": LiveMessage, "description": "A message on the WebSocket"}},
)
async def describe_live_socket() -> ErrorResponse:
    """A WebSocket whose first message is `{token}`. Closes with 4401 or 4403 when signed out.

    A plain GET arrives here, such as from a proxy that drops the Upgrade header.
    """
    return ErrorResponse(message="Connect with a WebSocket.", code="upgrade_required")


@router.websocket("/live")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    try:
        await serve_socket(websocket, context)
    except* WebSocketDisconnect:
        pass
    except* SessionEndedError:
        await close_socket(websocket, CloseCode.SESSION_ENDED, SessionEndedError().body.message)
    except* AccountDisabledError:
        reason = AccountDisabledError().body.message
        await close_socket(websocket, CloseCode.ACCOUNT_DISABLED, reason)
    except* MessageTooLargeError:
        await close_socket(websocket, status.WS_1009_MESSAGE_TOO_BIG, "Message too large")
    except* (TimeoutError, ValidationError):
        await close_socket(websocket, status.WS_1008_POLICY_VIOLATION, "Expected {token}")
    except* (database_errors.OperationalError, database_errors.TimeoutError):
        await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER, "Database unavailable")


async def close_socket(websocket: WebSocket, code: int, reason: str) -> None:
    # The app may have closed first, as it does when signing out.
    with suppress(WebSocketDisconnect):
        await websocket.close(code, reason)
