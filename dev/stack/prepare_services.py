"""Check that PostgreSQL and Redis are reachable, and create the database when it is missing.

With --reset, the database and the Redis index are emptied first.
"""

import os
import sys

import psycopg
import redis
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CONNECT_TIMEOUT_SECONDS = 5


def prepare_database(database_url: str, should_reset: bool) -> None:
    name = str(conninfo_to_dict(database_url)["dbname"])
    identifier = sql.Identifier(name)
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    ) as connection:
        if should_reset:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(identifier))


def prepare_redis(redis_url: str, should_reset: bool) -> None:
    client = redis.Redis.from_url(redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS)
    client.ping()
    if should_reset:
        client.flushdb()


def main() -> None:
    should_reset = "--reset" in sys.argv
    try:
        prepare_database(os.environ["DATABASE_URL"], should_reset)
        prepare_redis(os.environ["REDIS_URL"], should_reset)
    except psycopg.Error as error:
        sys.exit(
            f"Cannot use PostgreSQL at DATABASE_URL: {error}\n\n"
            "Start PostgreSQL and set DATABASE_URL, or create the default role as a superuser:\n"
            "  psql postgres -c \"CREATE ROLE shamash LOGIN CREATEDB PASSWORD 'shamash'\""
        )
    except redis.RedisError as error:
        sys.exit(
            f"Cannot use Redis at REDIS_URL: {error}\n\n"
            "Start Redis (redis-server), or set REDIS_URL to the address of a running one."
        )


if __name__ == "__main__":
    main()
