"""Validates uploaded photos and re-encodes them as upright JPEGs without metadata."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from hashlib import sha256
from io import BytesIO

from fastapi import UploadFile
from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from homerounds.errors import InvalidFieldError

MAX_PHOTO_COUNT = 5
MAX_PHOTO_MEGABYTES = 5
MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024
MAX_PHOTO_MEGAPIXELS = 25
MAX_STORED_EDGE_PIXELS = 2560
# About what the app itself uploads.
MIN_DECODED_EDGE_PIXELS = 2000
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]
JPEG_QUALITY = 88

register_heif_opener()
# A decoded photo takes up to 100 MB, so each worker decodes one at a time.
encoding_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo-encoding")


@dataclass(frozen=True)
class EncodedPhoto:
    upload_digest: bytes
    content: bytes


class InvalidPhotoError(InvalidFieldError):
    def __init__(self, message: str) -> None:
        super().__init__("files", message)


class TooManyPhotosError(InvalidPhotoError):
    def __init__(self) -> None:
        super().__init__(f"A reply can have at most {MAX_PHOTO_COUNT} photos.")


class TooManyPixelsError(InvalidPhotoError):
    def __init__(self) -> None:
        super().__init__(f"A photo can be at most {MAX_PHOTO_MEGAPIXELS} megapixels.")


async def encode_uploads(files: list[UploadFile]) -> list[EncodedPhoto]:
    if len(files) > MAX_PHOTO_COUNT:
        raise TooManyPhotosError
    if any((file.size or 0) > MAX_PHOTO_BYTES for file in files):
        raise InvalidPhotoError(f"A photo can be at most {MAX_PHOTO_MEGABYTES} MB.")
    loop = asyncio.get_running_loop()
    return [await loop.run_in_executor(encoding_executor, encode_upload, file) for file in files]


def encode_upload(file: UploadFile) -> EncodedPhoto:
    upload = file.file.read()
    try:
        with Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS) as image:
            # Opening reads only the header, so this check precedes decoding.
            if image.width * image.height > MAX_PHOTO_MEGAPIXELS * 1_000_000:
                raise TooManyPixelsError
            return EncodedPhoto(sha256(upload).digest(), encode_jpeg(image))
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    # The decoders report a damaged file through each of these types.
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise InvalidPhotoError(
            "This file isn't a photo that we can open. Use a JPEG, PNG, WebP or HEIC photo."
        ) from error


def encode_jpeg(image: Image.Image) -> bytes:
    # A JPEG can be decoded at a fraction of its size, and so in a fraction of the memory.
    divisor = max(1, max(image.size) // MIN_DECODED_EDGE_PIXELS)
    image.draft(None, (max(1, image.width // divisor), max(1, image.height // divisor)))
    if image.mode == "I;16":
        # Conversion to 8 bits clips values instead of scaling them.
        image = image.point(lambda value: value / 256).convert("L")
    image.thumbnail((MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS))
    ImageOps.exif_transpose(image, in_place=True)
    upright_image = image.convert("RGBA")
    # A new image carries no metadata, and gives transparent pixels a background.
    flattened_image = Image.new("RGB", upright_image.size, "white")
    flattened_image.paste(upright_image, mask=upright_image)
    output = BytesIO()
    flattened_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
