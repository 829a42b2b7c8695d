"""Development defaults for the variables that production requires."""

import os
from pathlib import Path

DEFAULTS = {
    "SECRET_KEY": "development-only",
    "PUBLIC_URL": "http://localhost:8000",
    "DATABASE_URL": "postgres://localhost:5432/trato",
    "REDIS_URL": "redis://localhost:6379/0",
    "EMAIL_URL": "smtp://localhost:25",
    "DATA_DIRECTORY": str(Path(__file__).resolve().parent.parent / "var" / "development"),
    "TRUSTED_PROXY_COUNT": "0",
    "COMPANY_NAME": "Trato Desarrollo S.A.S.",
    "COMPANY_TAX_ID": "900.000.000-0",
    "COMPANY_ADDRESS": "Calle 1 # 2-3, Cali",
    "COMPANY_EMAIL": "hola@trato.example",
}

for name, value in DEFAULTS.items():
    os.environ.setdefault(name, value)
