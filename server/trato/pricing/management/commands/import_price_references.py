import re
from argparse import ArgumentTypeError
from collections import Counter
from collections.abc import Sequence
from decimal import Decimal
from pathlib import Path
from typing import Any

from django.core.management.base import CommandError, CommandParser

from trato.catalog.importing.command import ImportCommand, UpsertCounts
from trato.catalog.importing.tables import ImportFileError
from trato.pricing.importing.formats import READERS, Trim
from trato.pricing.importing.references import (
    TrimMatch,
    calculate_median_prices,
    match_trims,
    save_median_prices,
)
from trato.pricing.models import MAX_SOURCE_LENGTH
from trato.pricing.references import get_source_spelling

MIN_PRICE_MULTIPLIER = Decimal("0.1")
MAX_PRICE_MULTIPLIER = Decimal(5)
REPORTED_MODEL_COUNT = 20


def parse_price_multiplier(text: str) -> Decimal:
    if re.fullmatch(r"[0-9]+([.,][0-9]+)?", text):
        multiplier = Decimal(text.replace(",", "."))
        if MIN_PRICE_MULTIPLIER <= multiplier <= MAX_PRICE_MULTIPLIER:
            return multiplier
    raise ArgumentTypeError(f"expected {MIN_PRICE_MULTIPLIER} to {MAX_PRICE_MULTIPLIER}")


def parse_source(text: str) -> str:
    source = " ".join(text.split())
    if not 0 < len(source) <= MAX_SOURCE_LENGTH:
        raise ArgumentTypeError(f"expected 1 to {MAX_SOURCE_LENGTH} characters")
    return source


class Command(ImportCommand):
    help = "Store one source's median price for each catalog model and year. -v 2 lists every row."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "files", nargs="+", type=Path, metavar="file", help="CSV or XLSX, of one source."
        )
        parser.add_argument("--format", required=True, choices=list(READERS))
        parser.add_argument(
            "--source", required=True, type=parse_source, help="The name that users see."
        )
        parser.add_argument(
            "--price-multiplier",
            type=parse_price_multiplier,
            help="Applied to every price. Required for ministry, which holds tax values.",
        )
        super().add_arguments(parser)

    def run_import(self, options: dict[str, Any]) -> UpsertCounts:
        if options["format"] == "ministry" and options["price_multiplier"] is None:
            raise CommandError(
                "--format ministry holds tax values, so it requires --price-multiplier, the ratio "
                "of market price to tax value (such as 1.2)."
            )
        rows: list[Trim | None] = []
        for path in options["files"]:
            self.report_progress(f"Reading {path.name}")
            rows += READERS[options["format"]](path, options["encoding"])

        self.report_progress(f"Matching {len(rows)} rows")
        matches = match_trims(trim for trim in rows if trim and trim.prices_by_year)
        self._report_matches(matches, row_count=len(rows), verbosity=options["verbosity"])
        median_prices = calculate_median_prices(
            matches, price_multiplier=options["price_multiplier"] or Decimal(1)
        )
        if not median_prices:
            raise ImportFileError("No row matches a catalog model within that model's years.")

        self.report_progress(f"Saving {len(median_prices)} reference prices")
        return save_median_prices(median_prices, source=get_source_spelling(options["source"]))

    def _report_matches(
        self, matches: Sequence[TrimMatch], *, row_count: int, verbosity: int
    ) -> None:
        if verbosity > 1:
            for match in matches:
                self.stdout.write(f"{_describe_trim(match)} -> {_describe_result(match)}")

        unmatched = [match for match in matches if not match.prices_by_year]
        matched_count = len(matches) - len(unmatched)
        self.stdout.write(
            f"{row_count} rows: {row_count - len(matches)} skipped, {len(unmatched)} unmatched, "
            f"{matched_count} matched ({matched_count / max(len(matches), 1):.1%} of the rest)."
        )
        if unmatched:
            self.stdout.write("Unmatched models with the most rows:")
        for name, count in Counter(map(_describe_mismatch, unmatched)).most_common(
            REPORTED_MODEL_COUNT
        ):
            self.stdout.write(f"  {count:>4}  {name}")


def _describe_trim(match: TrimMatch) -> str:
    return f"{match.trim.make_name} {match.trim.line}"


def _describe_result(match: TrimMatch) -> str:
    if match.model is None:
        return "unmatched"
    return match.model.full_name if match.prices_by_year else _describe_mismatch(match)


def _describe_mismatch(match: TrimMatch) -> str:
    if match.model is None:
        return " ".join([match.trim.make_name, *match.trim.line.split()[:1]])
    model = match.model
    return f"{model.full_name}, outside its years {model.first_year}-{model.last_year or ''}"
