import secrets
from types import SimpleNamespace

import httpx2
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from websockets.asyncio.client import connect

from tests.support.clients import ApiClient
from tests.support.library import post_folder
from tests.support.processes import wait_until
from tests.support.sockets import EventSocket


class DeploymentClient(ApiClient):
    """A client that knows only the public URL, and never touches the database."""

    def __init__(self, public_url, ssl_context):
        super().__init__(base_url=public_url, verify=ssl_context)
        self.public_url = public_url
        self.ssl_context = ssl_context

    async def sign_in(self, identity_provider, email):
        verifier = secrets.token_urlsafe(32)
        start = await self.get_json(
            "/auth/sso/start",
            redirectUri="fieldroom://sign-in-callback",
            codeChallenge=create_s256_code_challenge(verifier),
        )
        params = httpx2.URL(start["url"]).params
        claims = {"sub": email, "email": email, "email_verified": True}
        identity_provider.set_identity(params["nonce"], claims)
        callback = await self.get(
            params["redirect_uri"], params={"state": params["state"], "code": "code"}
        )
        code = httpx2.URL(callback.headers["Location"]).params["code"]
        response = await self.post("/auth/token", json={"code": code, "codeVerifier": verifier})
        self.headers["Authorization"] = f"Bearer {response.json()['accessToken']}"
        [self.headers["X-Org-Id"]] = await self.list_values("/orgs", "id")

    async def create_folder(self):
        response = await post_folder(self)
        return SimpleNamespace(**response.raise_for_status().json())

    async def wait_for_asset_field(self, asset_id, name):
        async def get_value():
            return (await self.get_json(f"/assets/{asset_id}"))[name]

        return await wait_until(get_value)

    def connect_socket(self, path):
        return connect(
            self.public_url.replace("https", "wss") + path,
            ssl=self.ssl_context,
            additional_headers={name: self.headers[name] for name in ("Authorization", "X-Org-Id")},
            create_connection=EventSocket,
        )
