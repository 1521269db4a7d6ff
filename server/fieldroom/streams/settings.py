from functools import cache

from pydantic import SecretStr

from fieldroom.core.settings import EnvironmentSettings


class StreamSettings(EnvironmentSettings):
    mediamtx_api_url: str = "http://127.0.0.1:9997"
    mediamtx_webrtc_url: str = "http://127.0.0.1:8889"
    mediamtx_rtsp_url: str = "rtsp://127.0.0.1:8554"
    # Without a password, live video is off and MediaMTX is never contacted.
    mediamtx_password: SecretStr | None = None


@cache
def get_stream_settings() -> StreamSettings:
    return StreamSettings()
