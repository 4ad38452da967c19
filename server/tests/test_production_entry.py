import socket
from unittest.mock import patch

import pytest
from alembic import command

from dev.databases import create_temporary_database
from pebblestep import cli
from pebblestep.main import create_production_app
from pebblestep.migration import create_alembic_config
from tests.helpers import create_client, get_error
from tests.processes import run_server, sign_up
from tests.sockets import open_subscription


@pytest.fixture(autouse=True)
def set_environment(production_environment, monkeypatch):
    for name, value in production_environment.items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def closed_port():
    """A loopback port that is reserved but refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


def get_exit_message(command_name):
    """Runs a command that must exit with one line of text."""
    with (
        patch("sys.argv", ["pebblestep", command_name]),
        patch("uvicorn.run"),
        pytest.raises(SystemExit) as exit_info,
    ):
        cli.main()
    [message] = exit_info.value.code.splitlines()
    return message


@pytest.mark.parametrize(
    "name",
    [
        "DATABASE_URL",
        "TOKEN_SECRET",
        "DATA_ENCRYPTION_SECRET",
        "SMTP_HOST",
        "SMTP_SENDER",
        "LANGUAGE_MODEL_URL",
    ],
)
def test_serve_names_a_missing_variable(monkeypatch, name):
    monkeypatch.delenv(name)

    assert f"{name}: Field required" in get_exit_message("serve")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("TOKEN_SECRET", "short-hunter2"),
        ("TOKEN_SECRET", "hunter2" * 10),
        ("DATA_ENCRYPTION_SECRET", "short-hunter2"),
        ("DATABASE_URL", "password=hunter2"),
        ("DATABASE_URL", "postgresql://sam:hunter2/pebblestep"),
        ("SMTP_SENDER", "hunter2"),
    ],
)
def test_serve_names_a_weak_or_invalid_variable_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    message = get_exit_message("serve")

    assert name in message
    assert "hunter2" not in message


@pytest.mark.parametrize("command_name", ["serve", "migrate", "reset-sync"])
def test_unreachable_database_is_named_without_its_password(monkeypatch, closed_port, command_name):
    monkeypatch.setenv(
        "DATABASE_URL", f"postgresql://sam:hunter2@127.0.0.1:{closed_port}/app?password=hunter2"
    )

    message = get_exit_message(command_name)

    assert "Cannot connect to PostgreSQL at DATABASE_URL" in message
    assert "hunter2" not in message


def test_serve_refuses_a_database_with_pending_migrations(monkeypatch):
    with create_temporary_database() as database_url:
        command.downgrade(create_alembic_config(database_url), "-1")
        monkeypatch.setenv("DATABASE_URL", database_url)

        assert "pebblestep migrate" in get_exit_message("serve")


@pytest.mark.parametrize("path", ["/dev/sign-in-code", "/dev/language-model"])
async def test_production_app_has_no_dev_route(path):
    async with create_client(create_production_app()) as client:
        assert get_error(await client.get(path)) == (404, "not_found")


async def test_log_holds_no_client_address(production_environment, smtp_server, capfd):
    async with run_server(production_environment) as server:
        tokens = await sign_up(server, smtp_server)
        async with open_subscription(server.port, tokens):
            output = capfd.readouterr()

    assert "127.0.0.1" not in output.out + output.err
