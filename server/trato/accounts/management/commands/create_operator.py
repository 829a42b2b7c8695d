from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import transaction
from rest_framework.exceptions import ValidationError

from trato.accounts.locking import lock_user
from trato.accounts.models import User
from trato.accounts.services import get_or_create_user
from trato.core.fields import ContactField
from trato.core.messaging import is_email


class Command(BaseCommand):
    help = "Give the operator role to the account of a contact, creating the account if needed."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("contact", help="The email address or phone number to sign in with.")

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        try:
            contact = ContactField().run_validation(options["contact"])
        except ValidationError:
            raise CommandError(
                f"contact {options['contact']!r} is not an email address or a phone number."
            ) from None
        if not is_email(contact) and not settings.SMS_BACKEND:
            raise CommandError("A phone cannot sign in without SMS_GATEWAY_URL. Use an email.")

        user = lock_user(get_or_create_user(contact=contact))
        if user.partner is not None:
            raise CommandError(f"{contact} is staff of {user.partner.name}. Use another contact.")
        user.role = User.Role.OPERATOR
        user.save(update_fields=["role"])
        self.stdout.write(f"{contact} is an operator. Sign in to the app with this contact.")
