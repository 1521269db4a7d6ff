from fieldroom.assets.models import Asset
from fieldroom.core.database import open_transaction
from fieldroom.trash.purge import purge_assets
from tests.support.clients import generate_id


def post_folder(client, **fields):
    defaults = {"id": generate_id(), "name": "Ridge", "visibility": "shared"}
    return client.post("/folders", json=defaults | fields)


def post_clip(client, source_id, **fields):
    defaults = {"id": generate_id(), "title": "Clip"}
    return client.post(f"/assets/{source_id}/clips", json=defaults | fields)


async def copy_asset(client, asset_id, folder):
    """Return the id of the copy."""
    body = {"id": generate_id(), "folderId": str(folder.id)}
    (await client.post(f"/assets/{asset_id}/copies", json=body)).raise_for_status()
    return body["id"]


async def move_asset(client, asset_id, folder):
    body = {"folderId": str(folder.id)}
    (await client.patch(f"/assets/{asset_id}", json=body)).raise_for_status()


async def purge_asset(asset_id):
    async with open_transaction() as db:
        await purge_assets(db, Asset.id == asset_id)
