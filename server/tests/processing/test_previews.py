import io

import pytest
from PIL import Image

from tests.support.clients import get_problem
from tests.support.media import (
    RED,
    build_exif,
    draw_marked_image,
    encode_image,
    generate_video,
    read_top_left_color,
    set_video_rotation,
)

# The transposition by which a camera stores an upright scene under each EXIF orientation.
STORED_TRANSPOSITIONS = {
    1: None,
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def approximate_color(color):
    return pytest.approx(color, abs=12)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "TIFF"])
@pytest.mark.parametrize("orientation", STORED_TRANSPOSITIONS)
async def test_photo_is_upright_in_every_orientation(
    process_file, fetch_thumbnail, image_format, orientation
):
    scene = draw_marked_image((120, 80))
    transposition = STORED_TRANSPOSITIONS[orientation]
    stored = scene if transposition is None else scene.transpose(transposition)

    asset = await process_file(
        encode_image(stored, image_format, exif=build_exif(orientation=orientation))
    )

    assert (asset["width"], asset["height"]) == (120, 80)
    assert read_top_left_color(await fetch_thumbnail(asset)) == approximate_color(RED)


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected"),
    [
        ("CMYK", (0, 255, 255, 0), "JPEG", RED),
        ("RGBA", (0, 255, 0, 0), "PNG", (255, 255, 255)),
        ("I;16", 32768, "PNG", (128, 128, 128)),
    ],
)
async def test_thumbnail_has_the_displayed_color(
    process_file, fetch_thumbnail, mode, color, image_format, expected
):
    asset = await process_file(encode_image(Image.new(mode, (32, 32), color), image_format))

    assert read_top_left_color(await fetch_thumbnail(asset)) == approximate_color(expected)


async def test_thumbnail_of_a_large_photo_is_small(process_file, fetch_thumbnail):
    asset = await process_file(encode_image(draw_marked_image((4032, 3024))))

    assert Image.open(io.BytesIO(await fetch_thumbnail(asset))).size == (504, 378)


async def test_rotated_video_has_a_portrait_thumbnail(process_file, fetch_thumbnail, tmp_path):
    video = generate_video(tmp_path / "video.mp4", size="320x180")
    set_video_rotation(video, 90)

    asset = await process_file(video.read_bytes(), mime="video/mp4")

    thumbnail = Image.open(io.BytesIO(await fetch_thumbnail(asset)))
    assert (asset["width"], asset["height"]) == thumbnail.size == (180, 320)


async def test_pdf_thumbnail_is_its_first_page(process_file, fetch_thumbnail):
    asset = await process_file(encode_image(image_format="PDF"), mime="application/pdf")

    assert read_top_left_color(await fetch_thumbnail(asset)) == approximate_color(RED)


async def test_rotated_heic_converts_to_an_upright_full_size_jpeg(field, process_file):
    stored = draw_marked_image((3000, 200)).transpose(STORED_TRANSPOSITIONS[6])
    asset = await process_file(encode_image(stored, "HEIF", exif=build_exif(orientation=6)))

    jpeg = (await field.get(f"/assets/{asset['id']}/jpeg")).content

    assert Image.open(io.BytesIO(jpeg), formats=["JPEG"]).size == (3000, 200)
    assert read_top_left_color(jpeg) == approximate_color(RED)


async def test_photo_wider_than_jpeg_allows_has_no_full_size_jpeg(field, process_file):
    asset = await process_file(encode_image(Image.new("RGB", (65_501, 2)), "PNG"))

    response = await field.get(f"/assets/{asset['id']}/jpeg")

    assert get_problem(response) == (404, "preview_not_found")
