"""The `foredue` command."""

import argparse
import asyncio
import copy
import json
import logging
import re
import sys
from typing import Any

import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from foredue.api import create_api
from foredue.config import DatabaseSettings, Settings
from foredue.database import create_job_engine, create_session_factory
from foredue.migrations.runner import migrate_database
from foredue.restore import secure_restored_database

# The only large message is the token.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
TOKEN_PATTERN = re.compile(r"(?<=token=)[^&]+")


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="foredue", description="The Foredue API server.")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("migrate", help="bring the database to the current schema")
    commands.add_parser("openapi", help="print the OpenAPI document")
    commands.add_parser("rotate-epoch", help="after a restore, end every session and family")
    serve = commands.add_parser("serve", help="serve the API")
    serve.add_argument("--host", default="127.0.0.1")
    serve.add_argument("--port", type=int, default=8000)
    serve.add_argument("--workers", type=int, default=1)
    return parser


def redact_token(record: logging.LogRecord) -> bool:
    """The feed's address and an unsubscribe link hold a secret in their query."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            TOKEN_PATTERN.sub("[redacted]", value) if isinstance(value, str) else value
            for value in record.args
        )
    return True


def build_log_config() -> dict[str, Any]:
    config = copy.deepcopy(uvicorn.config.LOGGING_CONFIG)
    config["loggers"]["uvicorn.access"]["filters"] = [redact_token]
    config["loggers"]["foredue"] = {"handlers": ["default"], "level": "INFO"}
    # APScheduler warns whenever a slow mail run overlaps the next one, which is expected.
    config["loggers"]["apscheduler"] = {"handlers": ["default"], "level": "ERROR"}
    return config


def serve_api(host: str, port: int, worker_count: int) -> None:
    Settings()  # Report bad configuration once, before any worker starts.
    uvicorn.run(
        "foredue.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        log_config=build_log_config(),
        server_header=False,
        timeout_keep_alive=75,
        timeout_graceful_shutdown=10,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )


async def commit_new_epoch(settings: DatabaseSettings) -> None:
    engine = create_job_engine(settings)
    async with create_session_factory(engine).begin() as db:
        await secure_restored_database(db)
    await engine.dispose()


def run_command(arguments: argparse.Namespace) -> None:
    match arguments.command:
        case "migrate":
            migrate_database(DatabaseSettings().database_url)
        case "openapi":
            print(json.dumps(create_api().openapi(), indent=2))
        case "rotate-epoch":
            asyncio.run(commit_new_epoch(DatabaseSettings()))
        case "serve":
            serve_api(arguments.host, arguments.port, arguments.workers)


def main(argv: list[str] | None = None) -> None:
    try:
        run_command(build_parser().parse_args(argv))
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        sys.exit("Invalid configuration. " + "; ".join(problems))
    except OperationalError as error:
        sys.exit(f"Cannot use the database at DATABASE_URL: {error.orig}")
