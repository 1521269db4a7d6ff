"""WHIP and WHEP. The API authorises the member and relays the SDP to MediaMTX."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Depends
from fastapi.responses import PlainTextResponse

from fieldroom.auth.dependencies import BearerToken
from fieldroom.auth.tokens import authenticate_user
from fieldroom.core.database import open_transaction
from fieldroom.core.limits import KIB
from fieldroom.core.settings import get_settings
from fieldroom.streams import mediamtx
from fieldroom.streams.mediamtx import SignallingProtocol
from fieldroom.streams.models import Stream
from fieldroom.streams.sdp import remove_candidates, restrict_video_to_h264
from fieldroom.streams.service import get_watchable_stream, require_publisher

MAX_OFFER_LENGTH = 64 * KIB

router = APIRouter(prefix="/{stream_id}/webrtc/{protocol}")


class SdpResponse(PlainTextResponse):
    media_type = "application/sdp"


def build_signalling_url(stream: Stream, protocol: SignallingProtocol) -> str:
    return get_settings().build_public_url(f"/streams/{stream.id}/webrtc/{protocol}")


async def authorise_peer(
    bearer: BearerToken, stream_id: UUID, protocol: SignallingProtocol
) -> tuple[UUID, Stream]:
    """Use a transaction of its own, so that no connection is held while MediaMTX answers."""
    async with open_transaction() as db:
        user_id = await authenticate_user(db, bearer.credentials)
        stream = await get_watchable_stream(db, user_id, stream_id)
    if protocol == "whip":
        require_publisher(stream, user_id)
    return user_id, stream


Peer = Annotated[tuple[UUID, Stream], Depends(authorise_peer)]


@router.post("", status_code=201, response_class=SdpResponse)
async def open_peer_connection(
    peer: Peer,
    protocol: SignallingProtocol,
    offer: Annotated[str, Body(media_type="application/sdp", max_length=MAX_OFFER_LENGTH)],
) -> SdpResponse:
    """Answer an SDP offer to publish (`whip`) or to watch (`whep`)."""
    user_id, stream = peer
    if protocol == "whip":
        offer = restrict_video_to_h264(offer)
    answer = await mediamtx.send_offer(
        stream.media_path, protocol, user_id, remove_candidates(offer)
    )
    location = f"{build_signalling_url(stream, protocol)}/{answer.connection_secret}"
    return SdpResponse(answer.sdp, HTTPStatus.CREATED, {"Location": location})


@router.delete("/{secret}", status_code=204)
async def close_peer_connection(peer: Peer, protocol: SignallingProtocol, secret: UUID) -> None:
    _user_id, stream = peer
    await mediamtx.close_peer_connection(stream.media_path, protocol, secret)
