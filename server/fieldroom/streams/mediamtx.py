"""The client of MediaMTX's control API and WebRTC signalling."""

from dataclasses import dataclass
from functools import cache
from http import HTTPStatus
from typing import Any, Literal
from uuid import UUID

import httpx2

from fieldroom.core.errors import ConflictError, InvalidInputError, UnavailableError
from fieldroom.streams.settings import get_stream_settings

USER_NAME = "fieldroom"
CONTROL_TIMEOUT_SECONDS = 3
SIGNALLING_TIMEOUT_SECONDS = 15
MAX_LIST_ITEMS = 100_000

SignallingProtocol = Literal["whip", "whep"]


class MediaServerError(UnavailableError):
    def __init__(self, detail: str) -> None:
        super().__init__("live_video_unavailable", detail)


@dataclass(frozen=True)
class PeerConnection:
    id: str
    media_path: str
    user_id: UUID


@dataclass(frozen=True)
class Answer:
    sdp: str
    # Known only to the peer, which closes its connection with it.
    connection_secret: str


@cache
def get_http_client() -> httpx2.AsyncClient:
    return httpx2.AsyncClient(timeout=CONTROL_TIMEOUT_SECONDS, trust_env=False)


def get_password() -> str:
    password = get_stream_settings().mediamtx_password
    if password is None:
        raise MediaServerError("FIELDROOM_MEDIAMTX_PASSWORD is not set.")
    return password.get_secret_value()


def build_rtsp_url(media_path: str) -> str:
    url = f"{get_stream_settings().mediamtx_rtsp_url}/{media_path}"
    return str(httpx2.URL(url, username=USER_NAME, password=get_password()))


async def send_request(request: httpx2.Request) -> httpx2.Response:
    credentials = (USER_NAME, get_password())
    try:
        response = await get_http_client().send(request, auth=credentials)
    except httpx2.TransportError as error:
        raise MediaServerError(f"MediaMTX does not answer: {error!r}") from error
    if response.is_server_error or response.status_code == HTTPStatus.UNAUTHORIZED:
        raise MediaServerError(f"MediaMTX answered {response.status_code}.")
    return response


async def call_control_api(method: str, path: str, json: object = None) -> httpx2.Response:
    url = f"{get_stream_settings().mediamtx_api_url}/v3/{path}"
    return await send_request(get_http_client().build_request(method, url, json=json))


async def list_items(resource: str) -> list[dict[str, Any]]:
    response = await call_control_api("GET", f"{resource}/list?itemsPerPage={MAX_LIST_ITEMS}")
    return list(response.json()["items"])


async def fetch_received_bytes() -> dict[str, int]:
    """Return, by media path, how many bytes the current publisher has sent."""
    return {path["name"]: path["inboundBytes"] for path in await list_items("paths")}


async def list_peer_connections() -> list[PeerConnection]:
    return [
        PeerConnection(item["id"], item["path"], UUID(httpx2.QueryParams(item["query"])["user"]))
        for item in await list_items("webrtcsessions")
    ]


async def kick_peer_connection(connection: PeerConnection) -> None:
    await call_control_api("POST", f"webrtcsessions/kick/{connection.id}")


def build_signalling_url(media_path: str, protocol: SignallingProtocol) -> str:
    return f"{get_stream_settings().mediamtx_webrtc_url}/{media_path}/{protocol}"


async def send_offer(
    media_path: str, protocol: SignallingProtocol, user_id: UUID, offer: str
) -> Answer:
    request = get_http_client().build_request(
        "POST",
        build_signalling_url(media_path, protocol),
        params={"user": str(user_id)},
        headers={"Content-Type": "application/sdp"},
        content=offer,
        timeout=SIGNALLING_TIMEOUT_SECONDS,
    )
    response = await send_request(request)
    if response.status_code == HTTPStatus.NOT_FOUND:
        raise ConflictError("stream_not_ready", "The stream's publisher is not connected.")
    if response.is_error:
        raise InvalidInputError("invalid_offer", f"MediaMTX refused the offer: {response.text}")
    secret = httpx2.URL(response.headers["Location"]).path.rpartition("/")[2]
    return Answer(response.text, secret)


async def close_peer_connection(
    media_path: str, protocol: SignallingProtocol, secret: UUID
) -> None:
    url = f"{build_signalling_url(media_path, protocol)}/{secret}"
    await send_request(get_http_client().build_request("DELETE", url))
