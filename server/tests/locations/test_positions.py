from datetime import timedelta

import pytest
from sqlalchemy import select

from fieldroom.core.clock import get_utc_now
from fieldroom.core.database import open_transaction
from fieldroom.locations.models import Position
from fieldroom.locations.tasks import delete_expired_positions
from tests.support.clients import get_problem
from tests.support.factories import select_values
from tests.support.locations import build_ping
from tests.support.locks import start_blocked_request
from tests.support.members import remove_member
from tests.support.rooms import create_stream


@pytest.fixture
async def sharer(field):
    await field.patch("/me", json={"shareLocation": True})
    return field


async def test_ping_is_refused_by_default(field):
    response = await field.post("/locations", json=build_ping())

    assert get_problem(response) == (403, "location_not_shared")


async def test_socket_ping_reaches_other_members(sharer, analyst, open_socket):
    sharer_socket = await open_socket(sharer)
    viewer_socket = await open_socket(analyst)

    await sharer_socket.send_event("location.ping", **build_ping(lat=56.0))

    update = await viewer_socket.receive_event("location.update")
    assert (update["userId"], update["lat"]) == (str(sharer.member.user_id), 56.0)


async def test_position_stays_in_its_organisation(sharer, foreign_admin, open_socket):
    socket = await open_socket(foreign_admin)

    (await sharer.post("/locations", json=build_ping())).raise_for_status()

    assert await socket.drain_events() == []
    assert await foreign_admin.list_values("/locations", "lat") == []


async def test_only_the_latest_position_is_stored(sharer):
    for lat, age_seconds in [(1, 30), (2, 10), (3, 20)]:
        await sharer.post("/locations", json=build_ping(lat, timedelta(seconds=age_seconds)))

    assert await select_values(Position.lat) == [2]


async def test_future_time_is_clamped_to_the_server_clock(sharer):
    await sharer.post("/locations", json=build_ping(age=timedelta(days=-1)))

    [stored_time] = await select_values(Position.at)
    assert stored_time <= get_utc_now()


async def test_turning_sharing_off_removes_the_position(sharer, analyst, open_socket):
    await sharer.post("/locations", json=build_ping())
    socket = await open_socket(analyst)

    await sharer.patch("/me", json={"shareLocation": False})

    assert (await socket.receive_event("location.removed"))["userId"] == str(sharer.member.user_id)
    assert await select_values(Position.lat) == []


@pytest.mark.parametrize(("age_minutes", "expected"), [(4, [55.0]), (6, [])])
async def test_position_expires_after_five_minutes(sharer, age_minutes, expected):
    await sharer.post("/locations", json=build_ping(age=timedelta(minutes=age_minutes)))

    listed = await sharer.list_values("/locations", "lat")
    await delete_expired_positions.run()

    assert listed == await select_values(Position.lat) == expected


async def test_latitude_out_of_range_is_refused(sharer):
    response = await sharer.post("/locations", json=build_ping(lat=91))

    assert get_problem(response) == (422, "validation_failed")


@pytest.mark.parametrize("is_streaming", [False, True])
async def test_ping_during_the_removal_of_its_member_is_refused(admin, sharer, is_streaming):
    stream_id = (await create_stream(sharer, withLocation=True))["id"] if is_streaming else None
    body = build_ping() | {"streamId": stream_id}
    await sharer.post("/locations", json=body)

    async with open_transaction() as db:
        await db.execute(select(Position).with_for_update())
        removal = await start_blocked_request(remove_member(admin, sharer))
        ping = await start_blocked_request(sharer.post("/locations", json=body))

    assert ((await removal).status_code, (await ping).status_code) == (204, 403)
