from trato.moderation.services.erasure import erase_moderation_data

__all__ = ["erase_moderation_data"]
