"""Generates media fixtures."""

import io
import subprocess

from PIL import ExifTags, Image

RED = (255, 0, 0)
BLUE = (0, 0, 255)


def draw_marked_image(size=(120, 80)):
    """Return a blue image whose top-left quarter is red, which reveals a rotation or a flip."""
    image = Image.new("RGB", size, BLUE)
    image.paste(RED, (0, 0, size[0] // 2, size[1] // 2))
    return image


def encode_image(image=None, image_format="JPEG", **options):
    buffer = io.BytesIO()
    (image or draw_marked_image()).save(buffer, image_format, **options)
    return buffer.getvalue()


def build_exif(*, orientation=1, location=None, local_time=None, utc_offset=None):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    if location:
        lat, lng = location
        exif[ExifTags.IFD.GPSInfo] = {
            ExifTags.GPS.GPSLatitudeRef: "S" if lat < 0 else "N",
            ExifTags.GPS.GPSLatitude: (abs(lat), 0, 0),
            ExifTags.GPS.GPSLongitudeRef: "W" if lng < 0 else "E",
            ExifTags.GPS.GPSLongitude: (abs(lng), 0, 0),
        }
    if local_time:
        times = {
            ExifTags.Base.DateTimeOriginal: local_time,
            ExifTags.Base.OffsetTimeOriginal: utc_offset,
        }
        exif[ExifTags.IFD.Exif] = {tag: value for tag, value in times.items() if value}
    return exif.tobytes()


def read_top_left_color(image_bytes):
    image = Image.open(io.BytesIO(image_bytes)).convert("RGB")
    return image.getpixel((image.width // 4, image.height // 4))


def run_ffmpeg(*arguments):
    subprocess.run(["ffmpeg", "-v", "error", "-y", *map(str, arguments)], check=True)


def generate_video(path, *output_arguments, size="320x180", rate=30, seconds=1):
    source = f"testsrc2=size={size}:rate={rate}:duration={seconds}"
    run_ffmpeg("-f", "lavfi", "-i", source, "-preset", "ultrafast", *output_arguments, path)
    return path


def set_video_rotation(path, degrees):
    subprocess.run(
        ["exiftool", "-q", "-overwrite_original", f"-Rotation={degrees}", path], check=True
    )
