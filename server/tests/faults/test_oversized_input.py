import json
import zlib
from io import BytesIO

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image, PngImagePlugin
from websockets.exceptions import ConnectionClosedError

from tests.helpers import get_error
from tests.services import TIMEOUT_SECONDS
from trato.accounts.tests.factories import UserFactory

MEGABYTE = 1024 * 1024


@pytest.fixture
def member_client(create_client):
    return create_client(UserFactory())


def upload_png(client, image, **options):
    buffer = BytesIO()
    image.save(buffer, "PNG", **options)
    file = SimpleUploadedFile("bomb.png", buffer.getvalue())
    return client.post("/photos", {"file": file}, format="multipart")


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
def test_small_png_of_100_megapixels_is_a_400(member_client):
    response = upload_png(member_client, Image.new("1", (10_000, 10_000)))

    assert get_error(response) == (400, "photo_too_many_pixels", "file")


def test_png_whose_text_expands_to_20_megabytes_is_a_400(member_client):
    metadata = PngImagePlugin.PngInfo()
    metadata.add_text("Comment", "a" * 20 * MEGABYTE, zip=True)

    response = upload_png(member_client, Image.new("1", (10, 10)), pnginfo=metadata)

    assert get_error(response) == (400, "invalid_image", "file")


def test_compressed_json_body_is_not_decompressed(guest_client):
    body = zlib.compress(json.dumps({"contact": "laura@example.com"}).encode() + b" " * MEGABYTE)

    response = guest_client.post(
        "/auth/request", body, content_type="application/json", HTTP_CONTENT_ENCODING="deflate"
    )

    assert get_error(response) == (400, "parse_error", None)


def test_multipart_body_over_16_megabytes_is_a_413(member_client):
    file = SimpleUploadedFile("photo.jpg", bytes(16 * MEGABYTE))

    response = member_client.post("/photos", {"file": file}, format="multipart")

    assert get_error(response) == (413, "body_too_large", None)


def test_multipart_body_of_1000_files_is_a_400(member_client):
    files = [SimpleUploadedFile("photo.jpg", b"x") for _ in range(1000)]

    response = member_client.post("/photos", {"file": files}, format="multipart")

    assert get_error(response) == (400, "parse_error", None)


def test_chunked_body_without_a_content_length_is_a_411(deployment):
    deployment.start_processes("http")
    chunks = iter([b'{"contact": ', b'"laura@example.com"}'])

    response = deployment.create_client().post(
        "/auth/request", content=chunks, headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (411, "length_required", None)


def test_compressed_frame_of_8_megabytes_closes_the_socket_unread(deployment):
    deployment.start_processes("live")
    socket = deployment.open_socket()

    with pytest.raises(ConnectionClosedError) as closure:  # noqa: PT012
        socket.send(" " * 8 * MEGABYTE)
        socket.recv(timeout=TIMEOUT_SECONDS)

    assert closure.value.rcvd.code == 1009
