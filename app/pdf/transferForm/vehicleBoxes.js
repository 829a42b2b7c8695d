import { NOT_APPLICABLE, VEHICLE_CLASS_NAMES } from '../legalText';
import {
  BLANK,
  createLabel,
  createOption,
  createText,
  createTitle,
  createValue,
  renderCell,
  renderFrame,
  renderRow,
  renderTitledFrame,
} from './grid';

const CHECKBOX_SIZE = 11;
const FUEL_LABELS = [
  'GASOLINA',
  'DIESEL',
  'GAS',
  'MIXTO',
  'ELÉCTRICO',
  'HIDRÓGEN',
  'ETANOL',
  'BIODIESEL',
];
// The form has no hybrid option. Mixto is the nearest.
const FUEL_NUMBERS = { gasoline: 1, diesel: 2, gas: 3, hybrid: 4, electric: 5 };
const SERVICE_LABELS = ['PARTICUL', 'PÚBLICO', 'DIPLOMAT.', 'OFICIAL', 'ESPECIAL', 'OTROS'];
const SERVICE_NUMBERS = { private: 1, public: 2, diplomatic: 3, official: 4, special: 5 };

function createNumberedOptions(labels, markedNumber) {
  return labels.map((_, index) => createOption(index + 1, index + 1 === markedNumber));
}

/** A null `isYes` marks neither box. */
function renderYesNo([left, top], isYes) {
  const renderChoice = (choiceLeft, label, isMarked) => {
    const boxLeft = choiceLeft + 17;
    const bottom = top + CHECKBOX_SIZE;
    return [
      renderCell([choiceLeft, top, boxLeft, bottom], createText(label, 'borderless')),
      renderCell(
        [boxLeft, top, boxLeft + CHECKBOX_SIZE, bottom],
        createOption('', isMarked, 'checkbox'),
      ),
    ];
  };
  return [renderChoice(left, 'SI', isYes === true), renderChoice(left + 30, 'NO', isYes === false)];
}

function renderClassBox(vehicleClass) {
  const columnEdges = [47, 129, 199, 268, 333, 398, 477, 576];
  const classes = [...Object.entries(VEHICLE_CLASS_NAMES), ['other', 'Otro']];
  const labels = classes.map(([, name]) => createLabel(name.toUpperCase()));
  const options = classes.map(([key]) => createOption('', key === vehicleClass));
  return [
    renderTitledFrame([47, 313, 576, 396], 329, '4. CLASE DE VEHÍCULO'),
    renderRow([329, 343], columnEdges, labels.slice(0, 7)),
    renderRow([343, 365], columnEdges, options.slice(0, 7)),
    renderRow([365, 378], columnEdges, labels.slice(7)),
    renderRow([378, 396], columnEdges, options.slice(7)),
  ];
}

function renderDescriptionBoxes(vehicle) {
  const fuelEdges = [836, 884, 927, 966, 1010, 1053, 1096, 1135, 1179];
  const colorEdges = [583, 966, 1053, 1179];
  const capacityEdges = [583, 706, 879, 1053, 1179];
  const createStartTitle = (text) => createTitle(text, 'start');
  const resolutionLabel = createText('Resolución No. (DD/MM/AÑO)', 'start top');
  return [
    renderFrame([583, 165, 1179, 304]),
    renderRow(
      [165, 184],
      [583, 704, 836, 1179],
      [createStartTitle('5. MARCA'), createStartTitle('6. LÍNEA'), createTitle('7. COMBUSTIBLE')],
    ),
    renderRow(
      [184, 222],
      [583, 704, 836],
      [vehicle.make, vehicle.model].map((text) => createValue(text)),
    ),
    renderRow(
      [184, 197],
      fuelEdges,
      FUEL_LABELS.map((text) => createLabel(text, 'small')),
    ),
    renderRow(
      [197, 222],
      fuelEdges,
      createNumberedOptions(FUEL_LABELS, FUEL_NUMBERS[vehicle.fuel]),
    ),
    renderRow(
      [222, 235],
      colorEdges,
      ['8. COLORES', '9. MODELO', '10. CILINDRADA'].map(createStartTitle),
    ),
    renderRow(
      [235, 261],
      colorEdges,
      [vehicle.color, vehicle.year, vehicle.displacement].map((text) => createValue(text)),
    ),
    renderRow([261, 275], capacityEdges, [
      createTitle('11. CAPACIDAD Kg / Psj.', 'compact start'),
      createStartTitle('12. BLINDAJE'),
      createTitle('13. DESMONTE BLIND.', 'compact start'),
      createTitle('14. POTENCIA/HP'),
    ]),
    renderYesNo([788, 262.5], vehicle.armor === 'armored'),
    renderYesNo([992, 262.5], vehicle.armor === 'removed'),
    renderRow([275, 304], capacityEdges, [
      createValue(vehicle.capacity),
      resolutionLabel,
      resolutionLabel,
    ]),
  ];
}

