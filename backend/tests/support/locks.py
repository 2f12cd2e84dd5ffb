"""Orders concurrent transactions by observing PostgreSQL's lock waits."""

from sqlalchemy import text

from dev.waiting import wait_until

LOCK_WAIT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def wait_for_blocked_connections(resources, *, count=1):
    def count_blocked_connections():
        with resources.engine.connect() as connection:
            return connection.scalar(LOCK_WAIT_QUERY)

    wait_until(lambda: count_blocked_connections() == count)
