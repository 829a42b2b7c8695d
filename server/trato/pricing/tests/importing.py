from io import StringIO

import openpyxl
from django.core.management import call_command

from trato.pricing.models import PriceReference


def write_csv(directory, text, *, name="prices.csv", encoding="utf-8"):
    path = directory / name
    path.write_bytes(text.encode(encoding))
    return path


def write_workbook(directory, rows, *, name="prices.xlsx"):
    """Write rows of uneven length, in a sheet that does not declare its size."""
    workbook = openpyxl.Workbook(write_only=True)
    sheet = workbook.create_sheet()
    for row in rows:
        sheet.append(row)
    path = directory / name
    workbook.save(path)
    return path


def import_prices(*arguments, file_format="generic", source="Guía"):
    output = StringIO()
    options = ["--format", file_format, "--source", source]
    call_command("import_price_references", *arguments, *options, stdout=output, stderr=StringIO())
    return output.getvalue()


def get_stored_prices():
    return {
        (reference.model.full_name, reference.year): reference.median_price
        for reference in PriceReference.objects.all()
    }
