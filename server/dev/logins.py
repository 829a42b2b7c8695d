from trato.accounts.models import Partner, User
from trato.accounts.services import get_or_create_user, update_profile
from trato.catalog.models import City

PARTNER_KINDS = {"dealer": Partner.Kind.DEALER, "advisor": Partner.Kind.LENDER}


def get_or_create_login(
    *,
    contact: str,
    full_name: str = "Usuaria de Prueba",
    id_number: str = "1020304050",
    phone: str = "",
    role: str = User.Role.USER,
    partner_name: str = "Aliado de Prueba",
) -> User:
    """Return the contact's user. A new one gets a complete profile, `role` and its partner."""
    user = get_or_create_user(contact=contact)
    if user.is_profile_complete:
        return user
    user.role = role
    if role in PARTNER_KINDS:
        user.partner, _ = Partner.objects.get_or_create(kind=PARTNER_KINDS[role], name=partner_name)
    user.save()
    city, _ = City.objects.get_or_create(
        code="05001", defaults={"name": "Medellín", "department": "Antioquia"}
    )
    return update_profile(
        user=user,
        full_name=full_name,
        id_type=User.IdType.CC,
        id_number=id_number,
        city=city,
        unverified_phone=phone,
    )
