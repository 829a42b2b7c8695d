"""The app's typeface, inlined because the server has no static files.

The files in `fonts/` are Poppins, cut with `pyftsubset --unicodes=U+20-7E,U+A0-FF --flavor=woff2`.
"""

from base64 import b64encode
from functools import cache
from pathlib import Path

FONT_DIRECTORY = Path(__file__).parent / "fonts"
FONT_WEIGHTS = (400, 600)


@cache
def load_encoded_fonts() -> dict[int, str]:
    """Return the Base64 WOFF2 file of each weight."""
    return {
        weight: b64encode((FONT_DIRECTORY / f"poppins-{weight}.woff2").read_bytes()).decode()
        for weight in FONT_WEIGHTS
    }
