from tests.support.clients import generate_id


def post_attribute(client, **fields):
    defaults = {"id": generate_id(), "name": "Part", "type": "text"}
    return client.post("/attributes", json=defaults | fields)


async def create_attribute(admin, name="Priority", attribute_type="choice"):
    """Return the id of a new attribute, by default Priority with Low, Medium and High."""
    choices = ["Low", "Medium", "High"] if attribute_type == "choice" else []
    response = await post_attribute(admin, name=name, type=attribute_type, choices=choices)
    return response.raise_for_status().json()["id"]


def set_tag(client, asset_id, attribute_id, value):
    return client.put(f"/assets/{asset_id}/tags/{attribute_id}", json={"value": value})
