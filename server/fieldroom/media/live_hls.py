"""The ffmpeg command and the master playlists of a live stream's adaptive HLS.

Rendition 0 is the sound alone. The video renditions follow it.
"""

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


def describe_variant(index: int, video_bitrate: int = 0) -> str:
    codecs = "avc1.42c020,mp4a.40.2" if video_bitrate else "mp4a.40.2"
    bandwidth = video_bitrate + AUDIO_BITRATE
    return f'#EXT-X-STREAM-INF:BANDWIDTH={bandwidth},CODECS="{codecs}"\n{index}.m3u8\n'


def build_live_master_playlist(*, has_video: bool) -> str:
    video_variants = [
        describe_variant(index, rendition.video_bitrate)
        for index, rendition in enumerate(LIVE_RENDITIONS, start=1)
    ]
    variants = video_variants if has_video else [describe_variant(0)]
    return "".join(["#EXTM3U\n#EXT-X-INDEPENDENT-SEGMENTS\n", *variants])


def build_rendition_arguments(renditions: list[LiveRendition], audio_source: str) -> list[str]:
    """Encode every rendition: a publisher's resolution varies and its keyframes are 2 s apart."""
    arguments = ["-map", audio_source]
    variants = ["a:0"]
    for index, rendition in enumerate(renditions):
        edge, bitrate = rendition.long_edge, str(rendition.video_bitrate)
        scale = f"scale={edge}:{edge}:force_original_aspect_ratio=decrease:force_divisible_by=2"
        variants.append(f"v:{index},a:{index + 1}")
        arguments += [
            *["-map", "0:v:0", "-map", audio_source],
            *[f"-filter:v:{index}", f"{scale}:flags=fast_bilinear", f"-b:v:{index}", bitrate],
            *[f"-maxrate:v:{index}", bitrate, f"-bufsize:v:{index}", bitrate],
        ]
    return [*arguments, "-var_stream_map", " ".join(variants)]


def build_input_script(rtsp_url: str) -> bytes:
    """Name the input in an ffconcat script, since a command line would expose its password."""
    url = rtsp_url.replace("'", "%27")
    return f"file '{url}'\noption rtsp_transport tcp\noption fpsprobesize 0\n".encode()


def build_live_hls_command(
    output_directory: Path, *, has_audio: bool, has_video: bool
) -> list[str]:
    """Return a command that reads the result of `build_input_script` from stdin.

    A restarted command continues the playlists in `output_directory` after a discontinuity.
    """
    renditions = LIVE_RENDITIONS if has_video else []
    flags = "append_list+delete_segments+independent_segments+omit_endlist+temp_file"
    return [
        *["ffmpeg", "-v", "fatal", "-nostdin", "-progress", "pipe:1"],
        # Frame threads and frame rate probing would each delay the output.
        *["-threads", "1", "-fpsprobesize", "0"],
        *["-f", "concat", "-safe", "0", "-protocol_whitelist", "pipe,tcp", "-i", "pipe:0"],
        *([] if has_audio else ["-f", "lavfi", "-i", "anullsrc", "-shortest"]),
        *build_rendition_arguments(renditions, audio_source="0:a:0" if has_audio else "1"),
        *["-c:v", "libx264", "-preset", "ultrafast", "-tune", "zerolatency", "-threads", "1"],
        *["-pix_fmt", "yuv420p", "-r", str(FRAME_RATE), "-fps_mode", "cfr"],
        *["-g", str(FRAMES_PER_SEGMENT), "-sc_threshold", "0"],
        *["-c:a", "aac", "-aac_coder", "fast", "-b:a", str(AUDIO_BITRATE), "-ac", "1"],
        *["-af", "aresample=async=1"],
        *["-f", "hls", "-hls_time", f"{FRAMES_PER_SEGMENT * 1000 // FRAME_RATE}ms"],
        *["-hls_list_size", "12", "-hls_delete_threshold", "12", "-hls_flags", flags],
        *["-hls_segment_filename", str(output_directory / "%v-%d.ts")],
        str(output_directory / "%v.m3u8"),
    ]
