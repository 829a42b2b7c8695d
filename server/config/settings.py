"""Production settings. A variable read without a default is required at start-up."""

from pathlib import Path
from urllib.parse import urlsplit

import django_stubs_ext
import environ
import redis

from trato.core.redis_connections import initialize_connection

django_stubs_ext.monkeypatch()

env = environ.Env()

BASE_DIRECTORY = Path(__file__).resolve().parent.parent

SECRET_KEY = env.str("SECRET_KEY")
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])

COMPANY = {
    "name": env.str("COMPANY_NAME"),
    "tax_id": env.str("COMPANY_TAX_ID"),
    "address": env.str("COMPANY_ADDRESS"),
    "email": env.str("COMPANY_EMAIL"),
}
PLAY_STORE_URL = env.str("PLAY_STORE_URL", default="")
APP_STORE_URL = env.str("APP_STORE_URL", default="")
PRIVACY_POLICY_VERSION = "2027-01"

INSTALLED_APPS = [
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "trato.core",
    "trato.catalog",
    "trato.accounts",
    "trato.pricing",
    "trato.notifications",
    "trato.marketplace",
    "trato.credit",
    "trato.documents",
    "trato.moderation",
    "trato.account_deletion",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "trato.core.middleware.limit_body_size",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

USE_I18N = False
TIME_ZONE = "America/Bogota"

# Security

SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
# W003 asks for CSRF middleware. The API authenticates by Bearer header and sets no cookie.
SILENCED_SYSTEM_CHECKS = ["security.W003"]
PASSWORD_HASHERS = ["trato.accounts.hashers.SignInCodeHasher"]

# Scope name -> (request count, window in seconds).
RATE_LIMITS = {
    "code_request_per_contact": (5, 3600),
    "code_request_per_address": (60, 3600),
    "code_attempt_per_contact": (15, 3600),
    "code_attempt_per_address": (180, 3600),
    "photo_upload": (200, 3600),
    "plate_check": (120, 3600),
    "bid": (120, 3600),
    "checklist_change": (60, 3600),
    "question": (20, 3600),
    "report": (10, 3600),
    "partner_application": (5, 86400),
    "inquiry": (20, 3600),
    "consignment_request": (20, 3600),
    "dealer_opt_in": (20, 3600),
    "document_upload": (30, 3600),
    "credit_application": (10, 86400),
}

# Database

DATABASES = {
    "default": {
        **env.db_url("DATABASE_URL"),
        "CONN_HEALTH_CHECKS": True,
    }
}
DATABASES["default"].setdefault("OPTIONS", {}).update(
    pool={
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=10),
        "timeout": 5,
        # Ends the pool's exponential backoff, which would delay recovery from a long outage.
        "reconnect_timeout": 5,
    },
    # Requests read one page by index and join its lookups. Searching for a better join order
    # takes longer than the query, and so does JIT compilation. The page cost suits an SSD.
    options="-c lock_timeout=10s -c join_collapse_limit=1 -c jit=off -c random_page_cost=1.1",
)
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Files

DATA_DIRECTORY = Path(env.str("DATA_DIRECTORY"))
MEDIA_ROOT = DATA_DIRECTORY / "public"
MEDIA_URL = "/media/"
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "private": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"location": DATA_DIRECTORY / "private", "file_permissions_mode": 0o600},
    },
}
DATA_UPLOAD_MAX_MEMORY_SIZE = 256 * 1024
MULTIPART_BODY_MAX_SIZE = 16 * 1024 * 1024

# Messages

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM", default=f"Trato <{COMPANY['email']}>")
SMS_GATEWAY_URL = env.str("SMS_GATEWAY_URL", default="")
SMS_GATEWAY_TOKEN = env.str("SMS_GATEWAY_TOKEN", default="")
SMS_BACKEND = "trato.core.sms.GatewaySmsBackend" if SMS_GATEWAY_URL else None
NOTIFICATION_SERVICE = "trato.notifications.outbox.OutboxNotificationService"

# Redis. Keys carry the database name, so that several deployments can share one Redis.

REDIS_URL = env.str("REDIS_URL")
REDIS_KEY_PREFIX = f"{DATABASES['default']['NAME']}:"
REDIS_TIMEOUT_SECONDS = 0.5

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            "hosts": [
                {
                    "address": REDIS_URL,
                    # One retry, so that the first event after a restart replaces its connection.
                    "retry_on_error": [redis.ConnectionError],
                    "redis_connect_func": initialize_connection,
                }
            ],
            "prefix": REDIS_KEY_PREFIX,
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": REDIS_KEY_PREFIX,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
    "max_retries": 0,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_IGNORE_RESULT = True
CELERY_TIMEZONE = TIME_ZONE
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["trato.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["rest_framework.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["trato.core.renderers.OrjsonRenderer"],
    "DEFAULT_FILTER_BACKENDS": ["django_filters.rest_framework.DjangoFilterBackend"],
    "DEFAULT_PAGINATION_CLASS": "trato.core.pagination.KeysetPagination",
    "DEFAULT_SCHEMA_CLASS": "trato.core.openapi.ErrorAwareSchema",
    "EXCEPTION_HANDLER": "drf_standardized_errors.handler.exception_handler",
    "NUM_PROXIES": env.int("TRUSTED_PROXY_COUNT"),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "UNAUTHENTICATED_USER": None,
    "URL_FORMAT_OVERRIDE": None,
}
DRF_STANDARDIZED_ERRORS = {"EXCEPTION_HANDLER_CLASS": "trato.core.error_handler.ErrorHandler"}
SPECTACULAR_SETTINGS = {
    "TITLE": "Trato API",
    "VERSION": "1.0.0",
    "SCHEMA_PATH_PREFIX": "/",
    "COMPONENT_SPLIT_REQUEST": True,
    # Enums stay inline: several models have a `status` field, whose components would collide.
    "POSTPROCESSING_HOOKS": [],
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "()": "trato.core.logging.RedactingFormatter",
            "format": "{asctime} {levelname} {name} {message}",
            "style": "{",
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["stderr"], "level": env.str("LOG_LEVEL", default="WARNING")},
    "loggers": {"django": {"handlers": []}, "django.request": {"level": "ERROR"}},
}
