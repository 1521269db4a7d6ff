import asyncio
import os
from types import SimpleNamespace

import pytest
from websockets.frames import CloseCode

from fieldroom.organisations.models import Member
from fieldroom.organisations.permissions import Role
from tests.faults import invariants
from tests.faults.workload import SimulatedMember, Workload
from tests.support.chat import create_channel
from tests.support.factories import create_folder, update_rows
from tests.support.mediamtx import publish_media, run_media_server
from tests.support.processes import wait_until
from tests.support.recordings import list_colors, wait_for_parts
from tests.support.rooms import create_live_session, create_stream
from tests.support.services import FIELDROOM_COMMAND, ApiService, Service
from tests.support.tcp_proxy import TcpProxy

CHANNEL_COUNT = 20
MEMBERS_PER_CHANNEL = 10
OUTAGE_SECONDS = 3
DRAIN_TIMEOUT_SECONDS = 60


@pytest.fixture
async def cluster(exit_stack, monkeypatch):
    start = exit_stack.enter_async_context
    media_server = await start(run_media_server(monkeypatch))
    database_proxy = await start(TcpProxy(os.environ["DATABASE_URL"]))
    redis_proxy = await start(TcpProxy(os.environ["REDIS_URL"]))
    variables = {"DATABASE_URL": database_proxy.url, "REDIS_URL": redis_proxy.url}
    worker_command = [*FIELDROOM_COMMAND, "worker", "--concurrency", "1"]
    return SimpleNamespace(
        media_server=media_server,
        database_proxy=database_proxy,
        redis_proxy=redis_proxy,
        workers=[await start(Service(*worker_command, variables=variables)) for _ in range(2)],
        apis=[await start(ApiService(variables=variables)) for _ in range(2)],
    )


@pytest.fixture
def workload(cluster):
    return Workload([api.address for api in cluster.apis])


@pytest.fixture
async def members(workload, host, create_client):
    folder = await create_folder(host.member)
    members = []
    for _ in range(CHANNEL_COUNT):
        clients = [await create_client(Role.FIELD) for _ in range(MEMBERS_PER_CHANNEL)]
        channel_id = await create_channel(host, "group", *clients)
        for client in clients:
            members.append(SimulatedMember(workload, client, folder, channel_id, seed=len(members)))
    await update_rows(Member, share_location=True)
    return members


@pytest.fixture
async def finish_workload(workload, members):
    """Start the members. The function waits for their last writes and for every socket."""
    socket_tasks = [asyncio.create_task(member.keep_socket_open()) for member in members]
    action_tasks = [asyncio.create_task(member.run_actions()) for member in members]

    async def are_sockets_open():
        return all(member.socket for member in members)

    async def finish():
        workload.stopped.set()
        await asyncio.wait_for(asyncio.gather(*action_tasks), DRAIN_TIMEOUT_SECONDS)
        await wait_until(are_sockets_open)

    yield finish
    for task in socket_tasks + action_tasks:
        task.cancel()
    await asyncio.wait(socket_tasks + action_tasks)


async def interrupt_service(service, workload):
    await service.kill()
    await asyncio.sleep(OUTAGE_SECONDS)
    await service.start()
    await workload.wait_for_progress()


async def test_acknowledged_writes_survive_crashes_and_lost_connections(
    cluster, workload, finish_workload, host, tmp_path
):
    session = await create_live_session(host)
    session_path = f"/sessions/{session['id']}"
    (await host.post(f"{session_path}/recording")).raise_for_status()
    stream = await create_stream(host, session)

    async with publish_media(stream, "red"):
        await wait_for_parts(stream)
        for service in (cluster.apis[0], cluster.workers[0], cluster.media_server):
            await interrupt_service(service, workload)
    async with publish_media(stream, "blue"):
        await wait_for_parts(stream, part_count=2)
        for proxy in (cluster.redis_proxy, cluster.database_proxy):
            await interrupt_service(proxy, workload)
        (await host.post(f"{session_path}/end")).raise_for_status()
    await finish_workload()
    await invariants.wait_for_background_jobs()

    print(f"HTTP statuses: {workload.status_counts}; close codes: {workload.close_code_counts}")
    assert {status for status in workload.status_counts if status >= 500} == {503}
    assert CloseCode.INTERNAL_ERROR not in workload.close_code_counts
    await invariants.assert_all_states_are_final()
    await invariants.assert_messages_exist_once(workload, host)
    await invariants.assert_uploads_exist_once(workload)
    await invariants.assert_hashes_match(workload, host)
    [[_composite, video]] = await host.list_values(f"{session_path}/recordings", "assets")
    (tmp_path / "video.mp4").write_bytes((await host.get(f"/assets/{video['id']}/file")).content)
    assert list_colors(tmp_path / "video.mp4") == ["red", "blue"]
