"""Generates videos whose content identifies each frame, and decodes the server's output."""

import json
import re
import subprocess
from array import array
from urllib.parse import urljoin

from PIL import Image

from tests.support.media import run_ffmpeg, set_video_rotation

NUMBER_BIT_COUNT = 10
STRIPE_WIDTH = 16
SAMPLE_RATE = 8000
# Irregular timestamps in ticks of 1/600 s: the nominal rate is 600 and the average 7.4.
VARIABLE_RATE = "variable"
VARIABLE_RATE_FILTER = "settb=1/600,setpts='81*N+mod(37*N*N,79)'"
VARIABLE_RATE_SECONDS = [(81 * index + 37 * index**2 % 79) / 600 for index in range(90)]
# In an HLG signal this grey is diffuse white, which looks dull unless it is tone-mapped.
HLG_WHITE = (191, 191, 191)


def generate_numbered_video(path, *, rate="30", frame_count=90):
    """Draw each frame's index as binary stripes. The GOPs are open and have B-frames."""
    is_variable = rate == VARIABLE_RATE
    filters = [
        f"color=size={NUMBER_BIT_COUNT * STRIPE_WIDTH}x16:rate={30 if is_variable else rate}",
        f"geq=lum='255*mod(floor(N/pow(2,floor(X/{STRIPE_WIDTH}))),2)':cb=128:cr=128",
        *([VARIABLE_RATE_FILTER] if is_variable else []),
    ]
    run_ffmpeg(
        *["-f", "lavfi", "-i", ",".join(filters), "-frames:v", frame_count],
        *["-fps_mode", "passthrough", "-enc_time_base", "-1", "-pix_fmt", "yuv420p"],
        *["-x264-params", "keyint=25:scenecut=0:bframes=3:b-adapt=0:open-gop=1", path],
    )
    return path


def generate_flash_and_beep_video(path, *, at_seconds, video_filter="null"):
    """The picture turns white, and a tone starts, at `at_seconds` of 5."""
    picture = f"color=size=64x64:rate=30,negate=enable='gte(t,{at_seconds})',{video_filter}"
    sound = f"aevalsrc='gte(t,{at_seconds})*sin(880*PI*t)'"
    run_ffmpeg(
        *["-f", "lavfi", "-i", picture, "-f", "lavfi", "-i", sound],
        *["-t", 5, "-fps_mode", "passthrough", path],
    )
    return path


def generate_portrait_hlg_video(path):
    """10-bit HEVC, stored sideways, with a timecode track. Upright, its top left is white."""
    image = Image.new("RGB", (96, 160))
    image.paste(HLG_WHITE, (0, 0, 48, 80))
    image.transpose(Image.Transpose.ROTATE_90).save(path.with_suffix(".png"))
    run_ffmpeg(
        *["-loop", 1, "-i", path.with_suffix(".png"), "-f", "lavfi", "-i", "sine", "-t", 0.5],
        *["-c:v", "libx265", "-x265-params", "log-level=none", "-pix_fmt", "yuv420p10le"],
        *["-color_primaries", "bt2020", "-color_trc", "arib-std-b67", "-colorspace", "bt2020nc"],
        *["-timecode", "00:00:00:00", path],
    )
    set_video_rotation(path, 90)
    return path


def decode_media(path, *output_arguments):
    arguments = ["ffmpeg", "-v", "error", "-i", path, *output_arguments, "pipe:1"]
    return subprocess.run(arguments, check=True, capture_output=True).stdout


def read_luma_rows(path, width):
    """Return each frame reduced to one row of `width` luma values."""
    pixels = decode_media(
        path,
        *["-vf", f"scale={width}:1:flags=area", "-fps_mode", "passthrough"],
        *["-pix_fmt", "gray", "-f", "rawvideo"],
    )
    return [pixels[offset : offset + width] for offset in range(0, len(pixels), width)]


def read_frame_numbers(path):
    return [
        sum(1 << bit for bit, luma in enumerate(row) if luma > 127)
        for row in read_luma_rows(path, NUMBER_BIT_COUNT)
    ]


def read_first_frame(path):
    """Return the first frame as PNG bytes."""
    return decode_media(path, "-frames:v", "1", "-c:v", "png", "-f", "image2pipe")


def probe_stream(path, specifier="v:0"):
    arguments = [
        *["ffprobe", "-v", "error", "-of", "json", "-select_streams", specifier],
        *["-show_streams", "-show_entries", "packet=pts_time", path],
    ]
    report = json.loads(subprocess.run(arguments, check=True, capture_output=True).stdout)
    timestamps = sorted(float(packet["pts_time"]) for packet in report["packets"])
    return report["streams"][0] | {"timestamps": timestamps}


def measure_beep_delay(path):
    """Return the seconds by which the tone follows the first white frame."""
    flash_index = next(index for index, [luma] in enumerate(read_luma_rows(path, 1)) if luma > 127)
    samples = array("h", decode_media(path, "-ac", "1", "-ar", str(SAMPLE_RATE), "-f", "s16le"))
    beep_index = next(index for index, sample in enumerate(samples) if abs(sample) > 8000)
    beep_seconds = float(probe_stream(path, "a:0")["start_time"]) + beep_index / SAMPLE_RATE
    return beep_seconds - probe_stream(path)["timestamps"][flash_index]


async def list_playlist_urls(client, playlist_url):
    playlist = (await client.get(playlist_url)).raise_for_status().text
    return [urljoin(playlist_url, uri) for uri in re.findall(r"^[^#\n]+", playlist, re.MULTILINE)]


async def download_renditions(client, master_url, output_directory):
    """Return one file for each rendition, which holds its concatenated segments."""
    paths = []
    for index, playlist_url in enumerate(await list_playlist_urls(client, master_url)):
        segments = [
            (await client.get(url)).raise_for_status().content
            for url in await list_playlist_urls(client, playlist_url)
        ]
        paths.append(output_directory / f"rendition{index}.ts")
        paths[-1].write_bytes(b"".join(segments))
    return paths
