from trato.core.text import LocalizedText
from trato.notifications.models import Category
from trato.notifications.service import NotificationTemplate

NEW_QUESTION = NotificationTemplate(
    category=Category.QUESTIONS,
    title=LocalizedText(es="Tienes una pregunta nueva", en="You have a new question"),
    body=LocalizedText(
        es="Alguien preguntó por tu {vehicle}. Responde en Trato.",
        en="Someone asked about your {vehicle}. Answer in Trato.",
    ),
    needs_answer=True,
)
QUESTION_ANSWERED = NotificationTemplate(
    category=Category.QUESTIONS,
    title=LocalizedText(es="Respondieron tu pregunta", en="Your question was answered"),
    body=LocalizedText(
        es="Mira lo que respondió quien vende el {vehicle}.",
        en="See what the seller of the {vehicle} answered.",
    ),
)
