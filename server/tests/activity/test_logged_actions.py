import pytest

from tests.support.factories import list_logged_actions
from tests.support.scene import ACTIONS, create_scene

EXPECTED_ENTRIES = {
    "create asset": "asset.created",
    "create version": "asset.created",
    "copy asset": "asset.created",
    "tag asset": "asset.tagged",
    "share asset": "asset.shared",
    "delete asset": "asset.deleted",
    "create folder": "folder.created",
    "share folder": "folder.shared",
    "unshare folder": "folder.unshared",
    "delete folder": "folder.deleted",
    "create group": "channel.created",
    "delete message": "channel.message_deleted",
    "create session": "session.created",
    "start session": "session.started",
    "cancel session": "session.cancelled",
    "end session": "session.ended",
    "start recording": "session.recording_started",
    "start stream": "stream.started",
    "stop stream": "stream.stopped",
    "create event": "event.created",
    "delete event": "event.deleted",
    "assign task": "task.created",
    "delete task": "task.deleted",
    "create attribute": "attribute.created",
    "delete attribute": "attribute.deleted",
    "invite member": "invitation.created",
    "revoke invitation": "invitation.revoked",
    "change role": "member.role_changed",
    "remove member": "member.removed",
}


@pytest.mark.parametrize(("name", "expected"), EXPECTED_ENTRIES.items())
async def test_action_writes_exactly_one_entry(admin, field, name, expected):
    scene = await create_scene(owner=admin, admin=admin, colleague=field)
    initial_count = len(await list_logged_actions())

    (await ACTIONS[name](admin, scene)).raise_for_status()

    assert (await list_logged_actions())[initial_count:] == [expected]
