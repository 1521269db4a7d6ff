import pytest

from fieldroom.core.jobs import Queue
from fieldroom.organisations.permissions import Role
from tests.support.library import post_clip
from tests.support.media import generate_video
from tests.support.scene import ACTIONS, create_scene

ROLES = list(Role)

# The lowest role that may perform each action on its own content. Each role includes the previous.
MINIMUM_ROLES = {
    Role.FIELD: [
        "create asset",
        "create version",
        "create folder",
        "search",
        "read map",
        "create group",
        "post message",
        "read session",
        "share asset",
        "open canvas",
        "start stream",
        "set task status",
        "read events",
        "read own activity",
        "tag asset",
        "rename asset",
        "rename folder",
        "unshare folder",
        "move asset",
        "move folder",
        "delete asset",
        "delete folder",
    ],
    Role.ANALYST: ["create event", "assign task"],
    Role.HOST: [
        "create session",
        "start session",
        "start recording",
        "end session",
        "create broadcast",
        "post broadcast",
    ],
    Role.ADMIN: [
        "create attribute",
        "rename attribute",
        "delete attribute",
        "invite member",
        "list invitations",
        "revoke invitation",
        "read activity of another member",
        "change role",
        "remove member",
    ],
}
MINIMUM_ROLES_FOR_FOREIGN_CONTENT = {
    Role.FIELD: ["create version", "share asset"],
    Role.ANALYST: ["tag asset"],
    Role.ADMIN: [
        "rename asset",
        "rename folder",
        "unshare folder",
        "move asset",
        "move folder",
        "delete asset",
        "delete folder",
    ],
}


def build_expected_outcomes(table, role):
    return {
        name: "allowed" if ROLES.index(role) >= ROLES.index(minimum_role) else 403
        for minimum_role, names in table.items()
        for name in names
    }


async def collect_outcomes(client, scene, names):
    """Perform the actions in order. The tables list destructive actions last."""
    responses = {name: await ACTIONS[name](client, scene) for name in names}
    return {
        name: "allowed" if response.is_success else response.status_code
        for name, response in responses.items()
    }


@pytest.mark.parametrize("role", ROLES)
async def test_role_decides_the_actions_on_own_content(create_client, admin, field, role):
    client = await create_client(role)
    scene = await create_scene(owner=client, admin=admin, colleague=field)
    expected = build_expected_outcomes(MINIMUM_ROLES, role)

    assert await collect_outcomes(client, scene, expected) == expected


@pytest.mark.parametrize("role", ROLES)
async def test_role_decides_the_actions_on_content_of_others(create_client, admin, field, role):
    client = await create_client(role)
    scene = await create_scene(owner=field, admin=admin, colleague=client)
    expected = build_expected_outcomes(MINIMUM_ROLES_FOR_FOREIGN_CONTENT, role)

    assert await collect_outcomes(client, scene, expected) == expected


@pytest.mark.parametrize("role", ROLES)
async def test_every_role_cuts_a_clip(create_client, field, folder, job_queue, tmp_path, role):
    video_id = await field.upload_file(
        folder, generate_video(tmp_path / "video.mp4").read_bytes(), mime="video/mp4"
    )
    await job_queue.run_jobs(Queue.THUMBNAILS)
    client = await create_client(role)

    response = await post_clip(client, video_id, inFrame=0, outFrame=5)

    assert response.status_code == 201
