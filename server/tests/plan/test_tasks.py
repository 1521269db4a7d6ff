import pytest

from tests.support.clients import get_problem
from tests.support.plan import post_task


@pytest.fixture
async def task_path(analyst, field):
    return f"/tasks/{(await post_task(analyst, field, due='2027-03-28')).json()['id']}"


async def test_field_member_lists_only_own_tasks(analyst, field):
    await post_task(analyst, field, title="Own")
    await post_task(analyst, analyst, title="Other")

    assert await field.list_values("/tasks", "title") == ["Own"]


async def test_status_change_keeps_the_due_date(field, task_path):
    task = (await field.patch(task_path, json={"status": "doing"})).json()

    assert (task["status"], task["due"]) == ("doing", "2027-03-28")


async def test_field_member_changes_nothing_but_the_status(field, task_path):
    response = await field.patch(task_path, json={"status": "done", "due": None})

    assert get_problem(response) == (403, "permission_denied")


async def test_assignee_must_be_a_member(analyst, foreign_admin):
    assert get_problem(await post_task(analyst, foreign_admin)) == (404, "member_not_found")


async def test_new_assignee_is_notified(analyst, field, open_socket):
    socket = await open_socket(field)

    await post_task(analyst, field, title="Check the gate")

    assert (await socket.receive_event("task.assigned"))["title"] == "Check the gate"
