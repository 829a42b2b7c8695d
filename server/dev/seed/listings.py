def seed_listings() -> None:
    """Sample listings."""
