"""A private Redis server that a test may stop, restart and flush."""

import subprocess

from dev.processes import LOOPBACK_HOST, find_free_port, wait_for_port


class PrivateRedisServer:
    def __init__(self):
        self.port = find_free_port()
        self.url = f"redis://{LOOPBACK_HOST}:{self.port}/0"

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception_info):
        self.stop()

    def start(self):
        arguments = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(self.port), "--save", ""]
        self.process = subprocess.Popen(arguments, stdout=subprocess.DEVNULL)
        wait_for_port(self.port, self.process)

    def stop(self):
        self.process.kill()
        self.process.wait()