function renderBodyBox(bodyType) {
  return [
    renderTitledFrame([583, 313, 873, 415], 329, '15. CARROCERÍA'),
    renderCell([583, 329, 873, 343], createLabel('CÓDIGO', 'start')),
    renderCell([583, 343, 873, 365], BLANK),
    renderCell([583, 365, 873, 378], createLabel('TIPO', 'start')),
    renderCell([583, 378, 873, 415], createValue(bodyType)),
  ];
}

function renderIdentificationBox(vehicle) {
  const columnEdges = [884, 1094, 1179];
  const renderPart = ([top, bottom], label, part, number) => [
    renderRow([top, top + 14], columnEdges, [
      createLabel(label, 'start'),
      createLabel('REGRABADO'),
    ]),
    renderRow([top + 14, bottom], columnEdges, [createValue(number ?? NOT_APPLICABLE)]),
    renderYesNo(
      [1103, bottom - 19],
      number === null ? null : vehicle.restamped_parts.includes(part),
    ),
  ];
  return [
    renderTitledFrame([884, 313, 1179, 519], 329, '16. IDENTIFICACIÓN INTERNA DEL VEHÍCULO'),
    renderPart([329, 369], 'No. DE MOTOR', 'engine', vehicle.engine_number),
    renderPart([369, 413], 'No. DE CHASIS', 'chassis', vehicle.chassis_number),
    renderPart([413, 457], 'No. DE SERIE', 'serial', vehicle.serial_number),
    renderCell([884, 457, 1179, 471], createLabel('No. DE VIN VEHÍCULOS AUTOMOTORES', 'start')),
    renderCell([884, 471, 1179, 519], createValue(vehicle.vin ?? NOT_APPLICABLE)),
  ];
}

function renderServiceBoxes(serviceType) {
  const columnEdges = [884, 925, 964, 1011, 1051, 1094, 1179];
  return [
    renderTitledFrame([884, 531, 1179, 678], 545, '18. TIPO DE SERVICIO'),
    renderRow(
      [545, 559],
      columnEdges,
      SERVICE_LABELS.map((text) => createLabel(text)),
    ),
    renderRow(
      [559, 599],
      columnEdges,
      createNumberedOptions(SERVICE_LABELS, SERVICE_NUMBERS[serviceType]),
    ),
    renderCell([884, 599, 1179, 612], createTitle('19. EMPRESA VINCULADORA')),
    renderRow(
      [612, 678],
      [884, 1094, 1179],
      ['NOMBRE', 'NIT'].map((text) => createLabel(text, 'start top')),
    ),
  ];
}

/** Boxes 4 to 16, 18 and 19. */
export function renderVehicleBoxes(vehicle) {
  return [
    renderClassBox(vehicle.vehicle_class),
    renderDescriptionBoxes(vehicle),
    renderBodyBox(vehicle.body_type),
    renderIdentificationBox(vehicle),
    renderServiceBoxes(vehicle.service_type),
  ];
}
