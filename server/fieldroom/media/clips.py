"""Cuts an exact range of frames. Stream copy would keep frames from outside the range."""

from pathlib import Path

from fieldroom.media.commands import build_input_arguments
from fieldroom.media.videos import (
    VideoInfo,
    build_h264_arguments,
    build_sdr_filter,
    scale_to_even_size,
)

# Demuxers seek by decoding time, which precedes presentation time by the reordering delay.
SEEK_MARGIN_FRAMES = 8
CONSTANT_RATE_FACTOR = 18
AUDIO_KBPS = 160


def build_seek_arguments(video: VideoInfo, in_frame: int) -> list[str]:
    if in_frame <= SEEK_MARGIN_FRAMES:
        return []
    seconds = video.convert_to_seconds(video.boundary_pts[in_frame - SEEK_MARGIN_FRAMES])
    return ["-noaccurate_seek", "-seek_timestamp", "1", "-ss", f"{seconds:.6f}"]


def build_audio_arguments(start_seconds: float, end_seconds: float) -> list[str]:
    filters = (
        f"atrim=start={start_seconds:.6f}:end={end_seconds:.6f},asetpts=PTS-{start_seconds:.6f}/TB"
    )
    return ["-map", "0:a:0", "-af", filters, "-c:a", "aac", "-b:a", f"{AUDIO_KBPS}k"]


def build_clip_arguments(source: Path, video: VideoInfo, frames: range, output: Path) -> list[str]:
    start_pts, end_pts = video.boundary_pts[frames.start], video.boundary_pts[frames.stop]
    last_frame_ticks = end_pts - video.boundary_pts[frames.stop - 1]
    filters = [
        f"trim=start_pts={start_pts}:end_pts={end_pts}",
        "setpts=PTS-STARTPTS",
        build_sdr_filter(video, *scale_to_even_size(video.size, 1)),
    ]
    audio_arguments = build_audio_arguments(
        video.convert_to_seconds(start_pts), video.convert_to_seconds(end_pts)
    )
    return [
        *[*build_seek_arguments(video, frames.start), "-copyts", *build_input_arguments(source)],
        *["-map", "0:V:0", "-vf", ",".join(filters)],
        *["-fps_mode", "passthrough", "-enc_time_base:v", str(video.time_base)],
        *[*build_h264_arguments(video.fps), "-crf", str(CONSTANT_RATE_FACTOR)],
        # MP4 uses only the last packet's duration. Without B-frames that packet is the last frame.
        *["-bf", "0", "-bsf:v", f"setts=duration={last_frame_ticks}"],
        *(audio_arguments if video.has_audio else []),
        *["-map_metadata", "-1", "-map_chapters", "-1", "-movflags", "+faststart"],
        *["-f", "mp4", str(output)],
    ]
