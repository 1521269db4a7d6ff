import hashlib
import json
from contextlib import suppress

import pytest
from websockets import ConnectionClosed

from fieldroom.core.settings import get_settings
from fieldroom.realtime.schemas import CloseCode
from tests.support.clients import generate_id
from tests.support.generated_input import InputGenerator
from tests.support.media import encode_image, generate_video
from tests.support.mediamtx import run_media_server
from tests.support.openapi import DOCUMENT, OPERATIONS
from tests.support.rooms import create_canvas_token
from tests.support.scene import create_scene
from tests.support.sockets import connect_raw_socket

CHUNK = "chunk"
COLOR = "#FF9191"
READ_OPERATIONS = [operation for operation in OPERATIONS if operation.method == "GET"]
WRITE_OPERATIONS = [operation for operation in OPERATIONS if operation.method != "GET"]
EVENT_SCHEMAS = {
    schema["$ref"].split("/")[-1]: schema
    for schema in DOCUMENT["components"]["schemas"]["ClientEvent"]["anyOf"]
}


@pytest.fixture
async def scene(admin, field):
    await admin.patch("/me", json={"shareLocation": True})
    return await create_scene(owner=admin, admin=admin, colleague=field)


@pytest.fixture
async def canvas_token(admin, scene):
    return await create_canvas_token(admin, scene.session)


@pytest.fixture
def known_values(admin, scene):
    ids = {name: [str(value)] for name, value in vars(scene).items() if name.endswith("_id")}
    return ids | {
        "assignee_id": ids["user_id"],
        "chunk": [CHUNK],
        "code_challenge": ["c" * 43],
        "code_verifier": ["v" * 43],
        "color": [COLOR],
        "end": ["2027-03-01T10:00:00Z"],
        "file_name": ["master.m3u8", "photo.jpg"],
        "in_frame": [0],
        "member_ids": ids["user_id"],
        "mime": ["image/jpeg"],
        "offset": [0],
        "org_id": [str(admin.member.org_id)],
        "parent_id": [*ids["folder_id"], str(scene.private_folder.id)],
        "redirect_uri": get_settings().app_redirect_uris,
        "session_id": ids["session_id"] + ids["scheduled_session_id"],
        "sha_256": [hashlib.sha256(CHUNK.encode()).hexdigest()],
        "tag": ["Priority=High"],
        "time_zone": ["Pacific/Kiritimati", "America/Adak"],
        "value": ["High"],
        "version_of": ids["asset_id"],
    }


@pytest.fixture
def upload_video(admin, scene, job_queue, tmp_path):
    async def upload():
        data = generate_video(tmp_path / "video.mp4").read_bytes()
        asset_id = await admin.upload_file(scene.folder, data, fileName="a.mp4", mime="video/mp4")
        await job_queue.run_jobs()
        return await admin.get_json(f"/assets/{asset_id}")

    return upload


@pytest.fixture
def list_server_errors(admin, known_values, canvas_token):
    async def send_requests(operation):
        errors = []
        for arguments in InputGenerator(operation.name, known_values).generate_requests(operation):
            request = admin.build_request(**arguments)
            # The server closes the connection after a 500, which would fail the next request.
            request.headers["Connection"] = "close"
            if operation.path.startswith("/canvas/"):
                request.headers["Authorization"] = f"Bearer {canvas_token}"
            if (await admin.send(request)).is_server_error:
                errors.append(arguments)
        return errors

    return send_requests


@pytest.fixture(params=WRITE_OPERATIONS, ids=lambda operation: operation.name)
async def write_operation(
    request, admin, scene, known_values, canvas_token, upload_video, exit_stack, monkeypatch
):
    """Each write operation, after creating what it needs beyond the scene."""
    match request.param.name:
        case "createClip":
            known_values["asset_id"] = [(await upload_video())["id"]]
        case "uploadChunk" | "cancelUpload":
            known_values["asset_id"] = [(await admin.declare_asset(scene.folder)).json()["id"]]
        case "restoreAsset":
            await admin.delete(f"/assets/{scene.asset_id}")
        case "restoreFolder":
            await admin.delete(f"/folders/{scene.folder_id}")
        case "openPeerConnection" | "closePeerConnection":
            await exit_stack.enter_async_context(run_media_server(monkeypatch))
        case "updateCanvasElement":
            shape = {"kind": "pen", "color": COLOR, "size": 4, "points": [[0, 0]]}
            response = await admin.post(
                "/canvas/elements",
                json={"id": generate_id(), "shape": shape},
                headers={"Authorization": f"Bearer {canvas_token}"},
            )
            known_values["element_id"] = [response.json()["id"]]
    return request.param


async def test_generated_reads_cause_no_server_error(
    admin, scene, known_values, upload_video, list_server_errors
):
    photo_id = await admin.upload_file(scene.folder, encode_image())
    video = await upload_video()
    known_values["asset_id"] = [photo_id, video["id"]]
    known_values["token"] = [video["playbackUrl"].split("/")[-2]]

    errors = [error for read in READ_OPERATIONS for error in await list_server_errors(read)]

    assert errors == []


async def test_generated_writes_cause_no_server_error(write_operation, list_server_errors):
    assert await list_server_errors(write_operation) == []


async def is_handled(client, path, frames):
    """Return whether the socket still answers after `frames`, or was closed with a refusal."""
    async with connect_raw_socket(client, path) as socket:
        with suppress(ConnectionClosed):
            for frame in [*frames, "{}"]:
                await socket.send(frame)
            # Frames are handled in order, so the refusal of the empty object comes last.
            while "type: Field required" not in (await socket.receive_event("error"))["detail"]:
                pass
            return True
    return socket.close_code in (CloseCode.UNAUTHORIZED, CloseCode.FORBIDDEN)


@pytest.mark.parametrize("event_name", EVENT_SCHEMAS)
async def test_generated_frames_cause_no_server_error(
    admin, known_values, canvas_token, event_name
):
    path, auth_type, token = (
        ("/canvas/ws", "canvas.auth", canvas_token)
        if event_name.startswith("Canvas")
        else ("/ws", "auth", admin.tokens.access_token)
    )
    auth_frame = json.dumps({"type": auth_type, "token": token, "orgId": str(admin.member.org_id)})
    handshake = [] if event_name.endswith("Authenticate") else [auth_frame]
    generator = InputGenerator(event_name, known_values | {"token": [token]})

    unhandled_frames = [
        frame
        for frame in generator.generate_frames(EVENT_SCHEMAS[event_name])
        if not await is_handled(admin, path, [*handshake, frame])
    ]

    assert unhandled_frames == []
