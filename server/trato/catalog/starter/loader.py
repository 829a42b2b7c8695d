"""The catalog that a new database starts with, read from the CSV files of this package.

Migration 0002 runs this module, so neither it nor the files may change what they insert.
docs/importing.md says how to ship a catalog change.
"""

import csv
from pathlib import Path

from django.apps.registry import Apps

from trato.catalog.constants import MIN_YEAR, OTHER_CITY_NAME, OTHER_MAKE_NAME, OTHER_MODEL_NAME

DATA_DIRECTORY = Path(__file__).parent


def load_starter_catalog(apps: Apps) -> None:
    """Insert every starter row. `apps` is a migration's model registry, or the global one."""
    _load_vehicles(apps)
    _load_cities(apps)
    rate_class = apps.get_model("catalog", "RegulatoryRate")
    rate_class.objects.bulk_create(rate_class(**row) for row in _read_rows("regulatory_rates.csv"))


def _load_vehicles(apps: Apps) -> None:
    make_class = apps.get_model("catalog", "Make")
    model_class = apps.get_model("catalog", "VehicleModel")
    makes = {
        row["name"]: make_class(name=row["name"], aliases=_split_list(row["aliases"]))
        for row in _read_rows("makes.csv")
    }
    makes[OTHER_MAKE_NAME] = make_class(name=OTHER_MAKE_NAME, is_other=True)
    make_class.objects.bulk_create(makes.values())

    rows = _read_rows("vehicle_models.csv")
    model_class.objects.bulk_create(
        model_class(
            make=makes[row["make"]],
            vehicle_type=row["vehicle_type"],
            name=row["name"],
            first_year=row["first_year"],
            last_year=row["last_year"] or None,
            aliases=_split_list(row["aliases"]),
        )
        for row in rows
    )
    make_types = {(row["make"], row["vehicle_type"]) for row in rows}
    make_types |= {(OTHER_MAKE_NAME, "car"), (OTHER_MAKE_NAME, "motorcycle")}
    model_class.objects.bulk_create(
        model_class(
            make=makes[make_name],
            vehicle_type=vehicle_type,
            name=OTHER_MODEL_NAME,
            first_year=MIN_YEAR,
            is_other=True,
        )
        for make_name, vehicle_type in sorted(make_types)
    )


def _load_cities(apps: Apps) -> None:
    city_class = apps.get_model("catalog", "City")
    departments = {row["code"]: row["name"] for row in _read_rows("departments.csv")}
    city_class.objects.bulk_create(
        city_class(**row, department=departments[row["code"][:2]], rank=rank)
        for rank, row in enumerate(_read_rows("cities.csv"), start=1)
    )
    city_class.objects.bulk_create(
        city_class(code=code, name=OTHER_CITY_NAME, department=name, is_other=True)
        for code, name in departments.items()
    )


def _read_rows(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def _split_list(cell: str) -> list[str]:
    return cell.split("|") if cell else []
