import asyncio

import pytest
from click.testing import CliRunner

from pebblestep.cli import run_command
from pebblestep.clock import SystemClock
from tests.helpers import EMAIL

UNTIL_DATE = "2999-01-01"


@pytest.fixture
def clock():
    """The command line reads the system time, so the API must read it too."""
    return SystemClock()


@pytest.fixture
def invoke_command(database_url):
    runner = CliRunner(env={"DATABASE_URL": database_url})
    # A command starts its own event loop, which needs its own thread.
    return lambda *arguments: asyncio.to_thread(runner.invoke, run_command, arguments, catch_exceptions=False)


async def get_profile(client):
    return (await client.get("/me")).json()


async def test_grant_premium_lasts_until_the_start_of_the_given_date(member_client, invoke_command):
    await invoke_command("grant-premium", EMAIL, "--until", UNTIL_DATE)

    profile = await get_profile(member_client)
    assert (profile["plan"], profile["premiumExpiresAt"]) == ("premium", f"{UNTIL_DATE}T00:00:00.000Z")


async def test_grant_premium_ignores_the_letter_case_of_the_address(member_client, invoke_command):
    await invoke_command("grant-premium", EMAIL.upper(), "--until", UNTIL_DATE)

    assert (await get_profile(member_client))["plan"] == "premium"


@pytest.mark.usefixtures("member_client")
async def test_grant_premium_changes_no_other_account(other_member_client, invoke_command):
    await invoke_command("grant-premium", EMAIL, "--until", UNTIL_DATE)

    assert (await get_profile(other_member_client))["plan"] == "free"


async def test_expired_receipt_does_not_end_a_grant(member_client, invoke_command):
    await invoke_command("grant-premium", EMAIL, "--until", UNTIL_DATE)

    response = await member_client.put(
        "/me/entitlement", json={"receipt": "fake-receipt:2020-01-01T00:00:00Z"}
    )

    assert response.json()["plan"] == "premium"


async def test_end_premium_returns_the_account_to_the_free_plan(member_client, invoke_command):
    await invoke_command("grant-premium", EMAIL, "--until", UNTIL_DATE)

    await invoke_command("end-premium", EMAIL)

    assert (await get_profile(member_client))["plan"] == "free"


@pytest.mark.parametrize("arguments", [("grant-premium", "--until", UNTIL_DATE), ("end-premium",)])
async def test_command_names_an_unknown_address(invoke_command, arguments):
    result = await invoke_command(*arguments, "nobody@example.com")

    assert (result.exit_code, result.output) == (1, "Error: No account has email=nobody@example.com\n")


@pytest.mark.parametrize("until_date", ["next year", "2020-01-01"])
async def test_grant_premium_rejects_an_invalid_or_past_date(member_client, invoke_command, until_date):
    await invoke_command("grant-premium", EMAIL, "--until", UNTIL_DATE)

    result = await invoke_command("grant-premium", EMAIL, "--until", until_date)

    assert "--until" in result.output
    assert (await get_profile(member_client))["plan"] == "premium"
