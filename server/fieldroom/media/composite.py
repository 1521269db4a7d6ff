"""Renders the videos of a recording side by side, with their sound mixed."""

import math
from pathlib import Path

from fieldroom.media.commands import build_input_arguments, run_media_command
from fieldroom.media.recorded_parts import (
    AUDIO_ONLY_SIZE,
    MP4_ENCODING,
    RENDER_TIMEOUT_SECONDS,
    VIDEO_ENCODING,
    TimedMedia,
    build_background_source,
    build_fit_filter,
)
from fieldroom.media.videos import Size, scale_to_even_size

MAX_LONG_EDGE = 1920


def assign_cells(videos: list[TimedMedia]) -> dict[TimedMedia, int]:
    """Give each video with a picture the first grid cell that is free when it starts."""
    cells: dict[TimedMedia, int] = {}
    for video in sorted(videos, key=lambda video: video.start_time):
        if video.size:
            occupied = {cell for other, cell in cells.items() if other.end_time > video.start_time}
            cells[video] = min(set(range(len(videos))) - occupied)
    return cells


def build_grid_filters(videos: list[TimedMedia], start_time: float) -> tuple[list[str], Size]:
    """Return the filters that produce `[grid]`, and its size."""
    cells = assign_cells(videos)
    cell_count = max(cells.values(), default=0) + 1
    column_count = math.ceil(math.sqrt(cell_count))
    row_count = math.ceil(cell_count / column_count)
    source_size = next((video.size for video in videos if video.size), AUDIO_ONLY_SIZE)
    long_edge = max(source_size[0] * column_count, source_size[1] * row_count)
    width, height = scale_to_even_size(source_size, min(MAX_LONG_EDGE / long_edge, 1))
    grid_size = (width * column_count, height * row_count)

    filters = [f"{build_background_source(grid_size)}[layer0]"]
    for layer, (video, cell) in enumerate(cells.items()):
        row, column = divmod(cell, column_count)
        delay = f"setpts=PTS+{video.start_time - start_time:.3f}/TB"
        overlay = f"overlay={column * width}:{row * height}:eof_action=pass"
        filters += [
            f"[{videos.index(video)}:v]{build_fit_filter((width, height))},{delay}[cell{layer}]",
            f"[layer{layer}][cell{layer}]{overlay}[layer{layer + 1}]",
        ]
    return [*filters, f"[layer{len(cells)}]null[grid]"], grid_size


def build_mix_filters(videos: list[TimedMedia], start_time: float) -> list[str]:
    """Return the filters that produce `[mix]`."""
    delays = [
        f"[{index}:a]adelay={round((video.start_time - start_time) * 1000)}:all=1[audio{index}]"
        for index, video in enumerate(videos)
    ]
    labels = "".join(f"[audio{index}]" for index in range(len(videos)))
    return [*delays, f"{labels}amix={len(videos)}:normalize=0,alimiter=level=0[mix]"]


def render_composite(videos: list[TimedMedia], output_path: Path) -> TimedMedia:
    start_time = min(video.start_time for video in videos)
    end_time = max(video.end_time for video in videos)
    grid_filters, size = build_grid_filters(videos, start_time)
    run_media_command(
        [
            *["ffmpeg", "-v", "error", "-y"],
            *(argument for video in videos for argument in build_input_arguments(video.path)),
            *["-filter_complex", ";".join(grid_filters + build_mix_filters(videos, start_time))],
            *["-map", "[grid]", "-map", "[mix]", "-t", f"{end_time - start_time:.3f}"],
            *[*VIDEO_ENCODING, *MP4_ENCODING, str(output_path)],
        ],
        RENDER_TIMEOUT_SECONDS,
    )
    return TimedMedia(output_path, start_time, end_time, size)
