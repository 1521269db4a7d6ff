import asyncio

import pytest
from sqlalchemy import delete

from fieldroom.chat.models import ChannelMember
from fieldroom.core.database import open_transaction
from tests.support.chat import create_channel, post_channel, post_message
from tests.support.clients import get_problem
from tests.support.factories import list_logged_actions
from tests.support.locks import start_blocked_request
from tests.support.members import post_invitation, remove_member
from tests.support.rooms import create_session


def put_read_position(client, channel_id, sequence):
    return client.put(f"/channels/{channel_id}/read-position", json={"sequence": sequence})


@pytest.fixture
async def session_channel_id(host):
    return (await create_session(host))["channelId"]


async def test_concurrent_requests_create_one_direct_channel_per_pair(field, analyst):
    responses = await asyncio.gather(
        post_channel(field, "direct", analyst), post_channel(analyst, "direct", field)
    )

    assert sorted(response.status_code for response in responses) == [200, 201]
    assert responses[0].json()["id"] == responses[1].json()["id"]
    assert await list_logged_actions() == ["channel.created"]


async def test_direct_channel_has_the_name_of_the_other_member(field, analyst):
    await create_channel(field, "direct", analyst)

    assert await field.list_values("/channels", "name") == ["Analyst"]
    assert await analyst.list_values("/channels", "name") == ["Field"]


async def test_direct_channel_takes_no_third_member(field, analyst, host):
    channel_id = await create_channel(field, "direct", analyst)

    response = await field.post(
        f"/channels/{channel_id}/members", json={"memberIds": [str(host.member.user_id)]}
    )

    assert get_problem(response) == (422, "channel_not_editable")


async def test_member_who_rejoins_gets_the_direct_channel_back(admin, field, analyst):
    channel_id = await create_channel(field, "direct", analyst)
    await post_message(field, channel_id, "Before")
    await remove_member(admin, analyst)

    await post_invitation(admin, analyst.member.user.verified_email)
    await post_message(field, channel_id, "After")

    assert await analyst.list_values("/channels", "unreadCount") == [1]


async def test_member_of_another_organisation_cannot_be_added(field, foreign_admin):
    assert get_problem(await post_channel(field, "group", foreign_admin)) == (422, "unknown_member")


async def test_field_member_cannot_create_a_broadcast(field):
    assert get_problem(await post_channel(field, "broadcast")) == (403, "permission_denied")


async def test_field_member_cannot_rename_a_broadcast(field, broadcast_id):
    response = await field.patch(f"/channels/{broadcast_id}", json={"name": "Mine"})

    assert get_problem(response) == (403, "permission_denied")


async def test_broadcast_is_listed_for_its_organisation_only(field, foreign_admin, broadcast_id):
    assert await field.list_values("/channels", "id") == [broadcast_id]
    assert await foreign_admin.list_values("/channels", "id") == []


@pytest.mark.parametrize("suffix", ["", "/messages", "/deleted-messages?since=0"])
async def test_admin_outside_a_group_cannot_read_it(admin, group_id, suffix):
    response = await admin.get(f"/channels/{group_id}{suffix}")

    assert get_problem(response) == (404, "channel_not_found")


async def test_group_member_renames_the_group(analyst, group_id):
    response = await analyst.patch(f"/channels/{group_id}", json={"name": "Ridge"})

    assert response.json()["name"] == "Ridge"


async def test_added_member_reads_the_history(field, host, group_id):
    await post_message(field, group_id, "Earlier")

    await field.post(
        f"/channels/{group_id}/members", json={"memberIds": [str(host.member.user_id)]}
    )

    assert await host.list_values(f"/channels/{group_id}/messages", "body") == ["Earlier"]


async def test_member_who_left_receives_no_messages(field, analyst, group_id, open_socket):
    await analyst.delete(f"/channels/{group_id}/members/{analyst.member.user_id}")
    socket = await open_socket(analyst)

    (await post_message(field, group_id)).raise_for_status()

    assert await socket.drain_events() == []


async def test_creator_removes_another_member(field, analyst, group_id):
    await field.delete(f"/channels/{group_id}/members/{analyst.member.user_id}")

    assert await field.list_values("/channels", "memberIds") == [[str(field.member.user_id)]]


async def test_plain_member_cannot_remove_another(field, analyst, group_id):
    response = await analyst.delete(f"/channels/{group_id}/members/{field.member.user_id}")

    assert get_problem(response) == (403, "permission_denied")


async def test_list_starts_with_the_channel_of_the_latest_message(field, group_id, broadcast_id):
    await post_message(field, group_id, "First")
    await post_message(field, group_id, "Second")

    latest, absent = await field.list_values("/channels", "lastMessage")

    assert (latest["body"], absent) == ("Second", None)


async def test_unread_count_excludes_read_own_and_deleted_messages(field, analyst, group_id):
    await post_message(field, group_id, "Read")
    await post_message(field, group_id, "Unread")
    await post_message(analyst, group_id, "Own")
    deleted = await post_message(field, group_id, "Deleted")
    await field.delete(f"/channels/{group_id}/messages/{deleted.json()['id']}")

    await put_read_position(analyst, group_id, 1)

    assert await analyst.list_values("/channels", "unreadCount") == [1]


async def test_unread_count_is_per_channel(field, analyst, host, group_id, broadcast_id):
    await post_message(analyst, group_id)
    await post_message(analyst, group_id)
    await post_message(host, broadcast_id)

    assert await field.list_values("/channels", "unreadCount") == [1, 2]


async def test_read_position_stops_at_the_last_message(field, analyst, group_id):
    await post_message(field, group_id)

    await put_read_position(analyst, group_id, 99)

    assert await analyst.list_values("/channels", "lastReadSequence") == [1]


async def test_read_position_never_decreases(field, analyst, group_id):
    await post_message(field, group_id)
    await put_read_position(analyst, group_id, 1)

    await put_read_position(analyst, group_id, 0)

    assert await analyst.list_values("/channels", "lastReadSequence") == [1]


async def test_read_position_sent_during_a_removal_does_not_restore_access(
    field, analyst, group_id
):
    await post_message(field, group_id)

    async with open_transaction() as db:
        await db.execute(delete(ChannelMember).filter_by(user_id=analyst.member.user_id))
        update = await start_blocked_request(put_read_position(analyst, group_id, 1))
    await update

    assert await analyst.list_values("/channels", "id") == []


async def test_session_channel_is_open_to_its_organisation_only(
    field, foreign_admin, session_channel_id
):
    assert (await post_message(field, session_channel_id)).status_code == 201
    assert (await post_message(foreign_admin, session_channel_id)).status_code == 404


async def test_session_channel_is_listed_only_once_opened(field, analyst, session_channel_id):
    await put_read_position(field, session_channel_id, 0)

    assert await field.list_values("/channels", "id") == [session_channel_id]
    assert await analyst.list_values("/channels", "id") == []
