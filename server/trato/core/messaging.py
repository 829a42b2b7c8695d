from django.core.mail import send_mail

from trato.core.sms import get_sms_backend


def is_email(contact: str) -> bool:
    return "@" in contact


def send_message(*, contact: str, subject: str, body: str) -> None:
    """Send by email or SMS, whichever `contact` is. Raises OSError when the send fails."""
    if is_email(contact):
        single_line_subject = " ".join(subject.split())
        send_mail(single_line_subject, body, from_email=None, recipient_list=[contact])
    else:
        get_sms_backend().send_message(phone=contact, body=f"Trato: {subject}. {body}")
