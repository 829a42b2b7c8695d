def seed_dealers() -> None:
    """Sample dealers."""
