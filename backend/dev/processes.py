"""Child processes and ports for development, tests and benchmarks."""

import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path

from dev.settings import build_environment
from dev.waiting import wait_until
from kkachi.config import Settings

BACKEND_DIRECTORY = Path(__file__).parents[1]
LOOPBACK_HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 60
STOP_TIMEOUT_SECONDS = 10

Process = subprocess.Popen[bytes]


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def is_port_open(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex((LOOPBACK_HOST, port)) == 0


def wait_for_port(port: int, process: Process) -> None:
    wait_until(
        lambda: is_port_open(port) or process.poll() is not None, timeout_seconds=START_TIMEOUT_SECONDS
    )
    if process.returncode is not None:
        raise ChildProcessError(f"{process.args!r} exited with code {process.returncode}")


@contextmanager
def run_python_module(
    arguments: list[str], environment: Mapping[str, str], *, quiet: bool = False
) -> Iterator[Process]:
    """Run `python -m <arguments>` until the context exits. `quiet` discards its output."""
    output = subprocess.DEVNULL if quiet else None
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=BACKEND_DIRECTORY,
        env=environment,
        stdin=subprocess.DEVNULL,
        stdout=output,
        stderr=output,
    )
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


@contextmanager
def run_api(
    settings: Settings,
    *,
    port: int,
    host: str = LOOPBACK_HOST,
    factory: str = "kkachi.main:create_production_app",
    quiet: bool = False,
) -> Iterator[Process]:
    """Serve the application that `factory` returns."""
    arguments = ["uvicorn", "--factory", factory, "--host", host, "--port", str(port)]
    with run_python_module(arguments, build_environment(settings), quiet=quiet) as process:
        wait_for_port(port, process)
        yield process
