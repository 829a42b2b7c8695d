# The `select_related` paths from a row with a `listing` to what VehicleSummarySerializer reads.
VEHICLE_RELATIONS = ("listing__model__make", "listing__city")
