from tests.support.clients import generate_id


def post_invitation(client, email="ada@example.com", role="analyst"):
    return client.post("/invitations", json={"id": generate_id(), "email": email, "role": role})


def change_role(client, target, role):
    return client.patch(f"/members/{target.member.user_id}", json={"role": role})


def remove_member(client, target):
    return client.delete(f"/members/{target.member.user_id}")
