from pathlib import Path
from typing import Any

from django.core.management.base import CommandParser

from trato.catalog.importing.cities import read_cities, save_cities
from trato.catalog.importing.command import ImportCommand, UpsertCounts


class Command(ImportCommand):
    help = "Add the municipalities of DANE's DIVIPOLA file to the catalog."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path, help="CSV or XLSX.")
        super().add_arguments(parser)

    def run_import(self, options: dict[str, Any]) -> UpsertCounts:
        self.report_progress(f"Reading {options['file'].name}")
        cities = read_cities(options["file"], encoding=options["encoding"])
        self.report_progress(f"Saving {len(cities)} cities")
        return save_cities(cities)
