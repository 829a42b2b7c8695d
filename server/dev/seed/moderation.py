def seed_moderation() -> None:
    """Sample moderation."""
