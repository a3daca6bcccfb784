from uuid import uuid4

import pytest

from homerounds.body_limit import DEFAULT_MAX_BODY_BYTES
from homerounds.records.photos import MAX_PHOTO_BYTES, MAX_PHOTO_COUNT
from homerounds.records.upload_route import MAX_UPLOAD_BYTES
from tests.records.helpers import (
    create_completed_visit,
    create_distinct_photos,
    post_record,
    upload_photos,
)

UPLOAD_URL = f"/records/{uuid4()}/attachments"
JSON_HEADERS = {"Content-Type": "application/json"}
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
CHUNK_BYTES = 1024


class EndlessBody:
    def __init__(self):
        self.read_byte_count = 0

    async def __aiter__(self):
        while True:
            self.read_byte_count += CHUNK_BYTES
            yield b" " * CHUNK_BYTES


async def test_json_at_the_limit_is_accepted(manager):
    content = b'{"displayName": "Sam"}'.ljust(DEFAULT_MAX_BODY_BYTES)

    response = await manager.client.patch("/me", content=content, headers=JSON_HEADERS)

    assert response.status_code == 200


async def test_json_over_the_limit_returns_413_in_the_error_format(manager):
    content = b'{"displayName": "Sam"}'.ljust(DEFAULT_MAX_BODY_BYTES + 1)

    response = await manager.client.patch("/me", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_chunked_body_is_read_only_up_to_the_limit(client):
    body = EndlessBody()

    response = await client.post("/auth/login", content=body, headers=JSON_HEADERS)

    assert response.status_code == 413
    assert body.read_byte_count == DEFAULT_MAX_BODY_BYTES + CHUNK_BYTES


@pytest.mark.parametrize(
    ("url", "content_length"),
    [(UPLOAD_URL, MAX_UPLOAD_BYTES + 1), ("/auth/login", DEFAULT_MAX_BODY_BYTES + 1)],
    ids=["upload", "other"],
)
async def test_content_length_over_the_limit_is_refused_unread(nurse, url, content_length):
    body = EndlessBody()
    headers = MULTIPART_HEADERS | {"Content-Length": str(content_length)}

    response = await nurse.client.post(url, content=body, headers=headers)

    assert (response.status_code, body.read_byte_count) == (413, 0)


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
async def test_upload_without_a_session_is_refused_unread(client, headers):
    body = EndlessBody()

    response = await client.post(UPLOAD_URL, content=body, headers=MULTIPART_HEADERS | headers)

    assert (response.status_code, body.read_byte_count) == (401, 0)


async def test_upload_from_a_case_manager_is_refused_unread(manager):
    body = EndlessBody()

    response = await manager.client.post(UPLOAD_URL, content=body, headers=MULTIPART_HEADERS)

    assert (response.status_code, body.read_byte_count) == (403, 0)


async def test_largest_allowed_upload_is_accepted(factory, manager, nurse):
    record = await post_record(manager, await create_completed_visit(factory, manager, nurse))
    photos = [photo.ljust(MAX_PHOTO_BYTES) for photo in create_distinct_photos(MAX_PHOTO_COUNT)]

    response = await upload_photos(nurse, f"/records/{record.json()['id']}", *photos)

    assert len(response.json()["attachmentIds"]) == MAX_PHOTO_COUNT
