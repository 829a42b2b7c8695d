def seed_credit() -> None:
    """Sample credit."""
