"""Converts an uploaded photo to a small upright JPEG without metadata."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus
from io import BytesIO

from PIL import Image, ImageOps, JpegImagePlugin
from pillow_heif import register_heif_opener

from roost.core.errors import AppError, PayloadTooLargeError

MAX_PHOTO_BYTES = 10 * 1024 * 1024
# Admits a 64-megapixel camera. A small file can declare far more pixels than fit in memory.
MAX_PIXEL_COUNT = 65_000_000
# Admits a 12-megapixel camera. The WebP decoder needs about 20 bytes for each pixel.
MAX_DECODED_PIXEL_COUNT = 13_000_000
# Pillow's codes for 4:2:2 and 4:2:0, which cameras write. They need at most 4 bytes per pixel.
CAMERA_JPEG_SAMPLINGS = (1, 2)
MAX_OUTPUT_SIZE_PX = (1024, 1024)
OUTPUT_JPEG_QUALITY = 85
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")

register_heif_opener()

# Decoding one photo can take 260 MB, so the single worker bounds memory use.
_photo_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="meal-photo")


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
    except PayloadTooLargeError:
        raise
    except Image.DecompressionBombError as error:
        raise PayloadTooLargeError(f"photo exceeds {MAX_PIXEL_COUNT} pixels") from error
    # Pillow has no common error type: corrupt data raises anything from OSError to IndexError.
    except Exception as error:
        raise InvalidPhotoError("photo must be an intact JPEG, PNG, WebP or HEIC image") from error


def _decode_thumbnail(photo: bytes) -> Image.Image:
    with Image.open(BytesIO(photo), formats=ACCEPTED_FORMATS) as image:
        _check_pixel_count(image, MAX_PIXEL_COUNT)
        if JpegImagePlugin.get_sampling(image) in CAMERA_JPEG_SAMPLINGS:
            # Makes the decoder downscale, and reduces `image.size` to match.
            image.draft(None, MAX_OUTPUT_SIZE_PX)
        _check_pixel_count(image, MAX_DECODED_PIXEL_COUNT)
        image.thumbnail(MAX_OUTPUT_SIZE_PX)
        return ImageOps.exif_transpose(image).convert("RGBA")


def _check_pixel_count(image: Image.Image, max_pixel_count: int) -> None:
    if image.width * image.height > max_pixel_count:
        raise PayloadTooLargeError(f"photo exceeds {max_pixel_count} pixels")


def _encode_jpeg(image: Image.Image) -> bytes:
    # A new image inherits no EXIF, XMP or comment, and gives transparent areas a background.
    output_image = Image.new("RGB", image.size, "white")
    output_image.paste(image, mask=image)
    output = BytesIO()
    output_image.save(output, "JPEG", quality=OUTPUT_JPEG_QUALITY)
    return output.getvalue()
