import pytest
from django.core.management import CommandError, call_command

from trato.accounts.models import User
from trato.accounts.tests.factories import DealerFactory, UserFactory

pytestmark = pytest.mark.django_db


def test_create_operator_creates_an_account_with_the_normalized_contact():
    call_command("create_operator", "300 123 4567")

    assert User.objects.get(phone="+573001234567").role == "operator"


def test_create_operator_promotes_an_existing_account():
    user = UserFactory(email="ana@example.com")

    call_command("create_operator", "Ana@Example.com")

    assert User.objects.get(role="operator") == user


def test_create_operator_rejects_an_invalid_contact():
    with pytest.raises(CommandError, match="'ana' is not an email address or a phone number"):
        call_command("create_operator", "ana")


def test_create_operator_rejects_a_phone_without_an_sms_gateway(settings):
    settings.SMS_BACKEND = None

    with pytest.raises(CommandError, match="SMS_GATEWAY_URL"):
        call_command("create_operator", "3001234567")


def test_create_operator_rejects_partner_staff():
    dealer = DealerFactory(partner__name="Autos del Valle")

    with pytest.raises(CommandError, match="is staff of Autos del Valle"):
        call_command("create_operator", dealer.email)
