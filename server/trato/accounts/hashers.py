from django.contrib.auth.hashers import PBKDF2PasswordHasher


class SignInCodeHasher(PBKDF2PasswordHasher):
    """A code is protected by its expiry and attempt limit, so a slow hash would only add load."""

    iterations = 10_000
