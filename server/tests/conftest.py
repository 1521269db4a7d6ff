"""Runs the API on a loopback port, against a database and a Redis prefix of its own."""

import asyncio
import os
import secrets
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn
from alembic import command
from celery.app.task import Task
from sqlalchemy import make_url

from fieldroom.app import create_app
from fieldroom.core.clock import get_utc_now
from fieldroom.core.database import Base, get_engine, open_transaction
from fieldroom.migrations import build_alembic_config
from fieldroom.organisations.permissions import Role
from tests.support.clients import ApiClient, create_member_client
from tests.support.factories import create_folder, create_member, create_organisation
from tests.support.identity_provider import IdentityProvider
from tests.support.jobs import JobQueue
from tests.support.sockets import connect_socket
from tests.support.stores import create_temporary_database, delete_redis_keys


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def identity_provider():
    with IdentityProvider() as provider:
        yield provider


@pytest.fixture(scope="session")
def api_socket():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        yield listener


@pytest.fixture(scope="session")
def api_url(api_socket):
    return f"http://127.0.0.1:{api_socket.getsockname()[1]}"


@pytest.fixture(scope="session")
def environment(database_url, identity_provider, api_url, tmp_path_factory):
    os.environ.setdefault("REDIS_URL", "redis://localhost")
    os.environ.update(
        DATABASE_URL=database_url,
        FIELDROOM_DATABASE_POOL_SIZE="5",
        FIELDROOM_LOG_LEVEL="WARNING",
        FIELDROOM_MEDIA_DIRECTORY=str(tmp_path_factory.mktemp("media")),
        FIELDROOM_OIDC_CLIENT_ID=identity_provider.client_id,
        FIELDROOM_OIDC_CLIENT_SECRET=secrets.token_hex(),
        FIELDROOM_OIDC_ISSUER=identity_provider.issuer,
        FIELDROOM_PUBLIC_URL=api_url,
        FIELDROOM_REDIS_PREFIX=make_url(database_url).database,
        FIELDROOM_SECRET_KEY=secrets.token_hex(),
    )


@pytest.fixture(scope="session", autouse=True)
async def api_server(environment, api_socket):
    await asyncio.to_thread(command.upgrade, build_alembic_config(), "head")
    # With the default, the server could close an idle connection just as a client reuses it.
    server = uvicorn.Server(uvicorn.Config(create_app(), log_config=None, timeout_keep_alive=600))
    server_task = asyncio.create_task(server.serve([api_socket]))
    yield server
    server.should_exit = True
    await server_task
    await get_engine().dispose()


@pytest.fixture(autouse=True)
async def reset_stores(api_server):
    yield
    async with open_transaction() as db:
        for table in reversed(Base.metadata.sorted_tables):
            await db.execute(table.delete())
    await delete_redis_keys()


@pytest.fixture(autouse=True)
def job_queue(monkeypatch):
    queue = JobQueue()
    monkeypatch.setattr(
        Task, "delay", lambda task, *args, **kwargs: queue.add_call(task, args, kwargs)
    )
    return queue


@pytest.fixture
def advance_clock(time_machine):
    return lambda duration: time_machine.move_to(get_utc_now() + duration)


@pytest.fixture
async def exit_stack():
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
async def organisation():
    return await create_organisation()


@pytest.fixture
def create_client(organisation, exit_stack):
    async def create(role, *, organisation=organisation):
        member = await create_member(organisation, role)
        return await exit_stack.enter_async_context(await create_member_client(member))

    return create


@pytest.fixture
def open_socket(exit_stack):
    return lambda client: exit_stack.enter_async_context(connect_socket(client))


@pytest.fixture
async def anonymous(api_url):
    async with ApiClient(base_url=api_url) as client:
        yield client


@pytest.fixture
async def field(create_client):
    return await create_client(Role.FIELD)


@pytest.fixture
async def analyst(create_client):
    return await create_client(Role.ANALYST)


@pytest.fixture
async def host(create_client):
    return await create_client(Role.HOST)


@pytest.fixture
async def admin(create_client):
    return await create_client(Role.ADMIN)


@pytest.fixture
async def foreign_admin(create_client):
    """The admin of a second organisation."""
    return await create_client(Role.ADMIN, organisation=await create_organisation("Other"))


@pytest.fixture
async def folder(field):
    """A shared bin of the field member."""
    return await create_folder(field.member)


@pytest.fixture
async def private_folder(field):
    """A private bin of the field member."""
    return await create_folder(field.member, name="Notes", private=True)
