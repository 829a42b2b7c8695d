const PLATE_PATTERNS = { car: /^[A-Z]{3}\d{3}$/, motorcycle: /^[A-Z]{3}\d{2}[A-Z]$/ };

export function normalizePlate(text) {
  return text.replace(/[\s·–-]/g, '').toUpperCase();
}

/** Returns "car", "motorcycle", or null when `plate` is not a valid normalized plate. */
export function getPlateVehicleType(plate) {
  return Object.keys(PLATE_PATTERNS).find((type) => PLATE_PATTERNS[type].test(plate)) ?? null;
}
