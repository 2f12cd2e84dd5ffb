"""Runs Celery on a moved clock: `python -m tests.delivery.celery_at_time TIMESTAMP ARGUMENT...`."""

import sys
from datetime import datetime

import time_machine
from celery.__main__ import main

if __name__ == "__main__":
    with time_machine.travel(datetime.fromisoformat(sys.argv.pop(1)).timestamp()):
        main()
