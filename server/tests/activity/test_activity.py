from tests.support.factories import create_asset
from tests.support.library import purge_asset
from tests.support.plan import post_event, post_task
from tests.support.tags import create_attribute, set_tag


async def test_member_reads_only_own_entries(analyst, host):
    await post_event(analyst)
    await post_task(host)

    assert await analyst.list_values("/activity", "action") == ["event.created"]


async def test_admin_reads_all_entries_newest_first(admin, analyst, host):
    await post_event(analyst)
    await post_task(host)

    assert await admin.list_values("/activity", "userName") == ["Host", "Analyst"]


async def test_entries_are_filtered_by_action(analyst):
    await post_event(analyst, title="Survey")
    await post_task(analyst)

    assert await analyst.list_values("/activity", "targetName", action="event.created") == [
        "Survey"
    ]


async def test_entry_outlives_its_target(field, folder):
    asset_id = await field.upload_file(folder, b"data", title="Culvert")

    await purge_asset(asset_id)

    assert await field.list_values("/activity", "targetName", targetId=asset_id) == ["Culvert"]


async def test_entry_is_hidden_when_its_target_becomes_private_to_someone_else(
    admin, analyst, field, folder
):
    asset = await create_asset(folder)
    (await set_tag(analyst, asset.id, await create_attribute(admin), "High")).raise_for_status()

    await field.patch(f"/folders/{folder.id}", json={"visibility": "private"})

    assert await analyst.list_values("/activity", "id") == []
