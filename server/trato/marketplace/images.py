"""Re-encodes an uploaded image into the two sizes that are served."""

import threading
from dataclasses import dataclass
from io import BytesIO
from typing import Any

from django.core.files import File
from PIL import ExifTags, Image, ImageOps

from trato.core.errors import InvalidFieldError

MAX_FILE_SIZE = 15 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
# The JPEG decoder also opens MPO, which many phone cameras write.
DECODER_NAMES = ("JPEG", "PNG", "WEBP")

ORIENTATION_TAG = ExifTags.Base.Orientation

FULL_EDGE = 1600
FULL_QUALITY = 82
THUMBNAIL_MAX_FILE_SIZE = 50_000
# (longest edge, WebP quality), best first. The last one fits even random noise.
THUMBNAIL_ENCODINGS = ((800, 62), (800, 42), (640, 42), (480, 36), (320, 30))

# A photo takes tens of megabytes while it is decoded, so a process decodes one at a time.
_decoder_lock = threading.Lock()


@dataclass(frozen=True)
class EncodedPhoto:
    full_jpeg: bytes
    thumbnail_webp: bytes


def encode_photo(file: File[bytes]) -> EncodedPhoto:
    """Return both sizes upright and without metadata, or raise 400."""
    if file.size > MAX_FILE_SIZE:
        raise _build_error("photo_too_large", f"file must be at most {MAX_FILE_SIZE} bytes.")
    with _decoder_lock:
        image = _decode_image(file)
        return EncodedPhoto(
            full_jpeg=_encode_image(image, "JPEG", quality=FULL_QUALITY),
            thumbnail_webp=_encode_thumbnail(image),
        )


def _decode_image(file: File[bytes]) -> Image.Image:
    too_many_pixels = _build_error(
        "photo_too_many_pixels", f"file must have at most {MAX_PIXEL_COUNT} pixels."
    )
    try:
        with Image.open(file, formats=DECODER_NAMES) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise too_many_pixels
            size = _fit_size(image.size, FULL_EDGE)
            # The JPEG decoder skips the detail that the resize drops.
            image.draft(None, size)
            canvas = _convert_to_rgb(image.resize(size, reducing_gap=1))
            # exif_transpose re-encodes every tag and raises on a mistyped one, so it gets only one.
            canvas.getexif()[ORIENTATION_TAG] = image.getexif().get(ORIENTATION_TAG)
            return ImageOps.exif_transpose(canvas)
    except Image.DecompressionBombError:
        raise too_many_pixels from None
    except (OSError, SyntaxError, ValueError):
        raise _build_error("invalid_image", "file is not a JPEG, PNG or WebP image.") from None


def _fit_size(size: tuple[int, int], max_edge: int) -> tuple[int, int]:
    """Shrink `size` to `max_edge`. Pillow's `thumbnail` can round a thin image's side to 0."""
    scale = min(1, max_edge / max(size))
    width, height = (max(1, round(side * scale)) for side in size)
    return width, height


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    """Copy the pixels onto a new white image, which carries none of the original's metadata."""
    canvas = Image.new("RGB", image.size, "white")
    mask = image.convert("RGBA") if image.has_transparency_data else None
    canvas.paste(image, mask=mask)
    return canvas


def _encode_thumbnail(image: Image.Image) -> bytes:
    for edge, quality in THUMBNAIL_ENCODINGS:
        thumbnail = image.resize(_fit_size(image.size, edge))
        content = _encode_image(thumbnail, "WEBP", quality=quality, method=2)
        if len(content) < THUMBNAIL_MAX_FILE_SIZE:
            break
    return content


def _encode_image(image: Image.Image, image_format: str, **options: Any) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def _build_error(code: str, detail: str) -> InvalidFieldError:
    return InvalidFieldError(field="file", code=code, detail=detail)
