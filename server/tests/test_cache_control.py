import pytest


@pytest.mark.parametrize("path", ["/sync", "/me", "/sync?since=invalid", "/unknown"])
async def test_response_must_not_be_cached(member_client, path):
    assert (await member_client.get(path)).headers["Cache-Control"] == "no-store"
