from trato.core.text import LocalizedText
from trato.notifications.models import Category
from trato.notifications.service import NotificationTemplate

NEW_INQUIRY = NotificationTemplate(
    category=Category.STAFF,
    title=LocalizedText(es="Nueva consulta en la vitrina", en="New showroom inquiry"),
    body=LocalizedText(
        es="Alguien pregunta por el {vehicle}. Respóndele en Trato.",
        en="Someone is asking about the {vehicle}. Answer in Trato.",
    ),
    needs_answer=True,
)
INQUIRY_ANSWERED = NotificationTemplate(
    category=Category.QUESTIONS,
    title=LocalizedText(es="Respondimos tu consulta", en="We answered your inquiry"),
    body=LocalizedText(
        es="Hay una respuesta sobre el {vehicle}. Léela en Trato.",
        en="There is an answer about the {vehicle}. Read it in Trato.",
    ),
    needs_answer=True,
)
