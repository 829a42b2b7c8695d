from argparse import ArgumentParser
from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import BaseCommand, CommandError, call_command
from psycopg import sql

from dev.seed import seed_database
from trato.accounts.models import User
from trato.core.events import flush_events


class Command(BaseCommand):
    help = "Check PostgreSQL and Redis, create the database if missing, migrate, and seed once."
    requires_system_checks = ()

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")
        parser.add_argument("--no-seed", action="store_true", help="Add no sample data.")

    def handle(self, *args: Any, **options: Any) -> None:
        check_redis()
        create_database(should_reset=options["reset"])
        call_command("migrate", verbosity=0)
        if not options["no_seed"] and not User.objects.exists():
            seed_database()
            flush_events()


def check_redis() -> None:
    try:
        redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=2).ping()
    except redis.RedisError as error:
        raise CommandError(f"Redis is unreachable; start it or set REDIS_URL. {error}") from None


def create_database(*, should_reset: bool) -> None:
    database: dict[str, Any] = settings.DATABASES["default"]
    name = sql.Identifier(database["NAME"])
    try:
        with psycopg.connect(
            dbname="postgres",
            host=database["HOST"],
            port=database["PORT"],
            user=database["USER"],
            password=database["PASSWORD"],
            autocommit=True,
            connect_timeout=3,
        ) as connection:
            if should_reset:
                connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(name))
            query = "SELECT 1 FROM pg_database WHERE datname = %s"
            if connection.execute(query, [database["NAME"]]).fetchone() is None:
                connection.execute(sql.SQL("CREATE DATABASE {}").format(name))
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise CommandError(
            f"PostgreSQL is unreachable or refused; start it or set DATABASE_URL. {reason}"
        ) from None
