"""A sample listing's photos: files from SAMPLE_PHOTO_DIRECTORY, or else an illustration."""

import os
from functools import cache
from io import BytesIO
from pathlib import Path

from django.utils.text import slugify
from PIL import Image

ILLUSTRATION_DIRECTORY = Path(__file__).parent / "illustrations"
# A 4:3 box around the front half of the vehicle, in the illustration's pixels.
CLOSE_UP_BOX = (20, 180, 820, 780)


def load_photo_contents(*, model_name: str, illustration_name: str) -> list[bytes]:
    return _read_sample_photos(model_name) or _build_illustration_views(illustration_name)


def _read_sample_photos(model_name: str) -> list[bytes]:
    directory = os.environ.get("SAMPLE_PHOTO_DIRECTORY")
    if not directory:
        return []
    paths = Path(directory).glob(f"{slugify(model_name)}_*.jpg")
    return [path.read_bytes() for path in sorted(paths)]


@cache
def _build_illustration_views(illustration_name: str) -> list[bytes]:
    with Image.open(ILLUSTRATION_DIRECTORY / f"{illustration_name}.webp") as image:
        return [_encode_jpeg(image), _encode_jpeg(image.crop(CLOSE_UP_BOX))]


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=95)
    return buffer.getvalue()
