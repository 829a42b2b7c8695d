"""Reads the tables in data/ and resolves the names in them."""

import csv
from contextlib import AbstractContextManager
from datetime import timedelta
from pathlib import Path

import time_machine
from django.utils import timezone

from trato.accounts.models import User
from trato.catalog.models import VehicleModel

DATA_DIRECTORY = Path(__file__).parent / "data"

Row = dict[str, str]


def read_rows(file_name: str) -> list[Row]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def build_email(username: str) -> str:
    return f"{username}@trato.example"


def get_user(username: str) -> User:
    return User.objects.get(email=build_email(username))


def get_vehicle_model(row: Row) -> VehicleModel:
    return VehicleModel.objects.get(make__name=row["make"], name=row["model"])


def rewind_clock(row: Row) -> AbstractContextManager[object]:
    """Set the clock back by the row's `days_ago`, so that the services date what they write."""
    return rewind_clock_by(days=float(row["days_ago"]))


def rewind_clock_by(**duration: float) -> AbstractContextManager[object]:
    return time_machine.travel(timezone.now() - timedelta(**duration))
