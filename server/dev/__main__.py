"""The development entry: `python -m dev`."""

import sys
from types import FrameType

import click
import uvicorn

from dev.app import create_dev_app
from dev.databases import create_temporary_database, get_database_url, prepare_database
from pebblestep.database import DatabaseUnreachableError


class GracefulServer(uvicorn.Server):
    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        """Always shuts down in order. Ctrl-C arrives twice through npm, which would force an exit."""
        self.should_exit = True


def run_server(database_url: str, host: str, port: int) -> None:
    print(f"Pebblestep API: http://localhost:{port}", flush=True)
    config = uvicorn.Config(create_dev_app(database_url), host=host, port=port, log_level="warning")
    GracefulServer(config).run()


@click.command()
@click.option("--host", default="0.0.0.0", envvar="API_HOST")  # noqa: S104 - phones connect over the local network
@click.option("--port", default=8000, envvar="API_PORT")
@click.option("--temporary-database", is_flag=True, help="Use a new database and drop it on exit.")
def main(host: str, port: int, temporary_database: bool) -> None:
    try:
        if temporary_database:
            with create_temporary_database() as database_url:
                run_server(database_url, host, port)
        else:
            prepare_database(get_database_url())
            run_server(get_database_url(), host, port)
    except DatabaseUnreachableError as error:
        sys.exit(str(error))


main()
