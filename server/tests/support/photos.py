from io import BytesIO

from PIL import Image


def create_photo(image_format="JPEG", *, size=(64, 48), mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


def open_photo(photo):
    return Image.open(BytesIO(photo))
