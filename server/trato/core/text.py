import unicodedata
from dataclasses import dataclass


@dataclass(frozen=True)
class LocalizedText:
    """A `str.format` template in each language of the app."""

    es: str
    en: str

    def render(self, language: str, **parameters: object) -> str:
        return (self.en if language == "en" else self.es).format(**parameters)


def format_thousands(number: int) -> str:
    return f"{number:,}".replace(",", ".")


def format_pesos(amount: int) -> str:
    return f"$ {format_thousands(amount)}"


def normalize_search_text(text: str) -> str:
    """Lowercase `text`, strip its accents and collapse its whitespace."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    return " ".join("".join(c for c in decomposed if not unicodedata.combining(c)).split())
