"""Temporary databases on the PostgreSQL server that `DATABASE_URL` names."""

import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url

from foredue.migrations.runner import migrate_database

SERVER_URL = os.environ.get("DATABASE_URL", "postgresql://localhost:5432/postgres")
TERMINATE_OWN_CONNECTIONS = """
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = %s AND usename = current_user
"""


def replace_database_name(url, name):
    return make_url(url).set(database=name).render_as_string(hide_password=False)


def run_sql(database_url, statement, parameters=None):
    # This blocks the event loop, so a lock of the in-process server would stay for ever.
    with psycopg.connect(
        database_url, autocommit=True, options="-c lock_timeout=60s"
    ) as connection:
        cursor = connection.execute(statement, parameters)
        return cursor.fetchall() if cursor.description else None


@contextmanager
def create_empty_database():
    name = f"foredue_test_{uuid4().hex}"
    maintenance_url = replace_database_name(SERVER_URL, "postgres")
    run_sql(maintenance_url, f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
    try:
        yield replace_database_name(SERVER_URL, name)
    finally:
        # WITH (FORCE) fails on an autovacuum worker unless the role is a superuser.
        run_sql(maintenance_url, TERMINATE_OWN_CONNECTIONS, [name])
        run_sql(maintenance_url, f"DROP DATABASE {name}")


@contextmanager
def create_migrated_database():
    with create_empty_database() as database_url:
        migrate_database(database_url)
        yield database_url


def disable_synchronous_commit(database_url):
    """For tests that neither crash PostgreSQL nor measure time."""
    name = make_url(database_url).database
    run_sql(database_url, f"ALTER DATABASE {name} SET synchronous_commit = off")


def dump_tables(database_url):
    """Return every row of every table as one text."""
    tables = run_sql(database_url, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    return "\n".join(
        f"{table}: {row}"
        for (table,) in tables
        for (row,) in run_sql(database_url, f"SELECT t::text FROM {table} t")
    )
