/** Spanish wording that the three documents share. They are never translated. */
import { format } from 'date-fns/format';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';

import { formatPesosInWords } from '../domain/amountInWords';
import { formatPesos } from '../domain/money';

export const NOT_APPLICABLE = 'No aplica';

export const ID_TYPE_NAMES = {
  CC: 'cédula de ciudadanía',
  CE: 'cédula de extranjería',
  PAS: 'pasaporte',
  NIT: 'NIT',
};

export const ID_TYPE_ABBREVIATIONS = { CC: 'C.C.', CE: 'C.E.', PAS: 'Pasaporte', NIT: 'NIT' };

export const VEHICLE_CLASS_NAMES = {
  car: 'Automóvil',
  bus: 'Bus',
  midibus: 'Buseta',
  truck: 'Camión',
  suv: 'Camioneta',
  offRoad: 'Campero',
  minibus: 'Microbús',
  tractorTruck: 'Tractocamión',
  motorcycle: 'Motocicleta',
  cargoTricycle: 'Motocarro',
  motorTricycle: 'Mototriciclo',
  quad: 'Cuatrimoto',
  dumpTruck: 'Volqueta',
};

export const FUEL_NAMES = {
  gasoline: 'Gasolina',
  diesel: 'Diésel',
  gas: 'Gas',
  hybrid: 'Híbrido',
  electric: 'Eléctrico',
};

export const SERVICE_TYPE_NAMES = {
  private: 'Particular',
  public: 'Público',
  diplomatic: 'Diplomático',
  official: 'Oficial',
  special: 'Especial',
};

export function formatLegalDate(isoDate) {
  return format(parseISO(isoDate), "d 'de' MMMM 'de' yyyy", { locale: es });
}

export function formatLegalAmount(amount) {
  return `${formatPesosInWords(amount, 'es').toUpperCase()} M/CTE (${formatPesos(amount)})`;
}

/** Suggested endings of the price clause's "pagará así:". */
export const PAYMENT_TERMS = {
  transfer: 'El total por transferencia bancaria, a la firma de este contrato',
  cash: 'El total en efectivo, a la firma de este contrato',
  cheque: 'El total con cheque de gerencia, a la firma de este contrato',
};
