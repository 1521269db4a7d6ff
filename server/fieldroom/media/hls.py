"""Plans the adaptive HLS renditions of a video file."""

from dataclasses import dataclass
from pathlib import Path

from fieldroom.media.commands import build_input_arguments
from fieldroom.media.videos import (
    VideoInfo,
    build_h264_arguments,
    build_sdr_filter,
    scale_to_even_size,
)

MASTER_PLAYLIST_NAME = "master.m3u8"
MAX_KBPS_BY_SHORT_EDGE = {360: 600, 720: 2400, 1080: 5000}
SEGMENT_SECONDS = 2
MAX_FPS = 60
CONSTANT_RATE_FACTOR = 23
AUDIO_KBPS = 96
AAC_PRIMING_SAMPLES = 1024


@dataclass(frozen=True)
class Rendition:
    width: int
    height: int
    max_kbps: int


def plan_renditions(video: VideoInfo) -> list[Rendition]:
    """Return the renditions in ascending size. None is larger than `video`."""
    source_short_edge = min(video.size)
    kbps_by_size: dict[tuple[int, int], int] = {}
    for short_edge, max_kbps in MAX_KBPS_BY_SHORT_EDGE.items():
        size = scale_to_even_size(video.size, min(short_edge / source_short_edge, 1))
        kbps_by_size.setdefault(size, max_kbps)
    return [Rendition(*size, max_kbps) for size, max_kbps in kbps_by_size.items()]


def build_video_graph(video: VideoInfo, renditions: list[Rendition]) -> str:
    """Decode and tone-map once, then scale to the outputs `[v0]`, `[v1]` and so on."""
    largest = renditions[-1]
    rate_filter = f"fps={MAX_FPS}," if round(video.fps) > MAX_FPS else ""
    sdr_filter = build_sdr_filter(video, largest.width, largest.height)
    split_labels = "".join(f"[s{index}]" for index in range(len(renditions)))
    scale_chains = [
        f"[s{index}]scale={rendition.width}:{rendition.height}[v{index}]"
        for index, rendition in enumerate(renditions)
    ]
    split_chain = f"[0:V:0]{rate_filter}{sdr_filter},split={len(renditions)}{split_labels}"
    return ";".join([split_chain, *scale_chains])


def build_audio_arguments(video: VideoInfo) -> list[str]:
    filters = [
        "aresample=48000:async=1:first_pts=0",
        # Players stall where one track ends before the other.
        f"apad=whole_dur={video.duration_seconds:.6f}",
        # The encoder's priming replaces these samples, so the first frame stays at time 0.
        f"atrim=start_sample={AAC_PRIMING_SAMPLES}",
    ]
    return ["-af", ",".join(filters), "-c:a", "aac", "-ac", "2", "-b:a", f"{AUDIO_KBPS}k"]


def build_hls_arguments(source: Path, video: VideoInfo, output_directory: Path) -> list[str]:
    """ffmpeg writes the master playlist as soon as every rendition has its first segment."""
    renditions = plan_renditions(video)
    stream_arguments = []
    variants = []
    for index, rendition in enumerate(renditions):
        stream_arguments += [
            *["-map", f"[v{index}]", *(["-map", "0:a:0"] if video.has_audio else [])],
            *[f"-maxrate:v:{index}", f"{rendition.max_kbps}k"],
            *[f"-bufsize:v:{index}", f"{rendition.max_kbps}k"],
        ]
        variants.append(f"v:{index},a:{index}" if video.has_audio else f"v:{index}")
    return [
        *build_input_arguments(source),
        *["-filter_complex", build_video_graph(video, renditions), *stream_arguments],
        *[*build_h264_arguments(min(video.fps, MAX_FPS)), "-crf", str(CONSTANT_RATE_FACTOR)],
        *["-fps_mode", "vfr", "-enc_time_base:v", "1/90000", "-sc_threshold", "0"],
        *["-force_key_frames", f"expr:gte(t,n_forced*{SEGMENT_SECONDS})"],
        *(build_audio_arguments(video) if video.has_audio else []),
        *["-map_metadata", "-1", "-f", "hls", "-hls_time", str(SEGMENT_SECONDS)],
        *["-hls_playlist_type", "event", "-hls_flags", "independent_segments+temp_file"],
        *["-var_stream_map", " ".join(variants), "-master_pl_name", MASTER_PLAYLIST_NAME],
        *["-hls_segment_filename", str(output_directory / "rendition%v-%d.ts")],
        str(output_directory / "rendition%v.m3u8"),
    ]
