export const RUNT_URL = 'https://www.runt.gov.co/consultaCiudadana/#/consultaVehiculo';
export const SIMIT_URL = 'https://www.fcm.org.co/simit/';
