import pytest

from tests.support.clients import get_problem
from tests.support.openapi import OPERATIONS
from tests.support.scene import create_scene

PUBLIC_OPERATIONS = {
    "completeSso",
    "createToken",
    "getHealth",
    "openInvitation",
    "revokeToken",
    "startSso",
}

PROTECTED_OPERATIONS = [
    operation for operation in OPERATIONS if operation.name not in PUBLIC_OPERATIONS
]
ORGANISATION_OPERATIONS = [
    operation for operation in OPERATIONS if "OrganisationId" in operation.security_schemes
]


def parametrize_operations(operations):
    return pytest.mark.parametrize("operation", operations, ids=lambda operation: operation.name)


@parametrize_operations(PROTECTED_OPERATIONS)
async def test_anonymous_caller_is_refused(anonymous, operation):
    response = await anonymous.request(**operation.build_request({}))

    assert response.status_code == 401


@parametrize_operations(ORGANISATION_OPERATIONS)
async def test_member_of_another_organisation_is_refused(foreign_admin, organisation, operation):
    response = await foreign_admin.request(
        **operation.build_request({}), headers={"X-Org-Id": str(organisation.id)}
    )

    assert get_problem(response) == (403, "not_a_member")


async def test_resources_are_unreachable_by_id_from_another_organisation(
    foreign_admin, admin, field
):
    resource_ids = vars(await create_scene(owner=admin, admin=admin, colleague=field))
    operations = [
        operation for operation in PROTECTED_OPERATIONS if operation.list_parameters("path")
    ]

    responses = {
        operation.name: await foreign_admin.request(**operation.build_request(resource_ids))
        for operation in operations
    }
    # `build_request` writes JSON bodies only.
    responses["uploadChunk"] = await foreign_admin.send_chunk(resource_ids["asset_id"], b"data")

    # A 401 comes from a route that takes another kind of token. A 422 would prove nothing.
    assert {
        name: response.text
        for name, response in responses.items()
        if response.status_code not in (401, 404)
    } == {}
