"""Makes and models compare by key, their joined tokens, so CRV, CR-V and CR V are one name."""

import re
from itertools import accumulate

from trato.catalog.models import Make, VehicleModel
from trato.core.text import normalize_search_text

# Letters and digits split (MAZDA3, XRE300), except in a code such as 4X2, 5P or 3ALN3M.
TOKEN_PATTERN = re.compile(r"\b\d{1,2}[a-z][a-z\d]*|\d+(?:[.,]\d+)?|[a-z]+")
GENERATION_PATTERN = re.compile(r"\[(?:\d+|fl)\]")
MARKETING_PREFIXES = {"allnew", "new", "nuevo", "nueva"}
MAX_TOKEN_COUNT = 20


def get_name_key(name: str) -> str:
    return "".join(_tokenize(name))


def get_make_keys(make: Make) -> set[str]:
    return {get_name_key(name) for name in [make.name, *make.aliases]}


def get_model_keys(model: VehicleModel) -> set[str]:
    return {"".join(tokenize_line(name, model.make)) for name in [model.name, *model.aliases]}


def tokenize_line(line: str, make: Make) -> list[str]:
    """Tokenize `line` without its leading make name and marketing prefix."""
    tokens = _tokenize(line)
    for prefixes in (get_make_keys(make), MARKETING_PREFIXES):
        for token_count, key in enumerate(accumulate(tokens[:-1]), start=1):
            if key in prefixes:
                tokens = tokens[token_count:]
                break
    return tokens


def _tokenize(text: str) -> list[str]:
    plain_text = GENERATION_PATTERN.sub(" ", normalize_search_text(text))
    return TOKEN_PATTERN.findall(plain_text)[:MAX_TOKEN_COUNT]
