"""Imports DANE's DIVIPOLA list of municipalities."""

import re
import unicodedata
from pathlib import Path

from trato.catalog.importing.command import UpsertCounts
from trato.catalog.importing.numbers import parse_integer
from trato.catalog.importing.tables import Column, InvalidRowError, Row, read_table
from trato.catalog.models import City

COLUMNS = {
    "code": Column(("codigo municipio", "codigo del municipio", "cod mpio")),
    "name": Column(("nombre municipio", "nombre del municipio", "nom mpio"), "municipio"),
}
NAME_PATTERN = re.compile(r"[A-Za-zÀ-ÿ][A-Za-zÀ-ÿ .,'()-]{0,79}")
# "San José de la Montaña", but "Santa Rosa del Sur" and "El Carmen de Viboral".
PARTICLE_PATTERN = re.compile(r"(?<= )(?:De(?: L(?:a|as|os))?|Del|Y)(?= )")


def read_cities(path: Path, *, encoding: str) -> list[City]:
    """Return unsaved cities. The department comes from the first two digits of the code."""
    departments = dict(City.objects.filter(is_other=True).values_list("code", "department"))
    cities: dict[str, City] = {}

    def add_city(row: Row) -> None:
        city = _parse_city(row, departments)
        earlier_city = cities.setdefault(city.code, city)
        if earlier_city.name != city.name:
            raise InvalidRowError(f"code {city.code} is already used by {earlier_city.name}")

    read_table(path, columns=COLUMNS, encoding=encoding).parse_rows(add_city)
    return list(cities.values())


def save_cities(cities: list[City]) -> UpsertCounts:
    """Upsert by code. A main city keeps its common name: Cartagena, not Cartagena de Indias."""
    stored_cities = City.objects.in_bulk(field_name="code")
    new_cities = [city for city in cities if city.code not in stored_cities]
    renamed_cities = [
        city
        for city in cities
        if (stored := stored_cities.get(city.code))
        and stored.rank is None
        and stored.name != city.name
    ]
    City.objects.bulk_create(
        new_cities + renamed_cities,
        update_conflicts=True,
        unique_fields=["code"],
        update_fields=["name"],
    )
    return UpsertCounts(
        created=len(new_cities),
        updated=len(renamed_cities),
        unchanged=len(cities) - len(new_cities) - len(renamed_cities),
    )


def _parse_city(row: Row, departments: dict[str, str]) -> City:
    # Spreadsheets drop the leading zero of 05001.
    code = f"{parse_integer(row['code'], name='code', min_value=1_000, max_value=99_999):05}"
    if code[:2] not in departments:
        raise InvalidRowError(f"code {code} does not start with a department's code")
    name = " ".join(unicodedata.normalize("NFC", row["name"]).split()).title()
    if not NAME_PATTERN.fullmatch(name):
        raise InvalidRowError(f"name {row['name'][:80]!r} is not a place name of 1 to 80 letters")
    name = PARTICLE_PATTERN.sub(lambda particle: particle[0].lower(), name)
    return City(code=code, name=name, department=departments[code[:2]])
