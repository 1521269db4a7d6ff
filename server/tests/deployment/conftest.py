"""Each test runs against the wheel, and against an installation from the git URL of HEAD."""

import ssl
from contextlib import AsyncExitStack
from types import SimpleNamespace

import pytest

from tests.deployment.client import DeploymentClient
from tests.deployment.installation import REPOSITORY, Installation, build_wheel, install_package
from tests.deployment.nginx import create_certificate, create_nginx
from tests.support.mediamtx import run_media_server
from tests.support.processes import find_free_address
from tests.support.services import wait_until_healthy
from tests.support.stores import create_temporary_database, delete_redis_keys

ADMIN_EMAIL = "ada@example.com"


@pytest.fixture(scope="session", autouse=True)
async def reset_stores(api_server):
    """Replaces the reset after each test, which would delete the running workers' queues."""
    yield
    await delete_redis_keys()


@pytest.fixture(scope="session", params=["wheel", "git"])
def executable(request, tmp_path_factory):
    directory = tmp_path_factory.mktemp(request.param)
    git_url = f"git+{REPOSITORY.as_uri()}#subdirectory=server"
    requirement = build_wheel(directory) if request.param == "wheel" else git_url
    return install_package(requirement, directory / "venv")


@pytest.fixture(scope="session")
async def deployment(executable, tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    public_address, metrics_address = find_free_address(), find_free_address()
    public_url = f"https://{public_address}/fieldroom"
    ssl_context = ssl.create_default_context(cafile=create_certificate(directory))
    async with AsyncExitStack() as stack:
        start = stack.enter_async_context
        await start(run_media_server(stack.enter_context(pytest.MonkeyPatch.context())))
        variables = {
            "DATABASE_URL": await start(create_temporary_database()),
            "FIELDROOM_MEDIA_DIRECTORY": str(directory / "media"),
            "FIELDROOM_PUBLIC_URL": public_url,
            "TMPDIR": str(directory),
        }
        installation = Installation(executable, variables)
        installation.run_cli("migrate")
        installation.run_cli("create-org", "Harbour Rescue", "--admin-email", ADMIN_EMAIL)
        await start(installation.create_worker())
        _host, metrics_port = metrics_address.split(":")
        api = await start(installation.create_api("--workers", "2", "--metrics-port", metrics_port))
        await start(create_nginx(directory, public_address, api.address))
        yield SimpleNamespace(
            installation=installation,
            metrics_url=f"http://{metrics_address}/metrics",
            public_url=public_url,
            ssl_context=ssl_context,
        )


@pytest.fixture
async def client(deployment, identity_provider):
    async with DeploymentClient(deployment.public_url, deployment.ssl_context) as client:
        await wait_until_healthy(client)
        await client.sign_in(identity_provider, ADMIN_EMAIL)
        yield client


@pytest.fixture
async def folder(client):
    return await client.create_folder()
