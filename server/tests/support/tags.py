from tests.support.clients import generate_id


async def create_attribute(admin, name="Priority", attribute_type="choice", choices=None):
    """Return the id of a new attribute, by default Priority with Low, Medium and High."""
    default_choices = ["Low", "Medium", "High"] if attribute_type == "choice" else []
    body = {
        "id": generate_id(),
        "name": name,
        "type": attribute_type,
        "choices": choices or default_choices,
    }
    return (await admin.post("/attributes", json=body)).raise_for_status().json()["id"]


def set_tag(client, asset_id, attribute_id, value):
    return client.put(f"/assets/{asset_id}/tags/{attribute_id}", json={"value": value})
