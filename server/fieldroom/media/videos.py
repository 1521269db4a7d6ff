import io
import json
from dataclasses import dataclass
from fractions import Fraction
from pathlib import Path

from PIL import Image

from fieldroom.media.commands import build_input_arguments, run_media_command
from fieldroom.media.errors import UnreadableMediaError

HDR_TRANSFERS = {"arib-std-b67", "smpte2084"}
TONE_MAP_FILTER = (
    "zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709,"
    "tonemap=mobius:desat=0,zscale=t=bt709:m=bt709:r=tv,format=yuv420p"
)


@dataclass(frozen=True)
class VideoInfo:
    # The size as displayed, after rotation.
    width: int
    height: int
    duration_ms: int
    # The average rate: the nominal rate of a variable-rate video can be far higher.
    fps: float
    frame_count: int
    is_hdr: bool


def probe_video(path: Path) -> VideoInfo:
    output = run_media_command(
        [
            *["ffprobe", "-v", "error", "-of", "json=compact=1", "-select_streams", "V:0"],
            *["-show_streams", "-show_entries", "packet=pts,duration,flags"],
            *build_input_arguments(path),
        ]
    )
    report = json.loads(output)
    # An edit list marks the packets that it cuts with the discard flag.
    packets = [
        packet
        for packet in report.get("packets", [])
        if "pts" in packet and "D" not in packet["flags"]
    ]
    if not packets:
        raise UnreadableMediaError("The file has no video frames.")
    [stream] = report["streams"]
    end_pts = max(packet["pts"] + packet.get("duration", 1) for packet in packets)
    # WebM and fragmented MP4 files record no stream duration.
    duration_ticks = stream.get("duration_ts") or end_pts - min(packet["pts"] for packet in packets)
    duration = duration_ticks * Fraction(stream["time_base"])
    rotation = sum(data.get("rotation", 0) for data in stream.get("side_data_list", []))
    is_sideways = rotation % 180 == 90
    return VideoInfo(
        width=stream["height" if is_sideways else "width"],
        height=stream["width" if is_sideways else "height"],
        duration_ms=round(duration * 1000),
        fps=float(len(packets) / duration),
        frame_count=len(packets),
        is_hdr=stream.get("color_transfer") in HDR_TRANSFERS,
    )


def decode_first_frame(path: Path, video: VideoInfo, max_long_edge: int) -> Image.Image:
    scale = min(max_long_edge / max(video.width, video.height), 1)
    filters = [f"scale={max(round(video.width * scale / 2), 1) * 2}:-2"]
    if video.is_hdr:
        filters.append(TONE_MAP_FILTER)
    output = run_media_command(
        [
            *["ffmpeg", "-v", "error", *build_input_arguments(path)],
            *["-map", "0:V:0", "-frames:v", "1", "-vf", ",".join(filters)],
            *["-pix_fmt", "rgb24", "-c:v", "ppm", "-f", "image2pipe", "pipe:1"],
        ]
    )
    if not output:
        raise UnreadableMediaError("ffmpeg decoded no frame.")
    return Image.open(io.BytesIO(output))
