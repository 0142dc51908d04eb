"""Bounds how long a server or worker process can wait for PostgreSQL, or make it wait."""

from sqlalchemy import text

APPLICATION_NAME = "roost"
LOCK_TIMEOUT_SECONDS = 3
STATEMENT_TIMEOUT_SECONDS = 10
IDLE_TRANSACTION_TIMEOUT_SECONDS = 10

TIMEOUT_CONNECT_ARGUMENTS = {
    # Enforced by the client, for a connection that does not deliver PostgreSQL's own timeout error.
    "command_timeout": STATEMENT_TIMEOUT_SECONDS + 2,
    "server_settings": {
        "application_name": APPLICATION_NAME,
        "lock_timeout": f"{LOCK_TIMEOUT_SECONDS}s",
        "statement_timeout": f"{STATEMENT_TIMEOUT_SECONDS}s",
        "idle_in_transaction_session_timeout": f"{IDLE_TRANSACTION_TIMEOUT_SECONDS}s",
    },
}

# PostgreSQL's timeouts miss a client that freezes while it sends a batch or receives a result: its
# session stays "active" and keeps its locks. Every server process runs this periodically.
TERMINATE_STALLED_SESSIONS = text(
    """
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user
        AND application_name = :application_name
        AND state = 'active' AND wait_event_type = 'Client'
        AND query_start < now() - make_interval(secs => :timeout_seconds)
    """
).bindparams(application_name=APPLICATION_NAME, timeout_seconds=IDLE_TRANSACTION_TIMEOUT_SECONDS)
