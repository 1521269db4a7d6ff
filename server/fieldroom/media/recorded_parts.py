"""Joins the files that MediaMTX recorded of one stream into one video."""

import json
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from fieldroom.media.commands import build_input_arguments, run_media_command
from fieldroom.media.errors import UnreadableMediaError
from fieldroom.media.videos import Size, scale_to_even_size

FRAME_RATE = 30
LONG_EDGE = 1280
AUDIO_ONLY_SIZE = (640, 360)
BACKGROUND_COLOR = "0x1C1C1E"
RENDER_TIMEOUT_SECONDS = 12 * 3600
VIDEO_ENCODING = ["-c:v", "libx264", "-preset", "veryfast", "-g", "60", "-pix_fmt", "yuv420p"]
MP4_ENCODING = ["-c:a", "aac", "-movflags", "+faststart"]


@dataclass(frozen=True)
class TimedMedia:
    """A media file and when it was captured, in Unix seconds."""

    path: Path
    start_time: float
    end_time: float
    # None when no picture was captured.
    size: Size | None
    has_audio: bool = True


def probe_part(path: Path, start_time: float) -> TimedMedia:
    entries = "format=duration:stream=codec_type,width,height,nb_read_packets"
    command = ["ffprobe", "-v", "error", "-of", "json", "-count_packets", "-show_entries", entries]
    report = json.loads(run_media_command([*command, *build_input_arguments(path)]))
    duration = float(report["format"].get("duration", 0))
    if duration < 1 / FRAME_RATE:
        raise UnreadableMediaError(f"{path.name} holds no media.")
    # While the camera is paused, MediaMTX declares a video track that has no packets.
    streams = {
        stream["codec_type"]: stream for stream in report["streams"] if "nb_read_packets" in stream
    }
    video = streams.get("video")
    size = (video["width"], video["height"]) if video else None
    return TimedMedia(path, start_time, start_time + duration, size, "audio" in streams)


def build_fit_filter(size: Size) -> str:
    width, height = size
    return (
        f"scale={width}:{height}:force_original_aspect_ratio=decrease:force_divisible_by=2,"
        f"pad={width}:{height}:-1:-1:{BACKGROUND_COLOR},setsar=1"
    )


def build_background_source(size: Size) -> str:
    return f"color={BACKGROUND_COLOR}:size={size[0]}x{size[1]}:rate={FRAME_RATE}"


def normalise_part(part: TimedMedia, size: Size, frame_count: int, output_path: Path) -> None:
    """Encode `part` at `size`, extended to `frame_count` with its last frame and silence."""
    # By default, `fps` drops a short last frame, which may be the only one.
    rate_filter = f"fps={FRAME_RATE}:eof_action=pass"
    video_filter = f"{rate_filter},{build_fit_filter(size)},tpad=stop=-1:stop_mode=clone"
    run_media_command(
        [
            *["ffmpeg", "-v", "error", *build_input_arguments(part.path)],
            *["-f", "lavfi", "-i", build_background_source(size), "-f", "lavfi", "-i", "anullsrc"],
            *["-map", "0:v:0" if part.size else "1", "-map", "0:a:0" if part.has_audio else "2"],
            *["-vf", video_filter, "-fps_mode", "cfr", *VIDEO_ENCODING],
            # PCM has no encoder delay, which would add up over the parts.
            *["-af", "aresample=48000:async=1:first_pts=0,apad", "-ac", "1", "-c:a", "pcm_s16le"],
            *["-t", f"{frame_count / FRAME_RATE:.6f}", str(output_path)],
        ],
        RENDER_TIMEOUT_SECONDS,
    )


def join_parts(parts: list[TimedMedia], output_path: Path) -> TimedMedia:
    """Keep the gaps between `parts`, so that a position in the video maps to a capture time."""
    start_time, end_time = parts[0].start_time, parts[-1].end_time
    longest_parts = sorted(parts, key=lambda part: part.end_time - part.start_time, reverse=True)
    source_size = next((part.size for part in longest_parts if part.size), None)
    size = source_size and scale_to_even_size(source_size, LONG_EDGE / max(source_size))
    boundary_times = [*(part.start_time for part in parts), end_time]
    boundary_frames = [round((time - start_time) * FRAME_RATE) for time in boundary_times]
    with TemporaryDirectory(dir=output_path.parent) as directory:
        playlist = Path(directory, "parts.txt")
        playlist.write_text("".join(f"file {index}.mov\n" for index in range(len(parts))))
        for index, part in enumerate(parts):
            frame_count = max(boundary_frames[index + 1] - boundary_frames[index], 1)
            part_path = Path(directory, f"{index}.mov")
            normalise_part(part, size or AUDIO_ONLY_SIZE, frame_count, part_path)
        run_media_command(
            [
                *["ffmpeg", "-v", "error", "-y", "-f", "concat", "-i", str(playlist)],
                *["-c:v", "copy", *MP4_ENCODING, str(output_path)],
            ],
            RENDER_TIMEOUT_SECONDS,
        )
    return TimedMedia(output_path, start_time, end_time, size)
