import sys
import sysconfig
import venv
from pathlib import Path

import pytest

from tests.helpers import pull_page, push_records
from tests.processes import SERVER_DIRECTORY, run_command, run_server, sign_up
from tests.records import build_record


def link_dependencies(environment_directory):
    """Avoids downloads. Python skips the .pth files of a linked directory, so the checkout stays hidden."""
    site_packages = Path(sysconfig.get_path("purelib", "venv", {"base": environment_directory}))
    (site_packages / "dependencies.pth").write_text(sysconfig.get_path("purelib"))


@pytest.fixture
async def installed_cli_path(tmp_path):
    """The `pebblestep` command of a new virtual environment that holds the built wheel."""
    await run_command("poetry", "build", "--format=wheel", f"--output={tmp_path}", cwd=SERVER_DIRECTORY)
    [wheel_path] = tmp_path.glob("*.whl")
    environment_directory = tmp_path / "environment"
    venv.create(environment_directory, symlinks=True)
    await run_command(
        sys.executable,
        "-m",
        "pip",
        f"--python={environment_directory}",
        "install",
        "--no-deps",
        "--no-index",
        wheel_path,
    )
    link_dependencies(environment_directory)
    return environment_directory / "bin" / "pebblestep"


async def test_installed_wheel_migrates_and_serves(
    installed_cli_path, production_environment, empty_database_url, smtp_server, tmp_path
):
    environment = production_environment | {"DATABASE_URL": empty_database_url}

    await run_command(installed_cli_path, "migrate", environment=environment, cwd=tmp_path)
    async with run_server(environment, cli_path=installed_cli_path, cwd=tmp_path) as server:
        await sign_up(server, smtp_server)
        await push_records(server.client, build_record("task"))

        assert (await pull_page(server.client))["records"] == [build_record("task")]
