from collections.abc import Callable, Coroutine

from fastapi import Request, Response
from fastapi.routing import APIRoute

from homerounds.accounts.dependencies import get_current_user, require_provider
from homerounds.body_limit import DEFAULT_MAX_BODY_BYTES, MAX_BODY_BYTES_SCOPE_KEY
from homerounds.records.photos import MAX_PHOTO_BYTES, MAX_PHOTO_COUNT

# The default limit is left over for the multipart headers.
MAX_UPLOAD_BYTES = MAX_PHOTO_COUNT * MAX_PHOTO_BYTES + DEFAULT_MAX_BODY_BYTES


class PhotoUploadRoute(APIRoute):
    """Accepts a large body, but only from a provider.

    FastAPI reads a body before it runs dependencies, so this authenticates ahead of it.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[object, object, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            await require_provider(await get_current_user(request))
            request.scope[MAX_BODY_BYTES_SCOPE_KEY] = MAX_UPLOAD_BYTES
            return await handle_request(request)

        return handle_upload
