import pytest

from tests.deployment.installation import REPOSITORY, Installation
from tests.support.media import encode_image
from tests.support.stores import create_temporary_database

BACKUP_SCRIPT = REPOSITORY / "deploy/backup.sh"
RESTORE_SCRIPT = REPOSITORY / "deploy/restore.sh"


@pytest.fixture
async def asset_id(client, folder):
    asset_id = await client.upload_file(folder, encode_image(), title="Culvert")
    await client.wait_for_asset_field(asset_id, "sha256")
    return asset_id


@pytest.fixture
def backup_directory(deployment, asset_id, tmp_path):
    deployment.installation.run_program(BACKUP_SCRIPT, tmp_path / "backup")
    return tmp_path / "backup"


@pytest.fixture
async def restored(executable, backup_directory, exit_stack, tmp_path):
    variables = {
        "DATABASE_URL": await exit_stack.enter_async_context(create_temporary_database()),
        "FIELDROOM_MEDIA_DIRECTORY": str(tmp_path / "media"),
    }
    installation = Installation(executable, variables)
    installation.run_program(RESTORE_SCRIPT, backup_directory)
    return installation


async def test_restored_server_serves_the_same_library(client, asset_id, restored):
    restored.run_cli("migrate")
    restored.run_cli("verify-storage")

    async with restored.create_api() as api:
        client.base_url = api.url

        assert asset_id in await client.list_values("/search", "id", q="culvert")
        assert (await client.get(f"/assets/{asset_id}/file")).content == encode_image()
        assert (await client.get(f"/assets/{asset_id}/thumbnail")).status_code == 200


def test_verify_storage_names_the_asset_of_a_missing_original(asset_id, restored, tmp_path):
    for path in (tmp_path / "media").rglob("original"):
        path.unlink()

    result = restored.run_cli("verify-storage", check=False)

    [line] = [line for line in result.stdout.splitlines() if asset_id in line]
    assert (result.returncode, line.split()[0]) == (1, "missing")


def test_restore_refuses_a_database_that_is_in_use(deployment, backup_directory):
    result = deployment.installation.run_program(RESTORE_SCRIPT, backup_directory, check=False)

    assert result.returncode == 1
