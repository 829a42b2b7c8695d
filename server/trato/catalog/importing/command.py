from abc import ABC, abstractmethod
from dataclasses import dataclass
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import transaction

from trato.catalog.importing.tables import ImportFileError


@dataclass(frozen=True)
class UpsertCounts:
    created: int
    updated: int
    unchanged: int


class ImportCommand(BaseCommand, ABC):
    """Runs an import in one transaction, which `--dry-run` rolls back."""

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--dry-run", action="store_true", help="Report, and save nothing.")
        parser.add_argument(
            "--encoding", default="utf-8-sig", help="Of a CSV file. Default: UTF-8."
        )

    @abstractmethod
    def run_import(self, options: dict[str, Any]) -> UpsertCounts: ...

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            with transaction.atomic():
                counts = self.run_import(options)
                transaction.set_rollback(options["dry_run"])
        except ImportFileError as error:
            raise CommandError(f"Nothing was saved. {error}") from None
        self.stdout.write(
            f"{counts.created} created, {counts.updated} updated, {counts.unchanged} unchanged."
        )
        if options["dry_run"]:
            self.stdout.write("Dry run: nothing was saved.")

    def report_progress(self, message: str) -> None:
        self.stderr.write(message, style_func=str)
