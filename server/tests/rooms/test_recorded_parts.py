from fieldroom.media.recorded_parts import join_parts, probe_part
from fieldroom.media.videos import probe_video
from tests.support.media import generate_video


def test_joined_video_keeps_a_five_second_gap_between_parts_of_different_sizes(tmp_path):
    parts = [
        probe_part(generate_video(tmp_path / "first.mp4", size="320x40"), start_time=100),
        probe_part(generate_video(tmp_path / "second.mp4", size="160x20"), start_time=106),
    ]

    video = probe_video(join_parts(parts, tmp_path / "joined.mp4").path)

    assert (video.width, video.height, video.frame_count) == (1280, 160, 7 * 30)
