from smtplib import SMTPRecipientsRefused

from django.core.mail import send_mail

from trato.core.errors import RecipientRejectedError
from trato.core.sms import get_sms_backend

MIN_PERMANENT_SMTP_CODE = 500


def is_email(contact: str) -> bool:
    return "@" in contact


def send_message(*, contact: str, subject: str, body: str) -> None:
    """Send by email or SMS, whichever `contact` is. Raises OSError when the send fails."""
    if is_email(contact):
        _send_email(address=contact, subject=" ".join(subject.split()), body=body)
    else:
        get_sms_backend().send_message(phone=contact, body=f"Trato: {subject}. {body}")


def _send_email(*, address: str, subject: str, body: str) -> None:
    try:
        send_mail(subject, body, from_email=None, recipient_list=[address])
    except SMTPRecipientsRefused as error:
        if all(code >= MIN_PERMANENT_SMTP_CODE for code, _ in error.recipients.values()):
            raise RecipientRejectedError("The SMTP server rejected address.") from error
        raise
    except ValueError as error:
        # EmailField accepts some Unicode domains that have no IDNA encoding.
        raise RecipientRejectedError("address cannot be encoded for SMTP.") from error
