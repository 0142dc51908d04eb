import asyncio

import pytest
from PIL import ExifTags, Image

from roost.core.errors import PayloadTooLargeError
from roost.meals.photo import InvalidPhotoError, prepare_photo
from tests.support.photos import create_photo, open_photo

for_each_format = pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])


def create_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif.tobytes()


@for_each_format
async def test_photo_becomes_a_jpeg(image_format):
    image = open_photo(await prepare_photo(create_photo(image_format)))

    assert (image.format, image.size) == ("JPEG", (64, 48))


@pytest.mark.parametrize(("image_format", "mode"), [("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "P")])
async def test_other_colour_modes_become_rgb(image_format, mode):
    assert open_photo(await prepare_photo(create_photo(image_format, mode=mode))).mode == "RGB"


async def test_jpeg_with_an_embedded_gain_map_gives_its_primary_image():
    photo = create_photo("MPO", save_all=True, append_images=[Image.new("L", (16, 12))])

    assert open_photo(await prepare_photo(photo)).size == (64, 48)


async def test_transparent_area_becomes_white():
    image = open_photo(await prepare_photo(create_photo("PNG", mode="RGBA")))

    assert image.getpixel((0, 0)) == (255, 255, 255)


async def test_camera_photo_is_downsized():
    assert open_photo(await prepare_photo(create_photo(size=(4032, 3024)))).size == (1024, 768)


@for_each_format
async def test_exif_rotation_is_applied_once(image_format):
    photo = create_photo(image_format, exif=create_exif(ExifTags.Base.Orientation, 6))

    assert open_photo(await prepare_photo(photo)).size == (48, 64)


@for_each_format
async def test_metadata_is_removed(image_format):
    exif = create_exif(ExifTags.IFD.GPSInfo, {ExifTags.GPS.GPSMapDatum: "private"})
    photo = create_photo(image_format, exif=exif, comment=b"private", xmp=b"private")

    assert b"private" in photo
    assert b"private" not in await prepare_photo(photo)


@pytest.mark.parametrize("side_px", [9000, 14_000])
async def test_small_file_with_too_many_pixels_is_refused(side_px):
    with pytest.raises(PayloadTooLargeError, match="65000000 pixels"):
        await prepare_photo(create_photo("PNG", size=(side_px, side_px), mode="1"))


async def test_camera_jpeg_may_have_64_megapixels():
    assert open_photo(await prepare_photo(create_photo(size=(9248, 6936)))).size == (1024, 768)


@pytest.mark.parametrize(
    ("image_format", "save_options"),
    [("PNG", {}), ("WEBP", {"method": 0}), ("JPEG", {"subsampling": "4:4:4"})],
)
async def test_photo_that_is_decoded_at_full_size_may_have_13_megapixels(
    image_format, save_options
):
    with pytest.raises(PayloadTooLargeError, match="13000000 pixels"):
        await prepare_photo(create_photo(image_format, size=(4000, 3251), **save_options))


@for_each_format
async def test_truncated_photo_is_refused(image_format):
    photo = create_photo(image_format, size=(320, 240))

    with pytest.raises(InvalidPhotoError):
        await prepare_photo(photo[: len(photo) * 3 // 4])


@pytest.mark.parametrize(
    "content", [b"", b"%PDF-1.7", create_photo("TIFF")], ids=["empty", "pdf", "tiff"]
)
async def test_other_content_is_refused(content):
    with pytest.raises(InvalidPhotoError):
        await prepare_photo(content)


@pytest.mark.filterwarnings("ignore::UserWarning")
async def test_corrupt_exif_never_causes_a_server_error():
    exif = Image.Exif()
    exif.update(
        {ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Apple", ExifTags.Base.XResolution: 72}
    )
    photo = create_photo(exif=exif.tobytes())
    corrupt_photos = [
        photo[:index] + bytes([value]) + photo[index + 1 :]
        for index in range(30, 90)
        for value in (0, 2, 3)
    ]

    results = await asyncio.gather(*map(prepare_photo, corrupt_photos), return_exceptions=True)

    assert {type(result) for result in results} == {bytes, InvalidPhotoError}
