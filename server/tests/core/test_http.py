import base64

import pytest
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.core.limits import MAX_JSON_BODY_BYTES
from fieldroom.core.pagination import encode_cursor
from tests.support.clients import generate_id, get_problem
from tests.support.factories import create_folder
from tests.support.library import post_folder


async def test_health_names_the_product_and_api_version(anonymous):
    response = await anonymous.get("/health")

    assert response.json() == {"product": "Fieldroom", "apiVersion": 1}


async def test_unknown_path_is_a_problem_document(anonymous):
    assert get_problem(await anonymous.get("/missing")) == (404, "not_found")


async def test_validation_error_names_the_field(field):
    response = await field.post("/folders", json={"id": generate_id(), "visibility": "shared"})

    assert response.json()["detail"] == "body.name: Field required"


async def test_oversized_json_body_is_refused_with_the_limit(field):
    response = await field.post("/folders", json={"name": "x" * MAX_JSON_BODY_BYTES})

    assert get_problem(response) == (413, "body_too_large")
    assert "1 MiB" in response.json()["detail"]


async def test_failed_commit_is_not_reported_as_success(field, monkeypatch):
    async def fail_commit(_session):
        raise ConnectionError

    # The first use of an access token commits too, before the route runs.
    await field.get("/me")

    with monkeypatch.context() as patch:
        patch.setattr(AsyncSession, "commit", fail_commit)
        response = await post_folder(field)

    assert response.is_server_error


async def test_pages_hold_each_row_once_when_sort_values_tie(field):
    folders = [await create_folder(field.member, name="Same") for _ in range(3)]

    first_page = await field.get_json("/folders", limit=2)
    last_page = await field.get_json("/folders", limit=2, cursor=first_page["nextCursor"])

    listed_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert listed_ids == sorted(str(folder.id) for folder in folders)
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("payload", [b"{", b"[]", b"[1, 2]", b'["\\u0000", "%s"]' % (b"1" * 32)])
async def test_malformed_cursor_is_refused(field, payload):
    cursor = base64.urlsafe_b64encode(payload).decode()

    response = await field.get("/folders", params={"cursor": cursor})

    assert get_problem(response) == (422, "invalid_cursor")


async def test_cursor_whose_time_overflows_in_utc_is_refused(field):
    cursor = encode_cursor(["9999-12-31T23:59:59-23:59", generate_id()])

    response = await field.get("/activity", params={"cursor": cursor})

    assert get_problem(response) == (422, "invalid_cursor")
