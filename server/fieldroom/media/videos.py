import io
import json
from bisect import bisect_left
from dataclasses import dataclass
from fractions import Fraction
from pathlib import Path
from typing import Any

from PIL import Image

from fieldroom.media.commands import build_input_arguments, run_media_command
from fieldroom.media.errors import UnreadableMediaError

HDR_TRANSFERS = {"arib-std-b67", "smpte2084"}
TONE_MAP_FILTER = (
    "zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709,"
    "tonemap=mobius:desat=0,zscale=t=bt709:m=bt709:r=tv,format=yuv420p"
)

Size = tuple[int, int]


@dataclass(frozen=True)
class VideoInfo:
    """Stored beside each original, so a new field needs a default."""

    # The size as displayed, after rotation.
    width: int
    height: int
    codec: str
    is_hdr: bool
    has_audio: bool
    time_base: Fraction
    # The ascending PTS of every frame, followed by the PTS at which the last frame ends.
    boundary_pts: list[int]

    @property
    def size(self) -> Size:
        return self.width, self.height

    @property
    def frame_count(self) -> int:
        return len(self.boundary_pts) - 1

    @property
    def duration_seconds(self) -> float:
        return self.measure_seconds(range(self.frame_count))

    @property
    def duration_ms(self) -> int:
        return round(self.duration_seconds * 1000)

    @property
    def fps(self) -> float:
        """The average rate: the nominal rate of a variable-rate video can be far higher."""
        return self.frame_count / self.duration_seconds

    def convert_to_seconds(self, pts: int) -> float:
        return pts * self.time_base.numerator / self.time_base.denominator

    def measure_seconds(self, frames: range) -> float:
        tick_count = self.boundary_pts[frames.stop] - self.boundary_pts[frames.start]
        return self.convert_to_seconds(tick_count)

    def find_nearest_boundary(self, seconds: float) -> int:
        """Return the index, from 0 to `frame_count`, of the boundary nearest to `seconds`."""
        next_index = bisect_left(
            self.boundary_pts, seconds, 1, self.frame_count, key=self.convert_to_seconds
        )
        return min(
            (next_index - 1, next_index),
            key=lambda index: abs(self.convert_to_seconds(self.boundary_pts[index]) - seconds),
        )


def probe_video(path: Path) -> VideoInfo:
    output = run_media_command(
        [
            *["ffprobe", "-v", "error", "-of", "json=compact=1", "-show_streams"],
            *["-show_entries", "packet=stream_index,pts,duration,flags"],
            *build_input_arguments(path),
        ]
    )
    report = json.loads(output)
    streams = [stream for stream in report["streams"] if not stream["disposition"]["attached_pic"]]
    video = next((stream for stream in streams if stream.get("codec_type") == "video"), None)
    audio = next((stream for stream in streams if stream.get("codec_type") == "audio"), None)
    if video is None or "codec_name" not in video:
        raise UnreadableMediaError("The file has no video stream with a known codec.")
    rotation = sum(data.get("rotation", 0) for data in video.get("side_data_list", []))
    is_sideways = rotation % 180 == 90
    return VideoInfo(
        width=video["height" if is_sideways else "width"],
        height=video["width" if is_sideways else "height"],
        codec=video["codec_name"],
        is_hdr=video.get("color_transfer") in HDR_TRANSFERS,
        has_audio=audio is not None and "codec_name" in audio,
        time_base=Fraction(video["time_base"]),
        boundary_pts=list_frame_boundaries(video, report.get("packets", [])),
    )


def list_frame_boundaries(stream: dict[str, Any], packets: list[dict[str, Any]]) -> list[int]:
    # An edit list marks the packets that it cuts with the discard flag.
    durations_by_pts = {
        packet["pts"]: packet.get("duration") or 1
        for packet in packets
        if packet["stream_index"] == stream["index"]
        and "pts" in packet
        and "D" not in packet["flags"]
    }
    if not durations_by_pts:
        raise UnreadableMediaError("The file has no video frames.")
    frame_pts = sorted(durations_by_pts)
    end_pts = frame_pts[0] + stream.get("duration_ts", 0)
    if end_pts <= frame_pts[-1]:
        # WebM and fragmented MP4 files record no stream duration.
        end_pts = frame_pts[-1] + durations_by_pts[frame_pts[-1]]
    return [*frame_pts, end_pts]


def scale_to_even_size(size: Size, scale: float) -> Size:
    """Round down to the even sizes that 4:2:0 chroma subsampling requires."""
    width, height = (max(round(edge * scale) // 2, 1) * 2 for edge in size)
    return width, height


def build_sdr_filter(video: VideoInfo, width: int, height: int) -> str:
    """Return the filters that give 8-bit, limited-range SDR frames of `width` by `height`."""
    if video.is_hdr:
        return f"scale={width}:{height},{TONE_MAP_FILTER}"
    return f"scale={width}:{height}:out_range=tv,format=yuv420p"


def build_h264_arguments(fps: float) -> list[str]:
    # x264 derives the level from `fps`, and phones reject the level of a nominal 1000 fps.
    return ["-c:v", "libx264", "-preset", "veryfast", "-x264-params", f"fps={max(round(fps), 1)}"]


def decode_first_frame(path: Path, video: VideoInfo, max_long_edge: int) -> Image.Image:
    size = scale_to_even_size(video.size, min(max_long_edge / max(video.size), 1))
    output = run_media_command(
        [
            *["ffmpeg", "-v", "error", *build_input_arguments(path)],
            *["-map", "0:V:0", "-frames:v", "1", "-vf", build_sdr_filter(video, *size)],
            *["-pix_fmt", "rgb24", "-c:v", "ppm", "-f", "image2pipe", "pipe:1"],
        ]
    )
    if not output:
        raise UnreadableMediaError("ffmpeg decoded no frame.")
    return Image.open(io.BytesIO(output))
