import pytest

from tests.support.chat import create_channel


@pytest.fixture
async def group_id(field, analyst):
    """A group that the field member created with the analyst."""
    return await create_channel(field, "group", analyst)


@pytest.fixture
async def broadcast_id(host):
    return await create_channel(host, "broadcast")
