from fieldroom.media.recorded_parts import join_parts, probe_part
from fieldroom.media.videos import probe_video
from tests.support.media import generate_video, run_ffmpeg


def test_joined_video_keeps_a_five_second_gap_between_parts_of_different_sizes(tmp_path):
    parts = [
        probe_part(generate_video(tmp_path / "first.mp4", size="320x40"), start_time=100),
        probe_part(generate_video(tmp_path / "second.mp4", size="160x20"), start_time=106),
    ]

    video = probe_video(join_parts(parts, tmp_path / "joined.mp4").path)

    assert (video.width, video.height, video.frame_count) == (1280, 160, 7 * 30)


def test_joined_video_has_a_picture_when_its_longest_part_has_none(tmp_path):
    run_ffmpeg("-f", "lavfi", "-i", "sine=duration=2", tmp_path / "sound.mp4")
    parts = [
        probe_part(tmp_path / "sound.mp4", start_time=100),
        probe_part(generate_video(tmp_path / "video.mp4", size="320x40"), start_time=102),
    ]

    assert join_parts(parts, tmp_path / "joined.mp4").size == (1280, 160)


def test_part_with_one_short_frame_keeps_its_picture(tmp_path):
    path = tmp_path / "part.mp4"
    video_source = "testsrc2=size=320x40:rate=120:duration=0.008"
    run_ffmpeg("-f", "lavfi", "-i", video_source, "-f", "lavfi", "-i", "sine=duration=1", path)

    joined = join_parts([probe_part(path, start_time=100)], tmp_path / "joined.mp4")

    assert probe_video(joined.path).frame_count == 30
