"""Creates the development database if it is missing, migrates it and seeds it."""

import argparse
import os
import sys

import django
import psycopg
from django.conf import settings
from django.core.management import call_command
from psycopg import sql

POSTGRESQL_HELP = """\
Cannot prepare the PostgreSQL database: {error}
Start PostgreSQL and give your user a role that can create databases
(sudo -u postgres createuser --createdb "$USER"), or set DATABASE_URL to another server."""


def create_database(*, should_reset: bool) -> None:
    name = settings.DATABASES["default"]["NAME"]
    with psycopg.connect(
        os.environ["DATABASE_URL"], dbname="postgres", autocommit=True, connect_timeout=5
    ) as connection:
        if should_reset:
            drop = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(drop.format(sql.Identifier(name)))
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    parser.add_argument("--no-seed", action="store_true", help="create no sample posts")
    arguments = parser.parse_args()

    django.setup()
    try:
        create_database(should_reset=arguments.reset)
    except psycopg.Error as error:
        sys.exit(POSTGRESQL_HELP.format(error=error))
    call_command("migrate", verbosity=0)

    import seed  # Imports models, which need django.setup().

    seed.create_moderator()
    if not arguments.no_seed:
        seed.create_sample_posts()


if __name__ == "__main__":
    main()
