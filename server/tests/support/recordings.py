from fieldroom.core.settings import get_settings
from fieldroom.recordings.rendering import list_parts
from tests.support.processes import wait_until
from tests.support.videos import decode_media

COLOR_NAMES = ["red", "green", "blue"]


async def wait_for_parts(stream, part_count=1):
    async def has_parts():
        directories = get_settings().media_directory.glob(f"recordings/*/*/{stream['id']}")
        return sum(len(list_parts(directory)) for directory in directories) >= part_count

    await wait_until(has_parts)


def list_colors(path, crop="iw:ih"):
    """Return the primary colours that fill the area `crop`, in order of appearance."""
    data = decode_media(
        path, "-vf", f"crop={crop},scale=1:1", "-pix_fmt", "rgb24", "-f", "rawvideo"
    )
    names = [COLOR_NAMES[index % 3] for index, value in enumerate(data) if value > 200]
    return list(dict.fromkeys(names))
