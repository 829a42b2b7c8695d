def seed_deals() -> None:
    """Sample deals."""
