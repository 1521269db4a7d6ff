"""nginx forwards only the sub-path, so a URL that loses it fails."""

import hashlib
import re
from random import Random

from fieldroom.core.limits import MIB
from tests.support.media import generate_video
from tests.support.mediamtx import publish_media
from tests.support.rooms import create_canvas_token, create_session, create_stream
from tests.support.signalling import send_offer
from tests.support.videos import list_playlist_urls

MPEG_TS_SYNC_BYTE = b"\x47"


async def download_last_segment(client, master_url):
    [playlist_url, *_] = await list_playlist_urls(client, master_url)
    [*_, segment_url] = await list_playlist_urls(client, playlist_url)
    return (await client.get(segment_url)).raise_for_status().content


async def test_first_admin_signs_in_to_the_created_organisation(client):
    [organisation] = (await client.get_json("/orgs"))["items"]

    assert (organisation["name"], organisation["role"]) == ("Harbour Rescue", "admin")


async def test_socket_delivers_events(client):
    async with client.connect_socket("/ws") as socket:
        await socket.receive_event("ready")

        folder = await client.create_folder()

        assert folder.id in (await socket.receive_event("folder.updated")).values()


async def test_upload_completes_once_chunks_fit_the_body_limit(client, folder):
    data = Random(1).randbytes(3 * MIB)
    asset_id = (await client.declare_asset(folder, sizeBytes=len(data))).json()["id"]
    chunk_bytes = MIB // 2

    refusal = await client.send_chunk(asset_id, data[:MIB])
    for offset in range(0, len(data), chunk_bytes):
        await client.send_chunk(asset_id, data[offset : offset + chunk_bytes], offset)

    assert (refusal.status_code, refusal.headers["Content-Type"]) == (413, "text/html")
    assert await client.wait_for_asset_field(asset_id, "sha256") == hashlib.sha256(data).hexdigest()
    assert (await client.get(f"/assets/{asset_id}/file")).content == data


async def test_uploaded_video_plays_over_hls(client, folder, tmp_path):
    data = generate_video(tmp_path / "video.mp4").read_bytes()
    asset_id = await client.upload_file(folder, data, fileName="video.mp4", mime="video/mp4")
    await client.wait_for_asset_field(asset_id, "playbackUrl")

    master_url = (await client.get(f"/assets/{asset_id}/hls")).headers["Location"]

    assert (await download_last_segment(client, master_url)).startswith(MPEG_TS_SYNC_BYTE)


async def test_whip_connection_opens_and_closes(client):
    stream = await create_stream(client)

    location = (await send_offer(client, stream["ingestUrl"])).headers["Location"]

    assert location.startswith(client.public_url)
    assert (await client.delete(location)).status_code == 204


async def test_live_stream_is_offered_over_whep(client):
    stream = await create_stream(client)

    async with publish_media(stream):
        answer = await send_offer(client, stream["whepUrl"])

    assert answer.status_code == 201


async def test_live_stream_plays_over_hls(client):
    stream = await create_stream(client)

    async with publish_media(stream):
        segment = await download_last_segment(client, stream["playbackUrl"])

    assert segment.startswith(MPEG_TS_SYNC_BYTE)


async def test_canvas_page_and_its_files_are_served(client):
    page = (await client.get("/canvas/page/index.html")).raise_for_status()
    styles = await client.get("/canvas/page/styles.css")
    references = re.findall(r'(?:href="|src="|url\("?)([^")]+)', page.text + styles.text)

    responses = [await client.get(page.url.join(reference)) for reference in references]

    assert [response.status_code for response in responses] == [200, 200, 200]


async def test_canvas_policy_allows_the_socket_under_the_sub_path(client):
    page = await client.get("/canvas/page/index.html")

    assert "/fieldroom/canvas/ws" in page.headers["Content-Security-Policy"]


async def test_canvas_socket_relays_pointers(client):
    token = await create_canvas_token(client, await create_session(client))

    async with client.connect_socket("/canvas/ws") as socket:
        await socket.send_event("canvas.auth", token=token)
        await socket.send_event("canvas.move", position=[1, 2], draft=None)

        assert (await socket.receive_event("canvas.pointer"))["position"] == [1, 2]
