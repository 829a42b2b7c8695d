import random
import re
from datetime import timedelta
from io import BytesIO

import pytest
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from PIL import ExifTags, Image, ImageCms

from tests.helpers import get_error
from trato.accounts.tests.factories import UserFactory
from trato.marketplace.models import Photo
from trato.marketplace.tasks.listings import delete_unattached_photos
from trato.marketplace.tests.factories import ListingFactory, PhotoFactory


@pytest.fixture
def upload_photo(create_client):
    client = create_client(UserFactory())

    def post_file(content):
        file = SimpleUploadedFile("laura-gomez.jpg", content)
        return client.post("/photos", {"file": file}, format="multipart")

    return post_file


def encode_image(image=None, image_format="JPEG", **options):
    buffer = BytesIO()
    (image or Image.new("RGB", (400, 300), "red")).save(buffer, image_format, **options)
    return buffer.getvalue()


def open_stored_image(field_name):
    with getattr(Photo.objects.get(), field_name).open() as file:
        return Image.open(BytesIO(file.read()))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_supported_format_is_accepted(upload_photo, image_format):
    assert upload_photo(encode_image(image_format=image_format)).status_code == 201


def test_mpo_is_accepted(upload_photo):
    content = encode_image(None, "MPO", save_all=True, append_images=[Image.new("RGB", (40, 30))])

    assert upload_photo(content).status_code == 201


@pytest.mark.parametrize("mode", ["1", "L", "LA", "P", "I;16", "RGBA"])
def test_png_colour_mode_is_accepted(upload_photo, mode):
    assert upload_photo(encode_image(Image.new(mode, (3400, 30)), "PNG")).status_code == 201


def test_urls_have_random_names(upload_photo):
    photo = upload_photo(encode_image()).json()

    assert re.fullmatch(r"http://testserver/media/photos/[0-9a-f]{32}\.jpg", photo["url"])
    assert re.fullmatch(r"http://testserver/media/photos/\w{32}\.webp", photo["thumbnail_url"])


@pytest.mark.parametrize("field_name", ["image", "thumbnail"])
def test_photo_is_stored_upright(upload_photo, field_name):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    upload_photo(encode_image(exif=exif))

    assert open_stored_image(field_name).size == (300, 400)


def test_photo_with_a_mistyped_exif_tag_is_stored_upright(upload_photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Software] = "Camera"
    # Renumbers Software (0x0131), a text, as XResolution (0x011A), which must be a rational.
    exif_bytes = exif.tobytes().replace(b"\x01\x31", b"\x01\x1a")

    upload_photo(encode_image(exif=exif_bytes))

    assert open_stored_image("image").size == (300, 400)


@pytest.mark.parametrize("field_name", ["image", "thumbnail"])
def test_metadata_is_removed(upload_photo, field_name):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    upload_photo(encode_image(exif=exif, comment="Laura", xmp=b"Laura", icc_profile=icc_profile))

    assert not open_stored_image(field_name).info.keys() & {"exif", "comment", "xmp", "icc_profile"}


def test_large_photo_is_reduced_to_both_sizes(upload_photo):
    upload_photo(encode_image(Image.new("RGB", (4000, 3000))))

    assert open_stored_image("image").size == (1600, 1200)
    assert open_stored_image("thumbnail").size == (800, 600)


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((3001, 4001), (1200, 1600)), ((8000, 2), (1600, 1)), ((3199, 2399), (1600, 1200))],
)
def test_jpeg_of_any_shape_keeps_the_full_edge(upload_photo, size, expected_size):
    upload_photo(encode_image(Image.new("RGB", size)))

    assert open_stored_image("image").size == expected_size


def test_thumbnail_of_random_noise_is_under_50_kb(upload_photo):
    noise = Image.frombytes("RGB", (800, 800), random.Random(1).randbytes(800 * 800 * 3))

    upload_photo(encode_image(noise, "PNG"))

    assert Photo.objects.get().thumbnail.size < 50_000


def test_transparency_becomes_white(upload_photo):
    upload_photo(encode_image(Image.new("RGBA", (40, 30)), "PNG"))

    assert open_stored_image("image").getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"%PDF-1.7", b"<svg/>", encode_image(image_format="GIF"), encode_image()[:900]],
    ids=["pdf", "svg", "gif", "truncated_jpeg"],
)
def test_other_content_is_rejected(upload_photo, content):
    assert get_error(upload_photo(content)) == (400, "invalid_image", "file")


def test_file_over_15_mb_is_rejected(upload_photo):
    content = encode_image().ljust(15 * 1024 * 1024 + 1, b"\0")

    assert get_error(upload_photo(content)) == (400, "photo_too_large", "file")


@pytest.mark.parametrize("size", [(10_000, 5001), (14_000, 14_000)])
def test_image_over_50_megapixels_is_rejected_from_its_header(upload_photo, size):
    header = encode_image(Image.new("1", size), "PNG", compress_level=1)[:100]

    assert get_error(upload_photo(header)) == (400, "photo_too_many_pixels", "file")


def test_uploads_are_rate_limited(upload_photo, settings):
    settings.RATE_LIMITS = {"photo_upload": (1, 3600)}
    upload_photo(encode_image())

    assert upload_photo(encode_image()).status_code == 429


def test_guest_cannot_upload(guest_client):
    assert guest_client.post("/photos", {}, format="multipart").status_code == 401


def test_cleanup_deletes_only_unattached_photos_older_than_one_day(db):
    PhotoFactory(created_at=timezone.now() - timedelta(hours=25))
    recent_photo = PhotoFactory(created_at=timezone.now() - timedelta(hours=23))
    attached_photo = PhotoFactory(
        created_at=timezone.now() - timedelta(hours=25), listing=ListingFactory()
    )

    delete_unattached_photos()

    assert set(Photo.objects.all()) == {recent_photo, attached_photo}


def test_cleanup_deletes_files_only_after_commit(upload_photo, django_capture_on_commit_callbacks):
    upload_photo(encode_image())
    Photo.objects.update(created_at=timezone.now() - timedelta(days=2))

    with django_capture_on_commit_callbacks(execute=True):
        delete_unattached_photos()
        assert len(default_storage.listdir("photos")[1]) == 2

    assert default_storage.listdir("photos")[1] == []
