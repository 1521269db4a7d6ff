"""The ffmpeg command and the master playlist of a live stream's adaptive HLS."""

from dataclasses import dataclass
from pathlib import Path

FRAME_RATE = 30
# Players stay about three segments behind, so the segment length sets the latency.
FRAMES_PER_SEGMENT = 20
AUDIO_BITRATE = 64_000


@dataclass(frozen=True)
class LiveRendition:
    long_edge: int
    video_bitrate: int


LIVE_RENDITIONS = [LiveRendition(1280, 2_200_000), LiveRendition(480, 300_000)]


def build_live_master_playlist(*, has_video: bool) -> str:
    variants = [f'BANDWIDTH={AUDIO_BITRATE},CODECS="mp4a.40.2"']
    if has_video:
        variants = [
            f'BANDWIDTH={rendition.video_bitrate + AUDIO_BITRATE},CODECS="avc1.42c020,mp4a.40.2"'
            for rendition in LIVE_RENDITIONS
        ]
    entries = [
        f"#EXT-X-STREAM-INF:{variant}\n{index}.m3u8\n" for index, variant in enumerate(variants)
    ]
    return "".join(["#EXTM3U\n#EXT-X-INDEPENDENT-SEGMENTS\n", *entries])


def build_video_arguments(audio_source: str) -> list[str]:
    """Encode every rendition: a publisher's resolution varies and its keyframes are 2 s apart."""
    arguments = []
    for index, rendition in enumerate(LIVE_RENDITIONS):
        edge, bitrate = rendition.long_edge, str(rendition.video_bitrate)
        scale = f"scale={edge}:{edge}:force_original_aspect_ratio=decrease:force_divisible_by=2"
        arguments += [
            *["-map", "0:v:0", "-map", audio_source],
            *[f"-filter:v:{index}", f"{scale}:flags=fast_bilinear", f"-b:v:{index}", bitrate],
            *[f"-maxrate:v:{index}", bitrate, f"-bufsize:v:{index}", bitrate],
        ]
    stream_map = " ".join(f"v:{index},a:{index}" for index in range(len(LIVE_RENDITIONS)))
    return [
        *arguments,
        *["-c:v", "libx264", "-preset", "ultrafast", "-tune", "zerolatency", "-threads", "1"],
        *["-pix_fmt", "yuv420p", "-r", str(FRAME_RATE), "-fps_mode", "cfr"],
        *["-g", str(FRAMES_PER_SEGMENT), "-sc_threshold", "0", "-var_stream_map", stream_map],
    ]


def build_track_arguments(*, has_audio: bool, has_video: bool) -> list[str]:
    if not has_video:
        return ["-map", "0:a:0", "-var_stream_map", "a:0"]
    if not has_audio:
        return ["-f", "lavfi", "-i", "anullsrc", "-shortest", *build_video_arguments("1")]
    return build_video_arguments("0:a:0")


def build_live_hls_command(
    rtsp_url: str, output_directory: Path, *, has_audio: bool, has_video: bool
) -> list[str]:
    """A restarted command continues the playlists in `output_directory` after a discontinuity."""
    flags = "append_list+delete_segments+independent_segments+omit_endlist+temp_file"
    return [
        *["ffmpeg", "-v", "fatal", "-nostdin", "-progress", "pipe:1"],
        # Frame threads and frame rate probing would each delay the output.
        *["-threads", "1", "-fpsprobesize", "0", "-rtsp_transport", "tcp", "-i", rtsp_url],
        *build_track_arguments(has_audio=has_audio, has_video=has_video),
        *["-c:a", "aac", "-b:a", str(AUDIO_BITRATE), "-ac", "1", "-af", "aresample=async=1"],
        *["-f", "hls", "-hls_time", f"{FRAMES_PER_SEGMENT * 1000 // FRAME_RATE}ms"],
        *["-hls_list_size", "12", "-hls_delete_threshold", "12", "-hls_flags", flags],
        *["-hls_segment_filename", str(output_directory / "%v-%d.ts")],
        str(output_directory / "%v.m3u8"),
    ]
