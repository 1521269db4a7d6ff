import hashlib
from uuid import uuid4

import httpx2

from fieldroom.auth.tokens import create_token_family
from fieldroom.core.database import open_transaction
from fieldroom.core.settings import get_settings
from tests.support.processes import WAIT_TIMEOUT_SECONDS


class ApiClient(httpx2.AsyncClient):
    def __init__(self, **options):
        super().__init__(timeout=WAIT_TIMEOUT_SECONDS, **options)

    async def get_json(self, path, **params):
        return (await self.get(path, params=params)).raise_for_status().json()

    async def list_values(self, path, key, **params):
        """Return the value of `key` for each item of the list at `path`."""
        return [item[key] for item in (await self.get_json(path, **params))["items"]]

    async def declare_asset(self, folder, **fields):
        defaults = {
            "id": generate_id(),
            "folderId": str(folder.id),
            "title": "Photo",
            "fileName": "photo.jpg",
            "mime": "image/jpeg",
            "sizeBytes": 10,
        }
        return await self.post("/assets", json=defaults | fields)

    async def send_chunk(self, asset_id, data, offset=0, sha256=None):
        return await self.post(
            f"/assets/{asset_id}/upload",
            data={"offset": offset, "sha256": sha256 or hashlib.sha256(data).hexdigest()},
            files={"chunk": ("chunk", data)},
        )

    async def upload_file(self, folder, data, **fields):
        """Upload `data` as a new asset and return the asset's id."""
        response = await self.declare_asset(folder, sizeBytes=len(data), **fields)
        asset_id = response.raise_for_status().json()["id"]
        (await self.send_chunk(asset_id, data)).raise_for_status()
        return asset_id


class MemberClient(ApiClient):
    """An HTTP client that is signed in as `member`."""

    def __init__(self, member, tokens):
        self.member = member
        self.tokens = tokens
        self.auth_headers = {
            "Authorization": f"Bearer {tokens.access_token}",
            "X-Org-Id": str(member.org_id),
        }
        super().__init__(base_url=get_settings().build_public_url(""), headers=self.auth_headers)


async def create_member_client(member):
    async with open_transaction() as db:
        tokens = await create_token_family(db, member.user_id)
    return MemberClient(member, tokens)


def generate_id():
    return str(uuid4())


def get_problem(response):
    """Return the status and code of a problem details response."""
    assert response.headers["Content-Type"] == "application/problem+json", response.text
    return response.status_code, response.json()["code"]
