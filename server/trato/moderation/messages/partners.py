from trato.core.text import LocalizedText
from trato.notifications.models import Category
from trato.notifications.service import NotificationTemplate

NEW_APPLICATION = NotificationTemplate(
    category=Category.STAFF,
    title=LocalizedText(es="Nueva solicitud de aliado", en="New partner application"),
    body=LocalizedText(
        es="Una empresa de {city} espera tu revisión.",
        en="A company from {city} is waiting for your review.",
    ),
    needs_answer=True,
)
APPLICATION_APPROVED = NotificationTemplate(
    category=Category.ACCOUNT,
    title=LocalizedText(es="Ya eres aliado de Trato", en="You are now a Trato partner"),
    body=LocalizedText(
        es="Aprobamos a {partner}. Ya tienes tu pestaña de trabajo en la app.",
        en="We approved {partner}. Your work tab is now in the app.",
    ),
    needs_answer=True,
)
APPLICATION_REJECTED = NotificationTemplate(
    category=Category.ACCOUNT,
    title=LocalizedText(
        es="No aprobamos tu solicitud de aliado", en="Your partner application was not approved"
    ),
    body=LocalizedText(es="Motivo: {reason}", en="Reason: {reason}"),
    needs_answer=True,
)
STAFF_ADDED = NotificationTemplate(
    category=Category.ACCOUNT,
    title=LocalizedText(es="Te sumamos a un equipo", en="You were added to a team"),
    body=LocalizedText(
        es="Ahora trabajas con {partner} en Trato. Ya tienes tu pestaña de trabajo en la app.",
        en="You now work with {partner} on Trato. Your work tab is now in the app.",
    ),
    needs_answer=True,
)
STAFF_REMOVED = NotificationTemplate(
    category=Category.ACCOUNT,
    title=LocalizedText(es="Saliste de un equipo", en="You were removed from a team"),
    body=LocalizedText(
        es="Ya no trabajas con {partner} en Trato. Tu cuenta personal sigue igual.",
        en="You no longer work with {partner} on Trato. Your personal account is unchanged.",
    ),
)
PARTNER_DEACTIVATED = NotificationTemplate(
    category=Category.ACCOUNT,
    title=LocalizedText(es="Desactivamos tu empresa", en="Your company was deactivated"),
    body=LocalizedText(
        es="{partner} ya no tiene acceso como aliado. Tu cuenta personal sigue igual.",
        en="{partner} no longer has partner access. Your personal account is unchanged.",
    ),
    needs_answer=True,
)
PARTNER_REACTIVATED = NotificationTemplate(
    category=Category.ACCOUNT,
    title=LocalizedText(es="Reactivamos tu empresa", en="Your company was reactivated"),
    body=LocalizedText(
        es="{partner} vuelve a tener acceso como aliado.",
        en="{partner} has partner access again.",
    ),
    needs_answer=True,
)
