from sqlalchemy import event

from fieldroom.core.database import get_engine
from fieldroom.organisations.permissions import Role
from tests.support.openapi import OPERATIONS
from tests.support.scene import ACTIONS, create_scene

LIST_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if operation.name.startswith(("list", "search"))
    and "OrganisationId" in operation.security_schemes
]
ROW_ADDING_ACTIONS = ["tag asset", "copy asset", "create version", "post message", "share asset"]


async def count_queries(client, request):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(get_engine().sync_engine, "before_cursor_execute", record_statement)
    (await client.request(**request)).raise_for_status()
    event.remove(get_engine().sync_engine, "before_cursor_execute", record_statement)
    return len(statements)


async def add_rows_and_count_queries(admin, scene):
    for name in ROW_ADDING_ACTIONS:
        await ACTIONS[name](admin, scene)
    return {
        operation.name: await count_queries(admin, operation.build_request(vars(scene)))
        for operation in LIST_OPERATIONS
    }


async def test_query_count_of_each_list_is_independent_of_its_rows(admin, field, create_client):
    scene = await create_scene(owner=admin, admin=admin, colleague=field)
    expected_counts = await add_rows_and_count_queries(admin, scene)
    # These free the attribute name and the email address for a second scene.
    for name in ("rename attribute", "revoke invitation", "invite member"):
        await ACTIONS[name](admin, scene)

    larger_scene = await create_scene(
        owner=await create_client(Role.HOST), admin=admin, colleague=admin
    )
    scene.asset_id = larger_scene.asset_id

    assert await add_rows_and_count_queries(admin, scene) == expected_counts
