import asyncpg
import pytest

from tests.support.processes import run_module
from tests.support.stores import create_temporary_database

FIRST_RELEASE_REVISION = "0006"
# Ada has read one of three messages. Ben was removed and has joined again.
FIRST_RELEASE_ROWS = """
    INSERT INTO organisations (id, name) VALUES (gen_random_uuid(), 'Harbour Rescue');
    INSERT INTO users (id, issuer, subject, display_name)
    SELECT gen_random_uuid(), 'issuer', name, name FROM unnest(ARRAY['Ada', 'Ben']) AS name;
    INSERT INTO members (org_id, user_id, role, share_location)
    SELECT organisations.id, users.id, 'admin', false FROM organisations, users;
    INSERT INTO channels (
        id, org_id, owner_id, created_at, type, name, is_session,
        last_sequence, last_activity_at, direct_user_ids
    )
    SELECT gen_random_uuid(), org_id, user_id, now(), 'direct', '', false,
        3, now(), ARRAY(SELECT id FROM users ORDER BY id)
    FROM members LIMIT 1;
    INSERT INTO channel_members (channel_id, org_id, user_id, last_read_sequence)
    SELECT channels.id, org_id, users.id, 1 FROM channels, users WHERE display_name = 'Ada';
"""


@pytest.fixture
async def upgraded_database():
    """A connection to a database that held `FIRST_RELEASE_ROWS` before `fieldroom migrate`."""
    async with create_temporary_database() as url:
        run_module("alembic", "upgrade", FIRST_RELEASE_REVISION, DATABASE_URL=url)
        connection = await asyncpg.connect(url)
        await connection.execute(FIRST_RELEASE_ROWS)
        run_module("fieldroom", "migrate", DATABASE_URL=url).check_returncode()
        yield connection
        await connection.close()


def test_migrations_match_the_models():
    result = run_module("alembic", "check")

    assert result.returncode == 0, result.stdout + result.stderr


async def test_upgrade_restores_the_direct_channel_of_a_rejoined_member(upgraded_database):
    read_positions = await upgraded_database.fetch(
        "SELECT display_name, last_read_sequence FROM channel_members JOIN users ON id = user_id"
    )

    assert dict(read_positions) == {"Ada": 1, "Ben": 3}
