"""The settings of the test run: a database and a Redis index next to the configured ones."""

import os
from base64 import b64encode
from urllib.parse import urlsplit

import psycopg
from psycopg import sql

BASE_DATABASE_URL = os.environ.get(
    "DATABASE_URL", "postgresql://shamash:shamash@127.0.0.1:5432/shamash"
)
BASE_REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")
DATABASE_NAME = urlsplit(BASE_DATABASE_URL).path.lstrip("/") + "_test"
ENCRYPTION_KEY = "1:" + b64encode(b"1" * 32).decode()


def replace_url_path(url, path):
    return urlsplit(url)._replace(path=f"/{path}").geturl()


def build_environment(data_directory):
    redis_index = int(urlsplit(BASE_REDIS_URL).path.lstrip("/") or 0) + 1
    return {
        "DATABASE_URL": replace_url_path(BASE_DATABASE_URL, DATABASE_NAME),
        "REDIS_URL": replace_url_path(BASE_REDIS_URL, redis_index),
        "DATA_DIRECTORY": str(data_directory),
        "JWT_SECRET": "jwt-secret-of-the-test-suite-0123456789",
        "HASH_SECRET": "hash-secret-of-the-test-suite-0123456789",
        "ENCRYPTION_KEYS": ENCRYPTION_KEY,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "Shamash <no-reply@example.com>",
        "MODEL_NAME": "test-model",
        "TRANSCRIPTION_MODEL_NAME": "test-transcription-model",
    }


def recreate_database(database_name=DATABASE_NAME):
    name = sql.Identifier(database_name)
    maintenance_url = replace_url_path(BASE_DATABASE_URL, "postgres")
    with psycopg.connect(maintenance_url, autocommit=True) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        connection.execute(sql.SQL("CREATE DATABASE {}").format(name))
