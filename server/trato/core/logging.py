import logging
import re

PERSONAL_DATA_PATTERN = re.compile(
    r"[\w.+-]+@[\w-]+\.[\w.-]+"  # Email address.
    r"|\+\d{7,15}"  # E.164 phone number.
    r"|(?<=DETAIL: ).*"  # PostgreSQL quotes the offending row in this line.
)


class RedactingFormatter(logging.Formatter):
    """Removes the personal data that library exceptions put in their messages."""

    def format(self, record: logging.LogRecord) -> str:
        return PERSONAL_DATA_PATTERN.sub("[redacted]", super().format(record))
