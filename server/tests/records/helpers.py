from datetime import timedelta
from io import BytesIO

from PIL import Image

from homerounds.visits.models import Status
from tests.factories import START_TIME


async def create_completed_visit(factory, owner, provider):
    return await factory.create_visit_request(
        owner,
        status=Status.COMPLETED,
        assigned_provider_id=provider.id,
        window_start=START_TIME - timedelta(hours=3),
        checked_in_at=START_TIME - timedelta(hours=3),
        completed_at=START_TIME - timedelta(hours=2),
    )


async def post_record(user, visit, **overrides):
    body = {
        "visitRequestId": str(visit.id),
        "recordTypes": ["visit_note", "vitals"],
        "reason": "Insurance audit",
        "dueDate": "2027-01-13",
        "message": "Please include the wound measurements.",
    }
    return await user.client.post("/records", json=body | overrides)


def create_photo(image_format="JPEG", *, size=(40, 20), mode="RGB", colour="red", **save_options):
    output = BytesIO()
    Image.new(mode, size, colour).save(output, image_format, **save_options)
    return output.getvalue()


def create_distinct_photos(count):
    return [create_photo(size=(10 + index, 10)) for index in range(count)]


async def upload_photos(user, record_url, *photos):
    files = [("files", ("photo.jpg", photo, "image/jpeg")) for photo in photos]
    return await user.client.post(f"{record_url}/attachments", files=files)
