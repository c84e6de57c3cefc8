from urllib.parse import urlsplit

import psycopg
from psycopg import sql


def get_database_name(database_url: str) -> str:
    return urlsplit(database_url).path.removeprefix("/")


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=3)


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
