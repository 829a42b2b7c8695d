"""Finds text that reads as a plate. It takes no plate, so its result cannot confirm a guess."""

import re
from collections import defaultdict

from trato.catalog.models import VehicleModel, VehicleType

# fmt: off
# Words of up to three letters that precede a number in ordinary Spanish and English.
COMMON_WORDS = frozenset({
    "a", "al", "aun", "con", "da", "dan", "das", "de", "del", "dia", "doy", "e", "el", "en", "era",
    "es", "esa", "ese", "fue", "hay", "hoy", "iva", "km", "kms", "la", "las", "le", "lo", "los",
    "mas", "max", "me", "mil", "min", "mis", "mod", "ni", "no", "o", "por", "que", "rin", "se",
    "sea", "ser", "si", "sin", "son", "su", "sus", "te", "tu", "tus", "u", "un", "una", "uno",
    "va", "van", "y", "ya",
    # Streets and months.
    "av", "cll", "cra", "kra",
    "ene", "feb", "mar", "abr", "may", "jun", "jul", "ago", "sep", "oct", "nov", "dic",
    "and", "are", "at", "do", "for", "has", "i", "in", "is", "it", "of", "or", "pay", "the", "to",
    "was",
})
# fmt: on

SEPARATOR = r"[\s.()_/-]{0,3}"
LETTERS = SEPARATOR.join(["[A-Z]"] * 3)
SUFFIXES: dict[str, str] = {
    VehicleType.CAR: SEPARATOR.join(["[0-9]"] * 3),
    VehicleType.MOTORCYCLE: SEPARATOR.join(["[0-9]", "[0-9]", "[A-Z]"]),
}
# A number with its unit, or an engine size such as "1.6".
QUANTITY_PATTERN = re.compile(
    r"\b\d+\s?(?:%|(?:mil|millones|million|palos|kms?|cc|hp)\b)|(?<![\d.])\d\.\d(?![\d.])",
    re.IGNORECASE,
)
NAME_PART_PATTERN = re.compile(r"[a-z]+|[0-9]+")


def has_plate_mention(text: str, *, vehicle_type: str) -> bool:
    """Return whether `text` holds the plate format of `vehicle_type`.

    Quantities ("120 millones"), ordinary wording ("por 120") and the catalog's vehicle names
    ("XRE300") do not count.
    """
    # Capitals mark a plate only in a text that also has lowercase letters.
    text = QUANTITY_PATTERN.sub("#", text.lower() if text.isupper() else text)
    # The lookahead also finds a match that overlaps the previous one.
    pattern = rf"\b(?=({LETTERS}{SEPARATOR})({SUFFIXES[vehicle_type]})\b)"
    mentions = [
        _split_name(f"{prefix} {suffix}")
        for prefix, suffix in re.findall(pattern, text, re.IGNORECASE)
        if not _is_ordinary_wording(prefix)
    ]
    if not mentions:
        return False
    make_vocabularies = _load_make_vocabularies()
    return not all(_is_vehicle_name(parts, make_vocabularies) for parts in mentions)


def _is_ordinary_wording(prefix: str) -> bool:
    """`prefix` "con " and "un C" start with a word. "CON ", "con" and "a b c " start a plate."""
    words = prefix.lower().replace(".", " ").split()
    starts_with_word = words[0] in COMMON_WORDS and " " in prefix
    return starts_with_word and len(words) <= 2 and not prefix.isupper()


def _is_vehicle_name(parts: set[str], make_vocabularies: list[set[str]]) -> bool:
    """A name is one word and one number that the same make uses, such as "GLC 300"."""
    return len(parts) == 2 and any(parts <= vocabulary for vocabulary in make_vocabularies)


def _load_make_vocabularies() -> list[set[str]]:
    """Return the words and numbers of each make's model names and aliases."""
    vocabularies = defaultdict(set)
    for make, name, aliases in VehicleModel.objects.values_list("make__name", "name", "aliases"):
        vocabularies[make].update(_split_name(" ".join([make, name, *aliases])))
    return list(vocabularies.values())


def _split_name(name: str) -> set[str]:
    return set(NAME_PART_PATTERN.findall(name.lower()))
