"""Runs MediaMTX with the committed configuration, and publishers that send to it."""

import asyncio
import os
import secrets
from contextlib import asynccontextmanager, suppress
from pathlib import Path

from fieldroom.streams import mediamtx
from fieldroom.streams.settings import get_stream_settings
from tests.support.processes import find_free_address, kill_process, wait_until

CONFIGURATION_PATH = Path(__file__).parents[3] / "deploy/mediamtx.yml"


class MediaServer:
    def __init__(self):
        api, rtsp, webrtc, media = (find_free_address() for _ in range(4))
        password = secrets.token_hex()
        self.client_environment = {
            "FIELDROOM_MEDIAMTX_API_URL": f"http://{api}",
            "FIELDROOM_MEDIAMTX_PASSWORD": password,
            "FIELDROOM_MEDIAMTX_RTSP_URL": f"rtsp://{rtsp}",
            "FIELDROOM_MEDIAMTX_WEBRTC_URL": f"http://{webrtc}",
        }
        self.environment = {
            "MTX_APIADDRESS": api,
            "MTX_AUTHINTERNALUSERS_0_PASS": password,
            "MTX_RTSPADDRESS": rtsp,
            "MTX_WEBRTCADDRESS": webrtc,
            "MTX_WEBRTCLOCALTCPADDRESS": media,
            "MTX_WEBRTCLOCALUDPADDRESS": media,
        }

    async def start(self):
        self.process = await asyncio.create_subprocess_exec(
            "mediamtx", CONFIGURATION_PATH, env=os.environ | self.environment
        )
        await wait_until(self.is_answering)

    async def kill(self):
        await kill_process(self.process)

    async def is_answering(self):
        with suppress(mediamtx.MediaServerError):
            return await mediamtx.fetch_received_bytes() is not None
        return False


@asynccontextmanager
async def run_media_server(monkeypatch):
    server = MediaServer()
    for name, value in server.client_environment.items():
        monkeypatch.setenv(name, value)
    get_stream_settings.cache_clear()
    try:
        await server.start()
        yield server
    finally:
        await server.kill()
        get_stream_settings.cache_clear()


@asynccontextmanager
async def publish_media(stream, color="red", video_seconds=3600):
    """Send H.264 and Opus, like a phone. RTSP carries them, since ffmpeg 5 has no WHIP.

    After `video_seconds`, the sound continues alone.
    """
    media_path = f"{stream['sessionId'] or 'standalone'}/{stream['id']}"
    video_arguments = [
        *["-re", "-f", "lavfi", "-i", f"color={color}:size=320x96:rate=30:d={video_seconds}"],
        *["-c:v", "libx264", "-preset", "ultrafast", "-tune", "zerolatency", "-g", "10"],
    ]
    process = await asyncio.create_subprocess_exec(
        *["ffmpeg", "-v", "error", "-nostdin", "-re", "-f", "lavfi", "-i", "sine"],
        *(video_arguments if stream["hasVideo"] else []),
        *(["-c:a", "libopus"] if stream["hasAudio"] else ["-an"]),
        *["-f", "rtsp", "-rtsp_transport", "tcp"],
        mediamtx.build_rtsp_url(media_path),
    )

    async def is_receiving():
        return (await mediamtx.fetch_received_bytes()).get(media_path)

    try:
        await wait_until(is_receiving)
        yield
    finally:
        await kill_process(process)
