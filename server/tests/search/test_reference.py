"""Compares search with a naive implementation after seeded random edits through the API."""

from dataclasses import dataclass
from random import Random
from unittest.mock import AsyncMock

import pytest

from fieldroom.organisations.permissions import Role
from fieldroom.search import service
from tests.support.factories import create_folder
from tests.support.tags import create_attribute, set_tag

# Each word as written, and as the reference compares it.
WORDS = {
    "Blade": "blade",
    "blast": "blast",
    "Café": "cafe",
    "CABLE": "cable",
    "pier": "pier",
    "Pièce": "piece",
    "mast": "mast",
}
PRIORITIES = ["Low", "Medium", "High"]
SORT_KEYS = {
    "capturedAt": lambda asset: asset.day,
    "sizeBytes": lambda asset: asset.size,
    "title": lambda asset: [WORDS[word] for word in asset.title.split()],
}


@dataclass
class ReferenceAsset:
    id: str
    owner: object
    folder: object
    title: str
    day: str
    size: int
    is_located: bool
    priority: str | None = None
    is_deleted: bool = False


def generate_title(random):
    return " ".join(random.sample(list(WORDS), 2))


def generate_day(random):
    return f"2026-03-{random.randint(10, 14)}"


async def add_random_asset(random, owner, folder):
    asset = ReferenceAsset(
        "",
        owner,
        folder,
        generate_title(random),
        generate_day(random),
        random.randint(1, 4),
        random.random() < 0.5,
    )
    location = {"lat": 1, "lng": 2} if asset.is_located else {}
    asset.id = await owner.upload_file(
        folder,
        bytes(asset.size),
        title=asset.title,
        fileName="0",
        capturedAt=f"{asset.day}T12:00:00Z",
        **location,
    )
    return asset


async def apply_random_edit(random, asset, folders, priority_id):
    path = f"/assets/{asset.id}"
    match random.choice(["tag", "tag", "tag", "untag", "rename", "move", "delete"]):
        case "tag":
            asset.priority = random.choice(PRIORITIES)
            return await set_tag(asset.owner, asset.id, priority_id, asset.priority)
        case "untag":
            asset.priority = None
            return await asset.owner.delete(f"{path}/tags/{priority_id}")
        case "rename":
            asset.title = generate_title(random)
            return await asset.owner.patch(path, json={"title": asset.title})
        case "move":
            asset.folder = random.choice(folders)
            return await asset.owner.patch(path, json={"folderId": str(asset.folder.id)})
        case "delete":
            asset.is_deleted = True
            return await asset.owner.delete(path)


def generate_query(random):
    words = random.sample([*WORDS.values(), "high"], random.randint(0, 2))
    filters = {
        "tag": [f"Priority={value}" for value in random.sample(PRIORITIES, random.randint(1, 2))],
        "located": random.random() < 0.5,
        "from": generate_day(random),
        "to": generate_day(random),
    }
    return {
        "q": " ".join(word[: random.randint(1, 5)] for word in words),
        "sort": random.choice(["", "-"]) + random.choice([*SORT_KEYS, "tag:Priority"]),
        **{name: value for name, value in filters.items() if random.random() < 0.25},
    }


def is_match(asset, user_id, query):
    words = [WORDS[word] for word in f"{asset.title} {asset.folder.name}".split()]
    words.append((asset.priority or "").lower())
    return (
        not asset.is_deleted
        and asset.folder.private_owner_id in (None, user_id)
        and all(any(word.startswith(term) for word in words) for term in query["q"].split())
        and ("tag" not in query or f"Priority={asset.priority}" in query["tag"])
        and query.get("located") in (None, asset.is_located)
        and query.get("from", "0") <= asset.day <= query.get("to", "9")
    )


def search_naively(assets, user_id, query):
    matches = [asset for asset in assets if is_match(asset, user_id, query)]
    sort_field = query["sort"].removeprefix("-")
    get_key = SORT_KEYS.get(
        sort_field, lambda asset: ([None, *PRIORITIES].index(asset.priority), asset.day)
    )
    matches.sort(
        key=lambda asset: (get_key(asset), asset.id), reverse=query["sort"].startswith("-")
    )
    if sort_field not in SORT_KEYS:
        matches.sort(key=lambda asset: asset.priority is None)
    return [asset.id for asset in matches]


async def search_all_pages(client, query):
    asset_ids, cursor = [], ""
    while cursor is not None:
        page = await client.get_json("/search", limit=4, cursor=cursor, **query)
        asset_ids += [item["id"] for item in page["items"]]
        cursor = page["nextCursor"]
    return asset_ids


@pytest.mark.parametrize("seed", range(2))
# With 10 rows, some scans fill their page and the others fall back to the GIN index.
@pytest.mark.parametrize("scan_limit", [0, 10])
async def test_search_agrees_with_the_naive_reference(
    create_client, admin, monkeypatch, scan_limit, seed
):
    monkeypatch.setattr(service, "estimate_scan_limit", AsyncMock(return_value=scan_limit))
    random = Random(seed)
    priority_id = await create_attribute(admin)
    clients = [admin, await create_client(Role.FIELD)]
    assets = []
    for owner in clients:
        folders = [
            await create_folder(owner.member, name=random.choice(list(WORDS)), private=private)
            for private in (False, False, True)
        ]
        for _ in range(16):
            assets.append(asset := await add_random_asset(random, owner, random.choice(folders)))
            while not asset.is_deleted and random.random() < 0.65:
                (await apply_random_edit(random, asset, folders, priority_id)).raise_for_status()

    for _ in range(50):
        client, query = random.choice(clients), generate_query(random)
        assert await search_all_pages(client, query) == search_naively(
            assets, client.member.user_id, query
        ), query
