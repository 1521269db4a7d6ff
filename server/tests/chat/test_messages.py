import pytest

from fieldroom.chat.models import Message
from fieldroom.core.limits import MAX_MESSAGE_LENGTH
from tests.support.chat import post_message
from tests.support.clients import generate_id, get_problem
from tests.support.factories import create_asset, list_logged_actions, select_values
from tests.support.library import move_asset


@pytest.fixture
def messages_path(group_id):
    return f"/channels/{group_id}/messages"


async def test_message_reaches_the_members_only(field, analyst, admin, group_id, open_socket):
    member_socket = await open_socket(analyst)
    outsider_socket = await open_socket(admin)

    message = (await post_message(field, group_id)).json()

    assert await member_socket.drain_events() == [{"type": "chat.message", "message": message}]
    assert await outsider_socket.drain_events() == []


async def test_message_is_stored_before_delivery(field, group_id, messages_path, open_socket):
    socket = await open_socket(field)

    await socket.send_event("chat.send", id=generate_id(), channelId=group_id, body="Hello")
    await socket.receive_event("chat.message")

    assert await field.list_values(messages_path, "body") == ["Hello"]


async def test_body_is_stored_verbatim(field, group_id, messages_path):
    body = " <b>'; DROP TABLE messages; --</b> 🚁\n"

    await post_message(field, group_id, body)

    assert await field.list_values(messages_path, "body") == [body]


async def test_repeated_request_stores_one_message(field, group_id):
    first = await post_message(field, group_id)

    repeat = await post_message(field, group_id, id=first.json()["id"])

    assert (first.status_code, repeat.status_code) == (201, 200)
    assert await select_values(Message.sequence) == [1]


async def test_repeated_frame_is_confirmed_with_the_stored_message(field, group_id, open_socket):
    message = (await post_message(field, group_id)).json()
    socket = await open_socket(field)

    await socket.send_event("chat.send", id=message["id"], channelId=group_id, body="Hello")

    assert (await socket.receive_event("chat.message"))["message"] == message


async def test_outsider_cannot_post(admin, group_id):
    assert get_problem(await post_message(admin, group_id)) == (404, "channel_not_found")


@pytest.mark.parametrize(
    "body", [" \n", "a\0", "a" * (MAX_MESSAGE_LENGTH + 1)], ids=["blank", "nul", "too_long"]
)
async def test_invalid_body_is_refused(field, group_id, body):
    assert get_problem(await post_message(field, group_id, body)) == (422, "validation_failed")


async def test_broadcast_reaches_the_organisation(admin, field, broadcast_id, open_socket):
    socket = await open_socket(field)

    await post_message(admin, broadcast_id, "Storm")

    assert (await socket.receive_event("chat.message"))["message"]["body"] == "Storm"


async def test_broadcast_refuses_an_analyst_over_http(analyst, broadcast_id):
    assert get_problem(await post_message(analyst, broadcast_id)) == (403, "permission_denied")


async def test_broadcast_refuses_a_field_member_over_the_socket(field, broadcast_id, open_socket):
    socket = await open_socket(field)

    await socket.send_event("chat.send", id=generate_id(), channelId=broadcast_id, body="Hello")

    assert (await socket.receive_event("error"))["code"] == "permission_denied"
    assert await select_values(Message.id) == []


async def test_refused_message_leaves_no_gap_in_the_sequence(field, host, broadcast_id):
    await post_message(field, broadcast_id)

    assert (await post_message(host, broadcast_id)).json()["sequence"] == 1


@pytest.mark.parametrize(
    ("query", "expected"), [({}, [4, 3]), ({"since": 1}, [2, 3]), ({"before": 3}, [2, 1])]
)
async def test_list_pages_by_sequence(field, group_id, messages_path, query, expected):
    for _ in range(4):
        await post_message(field, group_id)

    assert await field.list_values(messages_path, "sequence", limit=2, **query) == expected


async def test_deletion_erases_the_stored_body(field, group_id, messages_path):
    message_id = (await post_message(field, group_id)).json()["id"]

    await field.delete(f"{messages_path}/{message_id}")

    assert await select_values(Message.body) == [""]


async def test_repeated_deletion_is_logged_once(field, group_id, messages_path):
    message_id = (await post_message(field, group_id)).json()["id"]

    for _ in range(2):
        await field.delete(f"{messages_path}/{message_id}")

    assert await list_logged_actions() == ["channel.created", "channel.message_deleted"]


async def test_deleted_messages_are_listed_for_catch_up(field, group_id, messages_path):
    message_id = (await post_message(field, group_id)).json()["id"]
    await post_message(field, group_id)

    await field.delete(f"{messages_path}/{message_id}")

    deleted_path = f"/channels/{group_id}/deleted-messages"
    assert await field.list_values(deleted_path, "id", since=0) == [message_id]


async def test_only_the_sender_deletes_a_message(field, analyst, group_id, messages_path):
    message_id = (await post_message(analyst, group_id)).json()["id"]

    response = await field.delete(f"{messages_path}/{message_id}")

    assert get_problem(response) == (403, "permission_denied")


async def test_private_asset_cannot_be_attached(field, group_id, private_folder):
    asset = await create_asset(private_folder)

    response = await post_message(field, group_id, assetId=str(asset.id))

    assert get_problem(response) == (422, "asset_not_shared")


async def test_asset_made_private_leaves_the_cards_of_others(
    field, analyst, group_id, messages_path, folder, private_folder
):
    asset_id = str((await create_asset(folder)).id)
    await post_message(field, group_id, "", assetId=asset_id)

    await move_asset(field, asset_id, private_folder)

    assert await field.list_values(messages_path, "assetId") == [asset_id]
    assert await analyst.list_values(messages_path, "assetId") == [None]
    assert asset_id not in (await analyst.get("/channels")).text
