"""The seed and depth of the generated tests. CI uses the defaults."""

import os

SEED = int(os.environ.get("FUZZ_SEED", "0"))


def get_example_count(*, default):
    return int(os.environ.get("FUZZ_EXAMPLE_COUNT", default))
