from tests.support.clients import generate_id


async def post_channel(creator, channel_type, *members):
    member_ids = [str(client.member.user_id) for client in members]
    return await creator.post(
        "/channels",
        json={"id": generate_id(), "type": channel_type, "name": "Crew", "memberIds": member_ids},
    )


async def create_channel(creator, channel_type, *members):
    """Return the id of a new channel."""
    return (await post_channel(creator, channel_type, *members)).raise_for_status().json()["id"]


async def post_message(sender, channel_id, body="Hello", **fields):
    return await sender.post(
        f"/channels/{channel_id}/messages", json={"id": generate_id(), "body": body} | fields
    )
