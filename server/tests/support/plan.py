from tests.support.clients import generate_id


def post_event(client, **fields):
    defaults = {
        "id": generate_id(),
        "title": "Survey",
        "start": "2027-03-01T09:00:00Z",
        "end": "2027-03-01T10:00:00Z",
    }
    return client.post("/events", json=defaults | fields)


def post_task(client, assignee=None, **fields):
    defaults = {
        "id": generate_id(),
        "title": "Photograph the pier",
        "assigneeId": assignee and str(assignee.member.user_id),
    }
    return client.post("/tasks", json=defaults | fields)
