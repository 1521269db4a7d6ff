from fieldroom.core.clock import get_utc_now
from tests.support.clients import generate_id
from tests.support.locations import build_ping


async def post_session(host, **fields):
    defaults = {"id": generate_id(), "title": "Inspection", "startsAt": get_utc_now().isoformat()}
    return await host.post("/sessions", json=defaults | fields)


async def create_session(host, **fields):
    return (await post_session(host, **fields)).raise_for_status().json()


async def create_live_session(host):
    session_id = (await create_session(host))["id"]
    return (await host.post(f"/sessions/{session_id}/start")).raise_for_status().json()


async def create_canvas_token(client, session):
    response = await client.post(f"/sessions/{session['id']}/canvas-token")
    return response.raise_for_status().json()["token"]


async def post_stream(client, session=None, **fields):
    defaults = {"id": generate_id(), "sessionId": session and session["id"], "withLocation": False}
    return await client.post("/streams", json=defaults | fields)


async def create_stream(client, session=None, **fields):
    return (await post_stream(client, session, **fields)).raise_for_status().json()


async def share_asset(client, session_path, asset_id):
    return await client.post(f"{session_path}/shared-items", json={"assetId": str(asset_id)})


async def send_stream_ping(socket, stream, lat=54.5):
    """Return the event that answers the ping."""
    await socket.drain_events()
    await socket.send_event("location.ping", streamId=stream["id"], **build_ping(lat))
    return await socket.receive_event()
