import json
import sys
from pathlib import Path

from tests.helpers import pull_page
from tests.processes import SERVER_DIRECTORY, run_command

SCHEMATHESIS_PATH = Path(sys.executable).with_name("schemathesis")


def write_single_record_schema(output_directory):
    """One invalid record rejects its whole batch, so a longer generated batch rarely reaches the database."""
    schema = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())
    schema["components"]["schemas"]["PushRequest"]["properties"]["records"] |= {"minItems": 1, "maxItems": 1}
    schema_path = output_directory / "openapi.json"
    schema_path.write_text(json.dumps(schema))
    return schema_path


async def test_generated_requests_get_no_server_error_and_no_undocumented_body(
    port, tokens, member_client, tmp_path
):
    await run_command(
        # Poetry can write the script's interpreter line relative to the server directory.
        sys.executable,
        SCHEMATHESIS_PATH,
        f"--config-file={SERVER_DIRECTORY / 'schemathesis.toml'}",
        "run",
        write_single_record_schema(tmp_path),
        f"--url=http://127.0.0.1:{port}",
        f"--header=Authorization: Bearer {tokens['accessToken']}",
        "--checks=not_a_server_error,content_type_conformance,response_schema_conformance",
        "--phases=fuzzing",
        environment={"NO_PROXY": "127.0.0.1"},
        cwd=tmp_path,
    )

    # Stored records show that the requests passed authentication and validation.
    assert (await pull_page(member_client))["records"] != []
