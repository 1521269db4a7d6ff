import pytest

from tests.support.clients import get_problem
from tests.support.plan import post_event
from tests.support.rooms import create_session

MARCH = {"from": "2027-03-01T00:00:00Z", "to": "2027-04-01T00:00:00Z"}


@pytest.mark.parametrize(
    ("start", "end", "expected_count"),
    [
        ("02-20T09:00", "04-10T09:00", 1),
        ("02-28T23:00", "03-01T01:00", 1),
        ("02-28T23:00", "03-01T00:00", 0),
        ("04-01T00:00", "04-01T01:00", 0),
    ],
)
async def test_range_lists_the_events_that_overlap_it(analyst, start, end, expected_count):
    await post_event(analyst, start=f"2027-{start}:00Z", end=f"2027-{end}:00Z")

    assert len(await analyst.list_values("/events", "id", **MARCH)) == expected_count


async def test_edit_that_moves_the_start_past_the_end_is_refused(analyst):
    event = (await post_event(analyst)).json()

    response = await analyst.patch(f"/events/{event['id']}", json={"start": event["end"]})

    assert get_problem(response) == (422, "event_ends_before_start")


async def test_event_of_another_member_cannot_be_edited(analyst, host):
    event = (await post_event(analyst)).json()

    response = await host.patch(f"/events/{event['id']}", json={"title": "Audit"})

    assert get_problem(response) == (403, "permission_denied")


async def test_session_of_another_organisation_cannot_be_linked(analyst, foreign_admin):
    session = await create_session(foreign_admin)

    assert get_problem(await post_event(analyst, sessionId=session["id"])) == (
        404,
        "session_not_found",
    )


async def test_event_outlives_its_cancelled_session(host):
    session = await create_session(host)
    await post_event(host, sessionId=session["id"])

    await host.delete(f"/sessions/{session['id']}")

    assert await host.list_values("/events", "sessionId") == [None]
