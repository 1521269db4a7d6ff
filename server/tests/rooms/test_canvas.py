import pytest

from fieldroom.canvas import service
from tests.support.clients import ApiClient, generate_id, get_problem
from tests.support.factories import create_asset
from tests.support.library import move_asset
from tests.support.media import encode_image
from tests.support.rooms import create_canvas_token, create_session, share_asset
from tests.support.sockets import connect_raw_socket

STROKE = {"kind": "pen", "color": "#FF9191", "size": 4, "points": [[0, 0], [10, 10]]}


class CanvasClient(ApiClient):
    def __init__(self, api_url, token):
        self.token = token
        super().__init__(base_url=api_url, headers={"Authorization": f"Bearer {token}"})

    async def add_element(self, shape=STROKE, element_id=None):
        body = {"id": element_id or generate_id(), "shape": shape}
        return await self.post("/canvas/elements", json=body)

    async def add_image(self, asset_id):
        bounds = {"position": [0, 0], "width": 40, "height": 30}
        return await self.add_element({"kind": "image", "assetId": str(asset_id), **bounds})

    async def set_erased(self, element_id, *, is_erased):
        return await self.patch(f"/canvas/elements/{element_id}", json={"isErased": is_erased})

    async def list_element_ids(self):
        return await self.list_values("/canvas/elements", "id")


@pytest.fixture
def open_canvas(api_url, exit_stack, session):
    async def open_client(client, session=session):
        token = await create_canvas_token(client, session)
        return await exit_stack.enter_async_context(CanvasClient(api_url, token))

    return open_client


@pytest.fixture
def open_canvas_socket(exit_stack):
    async def open_socket(canvas):
        socket = await exit_stack.enter_async_context(connect_raw_socket(canvas, "/canvas/ws"))
        await socket.send_event("canvas.auth", token=canvas.token)
        await socket.receive_event("ready")
        return socket

    return open_socket


@pytest.fixture
async def canvas(analyst, open_canvas):
    return await open_canvas(analyst)


async def test_late_participant_gets_the_remaining_elements_in_order(canvas, field, open_canvas):
    ids = [(await canvas.add_element()).json()["id"] for _ in range(3)]
    await canvas.set_erased(ids[0], is_erased=True)
    await canvas.set_erased(ids[1], is_erased=True)
    await canvas.set_erased(ids[0], is_erased=False)

    assert await (await open_canvas(field)).list_element_ids() == [ids[0], ids[2]]


async def test_repeated_create_does_not_restore_an_erased_element(canvas):
    element_id = (await canvas.add_element()).json()["id"]
    await canvas.set_erased(element_id, is_erased=True)

    repeat = await canvas.add_element(element_id=element_id)

    assert (repeat.status_code, await canvas.list_element_ids()) == (200, [])


async def test_draft_reaches_other_participants(canvas, field, open_canvas, open_canvas_socket):
    viewer = await open_canvas_socket(canvas)
    author = await open_canvas_socket(await open_canvas(field))
    draft = {"id": generate_id(), "shape": STROKE}

    await author.send_event("canvas.move", position=[10, 10], draft=draft)

    event = await viewer.receive_event("canvas.pointer")
    assert (event["userId"], event["draft"]) == (str(field.member.user_id), draft)


async def test_socket_carries_only_its_own_canvas(canvas, host, open_canvas, open_canvas_socket):
    socket = await open_canvas_socket(canvas)
    await (await open_canvas(host, await create_session(host))).add_element()

    element = (await canvas.add_element()).json()

    assert await socket.receive_event() == {"type": "canvas.element", "element": element}


async def test_app_socket_carries_no_canvas_events(canvas, field, open_socket):
    socket = await open_socket(field)

    (await canvas.add_element()).raise_for_status()

    assert await socket.drain_events() == []


async def test_canvas_token_opens_no_other_route(canvas):
    assert get_problem(await canvas.get("/orgs")) == (401, "invalid_token")


async def test_canvas_token_cannot_erase_on_another_canvas(canvas, host, open_canvas):
    other_canvas = await open_canvas(host, await create_session(host))
    element_id = (await other_canvas.add_element()).json()["id"]

    assert (await canvas.set_erased(element_id, is_erased=True)).status_code == 404


async def test_image_must_be_shared_into_the_session(canvas, folder):
    asset = await create_asset(folder, has_preview=True)

    assert (await canvas.add_image(asset.id)).status_code == 404
    assert (await canvas.get(f"/canvas/images/{asset.id}")).status_code == 404


@pytest.fixture
async def placed_asset_id(canvas, field, folder, session_path, job_queue):
    asset_id = await field.upload_file(folder, encode_image())
    await job_queue.run_jobs()
    await share_asset(field, session_path, asset_id)
    (await canvas.add_image(asset_id)).raise_for_status()
    (await canvas.get(f"/canvas/images/{asset_id}")).raise_for_status()
    return asset_id


async def test_placed_image_is_listed_for_other_participants(host, open_canvas, placed_asset_id):
    [shape] = await (await open_canvas(host)).list_values("/canvas/elements", "shape")

    assert shape["assetId"] == placed_asset_id


async def test_asset_moved_to_a_private_folder_leaves_the_canvas(
    canvas, field, private_folder, placed_asset_id
):
    await move_asset(field, placed_asset_id, private_folder)

    assert await canvas.list_element_ids() == []
    assert (await canvas.get(f"/canvas/images/{placed_asset_id}")).status_code == 404


async def test_canvas_is_read_only_after_the_session(canvas, host, session_path):
    element_id = (await canvas.add_element()).json()["id"]

    await host.post(f"{session_path}/end")

    assert get_problem(await canvas.add_element()) == (409, "session_ended")
    assert await canvas.list_element_ids() == [element_id]


async def test_full_canvas_refuses_elements(canvas, monkeypatch):
    monkeypatch.setattr(service, "MAX_ELEMENTS_PER_CANVAS", 1)
    await canvas.add_element()

    assert get_problem(await canvas.add_element()) == (409, "canvas_full")


@pytest.mark.parametrize(
    "fields", [{"color": "url(x)"}, {"points": [[0, 0]] * 1001}, {"points": [[1e9, 0]]}]
)
async def test_invalid_stroke_is_refused(canvas, fields):
    assert get_problem(await canvas.add_element(STROKE | fields)) == (422, "validation_failed")
