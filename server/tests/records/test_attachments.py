import asyncio
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from homerounds.records.photos import MAX_PHOTO_BYTES
from tests.records.helpers import create_distinct_photos, create_photo, upload_photos


@pytest.fixture
async def photo_url(nurse, record_url):
    return (await upload_photos(nurse, record_url, create_photo())).json()["attachmentUrls"][0]


async def send_reply(provider, record_url):
    await provider.client.post(f"{record_url}/reply", json={})


async def upload_and_download(provider, record_url, photo):
    [url] = (await upload_photos(provider, record_url, photo)).json()["attachmentUrls"]
    return (await provider.client.get(url)).content


async def count_attachments(user, record_url):
    return len((await user.client.get(record_url)).json()["attachmentUrls"])


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
async def test_photo_named_jpg_is_identified_by_content(nurse, record_url, image_format):
    content = await upload_and_download(nurse, record_url, create_photo(image_format))

    image = Image.open(BytesIO(content))
    assert (image.format, image.size) == ("JPEG", (40, 20))


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
async def test_photo_is_stored_upright(nurse, record_url, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    photo = create_photo(image_format, exif=exif.tobytes())

    content = await upload_and_download(nurse, record_url, photo)

    assert Image.open(BytesIO(content)).size == (20, 40)


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [
        ((2048, 1536), (2048, 1536)),
        ((3000, 1500), (2560, 1280)),
        ((4032, 3024), (2016, 1512)),
    ],
)
async def test_large_photo_is_reduced_to_between_2000_and_2560_pixels(
    nurse, record_url, size, expected_size
):
    content = await upload_and_download(nurse, record_url, create_photo(size=size))

    assert Image.open(BytesIO(content)).size == expected_size


async def test_photo_is_stored_without_metadata(nurse, record_url):
    exif = Image.Exif()
    exif[ExifTags.Base.ImageDescription] = "MARKER"
    photo = create_photo(exif=exif, comment="MARKER", xmp=b"MARKER")

    assert b"MARKER" not in await upload_and_download(nurse, record_url, photo)


@pytest.mark.parametrize(
    ("mode", "colour", "expected_level"), [("RGBA", (0, 0, 0, 0), 255), ("I;16", 32768, 128)]
)
async def test_png_keeps_its_appearance(nurse, record_url, mode, colour, expected_level):
    photo = create_photo("PNG", mode=mode, colour=colour)

    content = await upload_and_download(nurse, record_url, photo)

    assert Image.open(BytesIO(content)).getpixel((0, 0)) == (expected_level,) * 3


async def test_photo_of_exactly_5_mb_is_accepted(nurse, record_url):
    response = await upload_photos(nurse, record_url, create_photo().ljust(MAX_PHOTO_BYTES))

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        pytest.param(create_photo().ljust(MAX_PHOTO_BYTES + 1), "5 MB", id="bytes"),
        pytest.param(create_photo("PNG", mode="1", size=(6000, 5000)), "megapixels", id="pixels"),
        pytest.param(b"%PDF-1.7", "isn't a photo", id="pdf"),
        pytest.param(b"", "isn't a photo", id="empty"),
        pytest.param(create_photo("GIF"), "isn't a photo", id="gif"),
        pytest.param(create_photo(size=(400, 400))[:-500], "isn't a photo", id="truncated-jpeg"),
        pytest.param(create_photo("HEIF")[:-20], "isn't a photo", id="truncated-heic"),
    ],
)
async def test_invalid_file_refuses_the_upload_and_names_the_cause(
    nurse, record_url, content, cause
):
    response = await upload_photos(nurse, record_url, create_photo(), content)

    assert cause in response.json()["message"]
    assert await count_attachments(nurse, record_url) == 0


async def test_sixth_photo_is_refused(nurse, record_url):
    *first_photos, sixth_photo = create_distinct_photos(6)
    await upload_photos(nurse, record_url, *first_photos)

    response = await upload_photos(nurse, record_url, sixth_photo)

    assert response.json()["message"] == "A reply can have at most 5 photos."


async def test_concurrent_uploads_stop_at_five_photos(nurse, record_url):
    await asyncio.gather(
        *(upload_photos(nurse, record_url, photo) for photo in create_distinct_photos(8))
    )

    assert await count_attachments(nurse, record_url) == 5


async def test_retried_upload_adds_no_duplicates(nurse, record_url):
    photos = create_distinct_photos(5)
    first_response = await upload_photos(nurse, record_url, *photos)

    second_response = await upload_photos(nurse, record_url, *photos)

    assert second_response.json() == first_response.json()


async def test_photo_is_removed_while_pending(nurse, photo_url):
    assert (await nurse.client.delete(photo_url)).json()["attachmentUrls"] == []


async def test_photo_cannot_be_removed_after_the_reply(nurse, record_url, photo_url):
    await send_reply(nurse, record_url)

    assert (await nurse.client.delete(photo_url)).status_code == 409


@pytest.mark.usefixtures("photo_url")
async def test_photo_cannot_be_added_after_the_reply(nurse, record_url):
    await send_reply(nurse, record_url)

    assert (await upload_photos(nurse, record_url, create_photo("PNG"))).status_code == 409


async def test_case_manager_sees_no_photo_before_the_reply(manager, record_url, photo_url):
    assert (await manager.client.get(photo_url)).status_code == 404
    assert await count_attachments(manager, record_url) == 0


async def test_case_manager_gets_the_photo_after_the_reply(manager, nurse, record_url, photo_url):
    await send_reply(nurse, record_url)

    assert (await manager.client.get(photo_url)).headers["Content-Type"] == "image/jpeg"


async def test_photo_is_served_to_no_third_party(
    factory, organisation, admin, nurse, record_url, photo_url
):
    await send_reply(nurse, record_url)
    other_nurse = await factory.create_provider(organisation)

    assert (await admin.client.get(photo_url)).status_code == 404
    assert (await other_nurse.client.get(photo_url)).status_code == 404
