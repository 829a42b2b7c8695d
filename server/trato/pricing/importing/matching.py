"""Maps the make and line of a price file's row to a catalog model."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence

from trato.catalog.models import Make, VehicleModel, VehicleType
from trato.catalog.names import get_make_keys, get_model_keys, get_name_key, tokenize_line

DISPLACEMENT_TOLERANCE = 0.1
MODEL_WORD_PATTERN = re.compile(r"[a-z]{5,}")


class ModelMatcher:
    """A line matches the longest name or alias that it starts with, in whole tokens."""

    def __init__(self, vehicle_models: Iterable[VehicleModel]) -> None:
        self._makes: dict[str, Make] = {}
        self._models: dict[tuple[int, str], list[VehicleModel]] = defaultdict(list)
        for model in vehicle_models:
            self._makes.update(dict.fromkeys(get_make_keys(model.make), model.make))
            for key in get_model_keys(model):
                self._models[model.make_id, key].append(model)

    def find_model(
        self,
        *,
        make_name: str,
        line: str,
        vehicle_type: str | None = None,
        displacement: int | None = None,
    ) -> VehicleModel | None:
        """Return None unless exactly one model fits."""
        make = self._makes.get(get_name_key(make_name))
        if make is None:
            return None
        tokens = tokenize_line(line, make)
        for token_count in range(len(tokens), 0, -1):
            named_models = self._find_named_models(make, tokens[:token_count], vehicle_type)
            if named_models:
                break
        else:
            return None

        # "COOPER S ALL4 COUNTRYMAN" names two models. Short words and numbers are trim codes.
        for word in filter(MODEL_WORD_PATTERN.fullmatch, tokens[token_count:]):
            named_models += self._find_named_models(make, [word], vehicle_type)
        models = {model for model in named_models if _fits_displacement(model, displacement)}
        return models.pop() if len(models) == 1 else None

    def _find_named_models(
        self, make: Make, tokens: Sequence[str], vehicle_type: str | None
    ) -> list[VehicleModel]:
        models = self._models.get((make.id, "".join(tokens)), ())
        return [model for model in models if vehicle_type in (None, model.vehicle_type)]


def _fits_displacement(model: VehicleModel, displacement: int | None) -> bool:
    """A motorcycle's displacement is the largest number in its name."""
    numbers = [int(digits) for digits in re.findall(r"\d+", model.name)]
    if model.vehicle_type != VehicleType.MOTORCYCLE or displacement is None or not numbers:
        return True
    return abs(displacement - max(numbers)) <= DISPLACEMENT_TOLERANCE * max(numbers)
