"""One resource of every kind, and one valid request for each action on them."""

from types import SimpleNamespace

from tests.support.chat import create_channel, post_channel, post_message
from tests.support.clients import generate_id
from tests.support.factories import create_asset, create_folder
from tests.support.library import post_folder
from tests.support.members import change_role, post_invitation, remove_member
from tests.support.plan import post_event, post_task
from tests.support.rooms import (
    create_live_session,
    create_session,
    create_stream,
    post_session,
    post_stream,
    share_asset,
)
from tests.support.tags import create_attribute, post_attribute, set_tag


async def create_scene(owner, admin, colleague):
    """Create the content of `owner`. `admin` creates what needs a permission."""
    folder = await create_folder(owner.member)
    session = await create_live_session(admin)
    channel_id = await create_channel(owner, "group", colleague)
    return SimpleNamespace(
        colleague=colleague,
        folder=folder,
        private_folder=await create_folder(owner.member, private=True),
        session=session,
        scheduled_session_id=(await create_session(admin))["id"],
        broadcast_id=await create_channel(admin, "broadcast"),
        # These are named like the path parameters of the API.
        asset_id=(await create_asset(folder)).id,
        attribute_id=await create_attribute(admin),
        channel_id=channel_id,
        event_id=(await post_event(admin)).json()["id"],
        folder_id=folder.id,
        invitation_id=(await post_invitation(admin, "invited@example.com")).json()["id"],
        message_id=(await post_message(owner, channel_id)).json()["id"],
        session_id=session["id"],
        stream_id=(await create_stream(owner))["id"],
        task_id=(await post_task(admin, owner)).json()["id"],
        user_id=colleague.member.user_id,
    )


def define_request(method, path_template, **body):
    """Return an action whose path and string values are formatted with the scene's fields."""

    def send_request(client, scene):
        fields = vars(scene) | {"new_id": generate_id()}
        values = {name: value.format(**fields) for name, value in body.items()}
        return client.request(method, path_template.format(**fields), json=values or None)

    return send_request


ACTIONS = {
    "create asset": lambda client, scene: client.declare_asset(scene.folder),
    "create version": lambda client, scene: client.declare_asset(
        scene.folder, versionOf=str(scene.asset_id)
    ),
    "copy asset": define_request(
        "POST", "/assets/{asset_id}/copies", id="{new_id}", folderId="{folder_id}"
    ),
    "tag asset": lambda client, scene: set_tag(client, scene.asset_id, scene.attribute_id, "High"),
    "rename asset": define_request("PATCH", "/assets/{asset_id}", title="Pier"),
    "move asset": define_request("PATCH", "/assets/{asset_id}", folderId="{private_folder.id}"),
    "delete asset": define_request("DELETE", "/assets/{asset_id}"),
    "create folder": lambda client, _scene: post_folder(client),
    "rename folder": define_request("PATCH", "/folders/{folder_id}", name="Yard"),
    "move folder": define_request("PATCH", "/folders/{folder_id}", parentId="{private_folder.id}"),
    "share folder": define_request("PATCH", "/folders/{private_folder.id}", visibility="shared"),
    "unshare folder": define_request("PATCH", "/folders/{folder_id}", visibility="private"),
    "delete folder": define_request("DELETE", "/folders/{folder_id}"),
    "search": define_request("GET", "/search?q=photo"),
    "read map": define_request("GET", "/locations"),
    "create group": lambda client, scene: post_channel(client, "group", scene.colleague),
    "post message": lambda client, scene: post_message(client, scene.channel_id),
    "delete message": define_request("DELETE", "/channels/{channel_id}/messages/{message_id}"),
    "create broadcast": lambda client, _scene: post_channel(client, "broadcast"),
    "post broadcast": lambda client, scene: post_message(client, scene.broadcast_id),
    "read session": define_request("GET", "/sessions/{session_id}"),
    "share asset": lambda client, scene: share_asset(
        client, f"/sessions/{scene.session_id}", scene.asset_id
    ),
    "open canvas": define_request("POST", "/sessions/{session_id}/canvas-token"),
    "start stream": lambda client, scene: post_stream(client, scene.session),
    "stop stream": define_request("POST", "/streams/{stream_id}/stop"),
    "create session": lambda client, _scene: post_session(client),
    "start session": define_request("POST", "/sessions/{scheduled_session_id}/start"),
    "cancel session": define_request("DELETE", "/sessions/{scheduled_session_id}"),
    "end session": define_request("POST", "/sessions/{session_id}/end"),
    "start recording": define_request("POST", "/sessions/{session_id}/recording"),
    "read events": define_request("GET", "/events"),
    "create event": lambda client, _scene: post_event(client),
    "delete event": define_request("DELETE", "/events/{event_id}"),
    "assign task": lambda client, scene: post_task(client, scene.colleague),
    "set task status": define_request("PATCH", "/tasks/{task_id}", status="done"),
    "delete task": define_request("DELETE", "/tasks/{task_id}"),
    "create attribute": lambda client, _scene: post_attribute(client),
    "rename attribute": define_request("PATCH", "/attributes/{attribute_id}", name="Urgency"),
    "delete attribute": define_request("DELETE", "/attributes/{attribute_id}"),
    "invite member": lambda client, _scene: post_invitation(client),
    "list invitations": define_request("GET", "/invitations"),
    "revoke invitation": define_request("DELETE", "/invitations/{invitation_id}"),
    "change role": lambda client, scene: change_role(client, scene.colleague, "host"),
    "remove member": lambda client, scene: remove_member(client, scene.colleague),
    "read own activity": define_request("GET", "/activity"),
    "read activity of another member": define_request("GET", "/activity?userId={user_id}"),
}
