MIN_YEAR = 1970

OTHER_MAKE_NAME = "Otra marca"
OTHER_MODEL_NAME = "Otra línea"
OTHER_CITY_NAME = "Otro municipio"
