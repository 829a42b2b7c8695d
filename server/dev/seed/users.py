from dev.logins import get_or_create_login

# dev/logins.js offers these as one-tap buttons.
LOGINS = [
    {"contact": "vendedora@trato.example", "full_name": "Laura Gómez"},
    {"contact": "comprador@trato.example", "full_name": "Andrés Muñoz"},
    {
        "contact": "concesionario@trato.example",
        "full_name": "Julián Herrera",
        "role": "dealer",
        "partner_name": "Autos del Valle",
    },
    {
        "contact": "asesora@trato.example",
        "full_name": "Camila Rojas",
        "role": "advisor",
        "partner_name": "Banco Ceiba",
    },
    {"contact": "operador@trato.example", "full_name": "Mateo Salazar", "role": "operator"},
]


def seed_users() -> None:
    for number, login in enumerate(LOGINS, start=1):
        get_or_create_login(**login, id_number=f"102030405{number}", phone=f"+57300000000{number}")
