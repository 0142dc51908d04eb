"""Converts an uploaded photo to a small upright JPEG without metadata."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus
from io import BytesIO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from roost.core.errors import AppError, PayloadTooLargeError

MAX_PHOTO_BYTES = 10 * 1024 * 1024
# Admits a 64-megapixel camera. A small file can declare far more pixels than fit in memory.
MAX_PIXEL_COUNT = 65_000_000
MAX_OUTPUT_SIZE_PX = (1024, 1024)
OUTPUT_JPEG_QUALITY = 85
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")

register_heif_opener()

# One decoded photo can take hundreds of megabytes, so the worker count bounds memory use.
_photo_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="meal-photo")


class InvalidPhotoError(AppError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "photo_invalid"


async def prepare_photo(photo: bytes) -> bytes:
    if len(photo) > MAX_PHOTO_BYTES:
        raise PayloadTooLargeError(f"photo exceeds {MAX_PHOTO_BYTES} bytes")
    return await asyncio.get_running_loop().run_in_executor(_photo_executor, _convert_photo, photo)


def _convert_photo(photo: bytes) -> bytes:
    try:
        return _encode_jpeg(_decode_thumbnail(photo))
    except Image.DecompressionBombError as error:
        raise PayloadTooLargeError(f"photo exceeds {MAX_PIXEL_COUNT} pixels") from error
    # Pillow has no common error type: corrupt data raises anything from OSError to IndexError.
    except Exception as error:
        raise InvalidPhotoError("photo must be an intact JPEG, PNG, WebP or HEIC image") from error


def _decode_thumbnail(photo: bytes) -> Image.Image:
    with Image.open(BytesIO(photo), formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        image.thumbnail(MAX_OUTPUT_SIZE_PX)
        return ImageOps.exif_transpose(image).convert("RGBA")


def _encode_jpeg(image: Image.Image) -> bytes:
    # A new image inherits no EXIF, XMP or comment, and gives transparent areas a background.
    output_image = Image.new("RGB", image.size, "white")
    output_image.paste(image, mask=image)
    output = BytesIO()
    output_image.save(output, "JPEG", quality=OUTPUT_JPEG_QUALITY)
    return output.getvalue()
