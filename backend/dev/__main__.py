"""Runs the server side for development: API, worker, beat and the gateway stand-in."""

import signal
import sys
import time
from contextlib import ExitStack, suppress
from typing import Annotated

import psycopg
import typer
from pydantic import ValidationError
from redis import Redis, RedisError

from dev.gateway.environment import build_gateway_environment
from dev.processes import LOOPBACK_HOST, Process, is_port_open, run_api, run_python_module, wait_for_port
from dev.seed.academy import ACCOUNTS, PASSWORD
from dev.seed.demo import LARGE_ACADEMY_CODE, SMALL_ACADEMY_CODE, seed_demo_academies
from dev.settings import build_dev_settings, build_environment
from dev.storage import connect_to_server, create_database_if_missing, delete_storage
from kkachi.clock import get_current_time
from kkachi.config import Settings
from kkachi.database import CONNECT_TIMEOUT_SECONDS
from kkachi.migrations.runner import migrate_database
from kkachi.resources import open_resources

SMTP_PORT_OFFSET = 25
INBOX_PORT_OFFSET = 26
POLL_INTERVAL_SECONDS = 0.5


def main(
    host: Annotated[
        str, typer.Option(envvar="API_HOST", help="The default lets phones connect.")
    ] = "0.0.0.0",
    port: Annotated[int, typer.Option(envvar="API_PORT")] = 8000,
    reset: Annotated[bool, typer.Option(help="Drop the database first, and seed it again.")] = False,
) -> None:
    settings = load_settings()
    check_services(settings)
    check_ports(port)
    if reset:
        delete_storage(settings)
    prepare_database(settings)

    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt), ExitStack() as stack:
        try:
            processes = start_processes(stack, settings, host=host, port=port)
            print_summary(port)
            wait_for_first_exit(processes)
        finally:
            # npm forwards the terminal's Ctrl-C a second time, which must not interrupt the clean-up.
            signal.signal(signal.SIGINT, signal.SIG_IGN)
            signal.signal(signal.SIGTERM, signal.SIG_IGN)


def load_settings() -> Settings:
    try:
        return build_dev_settings()
    except ValidationError as error:
        problem = error.errors()[0]
        sys.exit(f"{str(problem['loc'][0]).upper()} is invalid: {problem['msg']}")


def check_services(settings: Settings) -> None:
    try:
        connect_to_server(str(settings.database_url)).close()
    except psycopg.OperationalError as error:
        sys.exit(f"Cannot reach PostgreSQL. Start it or set DATABASE_URL ({str(error).splitlines()[0]}).")
    try:
        with Redis.from_url(str(settings.redis_url), socket_timeout=CONNECT_TIMEOUT_SECONDS) as redis:
            redis.ping()
    except RedisError as error:
        sys.exit(f"Cannot reach Redis. Start it or set REDIS_URL ({error}).")


def check_ports(api_port: int) -> None:
    for port in (api_port, api_port + SMTP_PORT_OFFSET, api_port + INBOX_PORT_OFFSET):
        if is_port_open(port):
            sys.exit(f"Port {port} is in use. Stop the other server or set API_PORT.")


def prepare_database(settings: Settings) -> None:
    create_database_if_missing(str(settings.database_url))
    migrate_database(str(settings.database_url))
    with open_resources(settings) as resources, resources.session_factory() as session:
        seed_demo_academies(session, settings, now=get_current_time())


def start_processes(stack: ExitStack, settings: Settings, *, host: str, port: int) -> list[Process]:
    smtp_port, inbox_port = port + SMTP_PORT_OFFSET, port + INBOX_PORT_OFFSET
    environment = build_environment(settings) | build_gateway_environment(smtp_port)
    api_url = f"http://{LOOPBACK_HOST}:{port}"
    celery = ["celery", "--quiet", "--app", "kkachi.worker"]
    commands = [
        ["dev.gateway", "--smtp-port", str(smtp_port), "--inbox-port", str(inbox_port), "--api-url", api_url],
        [*celery, "worker"],
        [*celery, "beat"],
    ]
    gateway, worker, beat = [
        stack.enter_context(run_python_module(command, environment)) for command in commands
    ]
    api = stack.enter_context(run_api(settings, host=host, port=port, factory="dev.app:create_dev_app"))
    wait_for_port(inbox_port, gateway)
    return [api, gateway, worker, beat]


def print_summary(port: int) -> None:
    usernames = ", ".join(username for username, *_ in ACCOUNTS)
    print(
        f"""
Kkachi is running. Ctrl-C stops it.

  API            http://localhost:{port}
  Admin console  http://localhost:{port}/admin
  Parents' inbox http://localhost:{port + INBOX_PORT_OFFSET}

  Academy code   {LARGE_ACADEMY_CODE} (MMS, sends at any time)
                 {SMALL_ACADEMY_CODE} (weekdays 08:00-21:00, no MMS)
  Username       {usernames}
  Password       {PASSWORD}
""",
        flush=True,
    )


def wait_for_first_exit(processes: list[Process]) -> None:
    while True:
        for process in processes:
            if process.poll() is not None:
                sys.exit(f"{process.args!r} exited with code {process.returncode}")
        time.sleep(POLL_INTERVAL_SECONDS)


if __name__ == "__main__":
    typer.run(main)
