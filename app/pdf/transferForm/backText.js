/** The text printed on the back of the national form. */

export const INTRODUCTION =
  'El formulario de solicitud de trámites de vehículos, es un documento a través del cual la persona natural o jurídica solicita ante la autoridad competente, la realización de un trámite.';

export const INSTRUCTIONS = [
  'No escriba en este espacio, debe ser diligenciado por el organismo de tránsito.',
  'Escriba las letras y números de las placas del vehículo.',
  'Señale con una equis (X) el cuadro correspondiente al trámite solicitado.',
  'Señale con una equis (X) el campo correspondiente a la clase de vehículo.',
  'Especifique la marca del vehículo. Ejemplo: Chevrolet, Nissan, Renault.',
  'Especifique la línea del vehículo. Ejemplo: Aveo, Sentra, Logan.',
  'Señale con una equis (X) el tipo de combustible que utiliza el vehículo, (gasolina, diesel).',
  'Especifique el (los) color(es) predominante(s), máximo tres.',
  'Especifique el año modelo del vehículo.',
  'Especifique la cilindrada del vehículo.',
  'Especifique la capacidad, si es de carga en kilogramos, si es de transporte en pasajeros.',
  'Señale con una equis (X) el cuadro correspondiente a blindaje o desmonte de blindaje, en caso afirmativo especifique la resolución expedida por la Superintendencia de Vigilancia y Seguridad Privada.',
  'Señale con una equis (X) el cuadro correspondiente a desmonte de blindaje, en caso afirmativo especifique la resolución expedida por la Superintendencia de Vigilancia y Seguridad Privada.',
  'Especifique potencia en caballos de fuerzas (HP).',
  'Seleccione el código y el tipo de carrocería que corresponde a su vehículo.',
  'Transcriba el número correspondiente al motor, chasis, serie, VIN de vehículos automotores, si uno de estos ha sido regrabado, señale con una equis (X) la casilla respectiva.',
  'Si el vehículo es importado indique con una equis (X) el documento respectivo, si es de remate indique la entidad, en ambos casos la ciudad donde se hizo el documento. No escriba en la casilla correspondiente a código de aduana, será suministrado por la oficina de tránsito correspondiente.',
  'Especifique tipo de servicio: particular, público, diplomático, oficial, especial y otros.',
  'Especifique el nombre de la empresa vinculadora y su correspondiente NIT.',
  'Señale con una equis (X) el dato de alerta correspondiente ya sea por hurto, limitación de la propiedad, embargo, otro, a favor de persona o razón social u otra entidad.',
  'Transcriba los datos personales del propietario actual del vehículo, señalando con una equis (X) el tipo de documento de identidad con su correspondiente número, dirección, ciudad, teléfono y firma.',
  'En caso de traspaso, transcriba los datos personales del nuevo propietario, señale con una equis (X) el tipo de documento de identidad con su correspondiente número, dirección, ciudad, teléfono y firma en caso de traspaso a persona indeterminada en el campo correspondiente a comprador se registra persona indeterminada.',
  'Observaciones: escriba o aclare la palabra otro y describa la transformación efectuada al vehículo.',
];

export const NOTE =
  'Nota: el sistema Registro Único Nacional de Tránsito-RUNT mantendrá actualizado los códigos y el contenido de la información de los diferentes campos de este formulario.';

/** [body types, the vehicle classes that they apply to], from the top of the sheet down. */
export const BODY_TYPE_GROUPS = [
  [['Custom', 'Scooter', 'Turismo', 'Cross'], ['motorcycle']],
  [['Wagon'], ['suv', 'offRoad']],
  [
    ['Carpado', 'Cabinado'],
    ['offRoad', 'cargoTricycle'],
  ],
  [['Ambulancia'], ['truck', 'suv']],
  [['Sin carrocería'], ['tractorTruck']],
  [['Platón'], ['dumpTruck']],
  [['Doble cabina cerrada', 'Pico cerrada', 'Doble cabina'], ['suv']],
  [['Pico'], ['suv', 'cargoTricycle']],
  [['Van'], ['suv']],
  [['Panel'], ['suv', 'cargoTricycle']],
  [
    [
      'Cañero',
      'Taladro',
      'Vactor (limpieza de alcantarillas)',
      'Mixer (mezcladora)',
      'Barredora',
      'Bomberos',
      'Niñera',
      'Tolva',
      'Casa rodante',
      'Bomba de concreto',
      'Porta contenedor',
    ],
    ['truck'],
  ],
  [['Estibas'], ['bus', 'truck', 'suv', 'cargoTricycle']],
  [
    ['Recolector', 'Compactador'],
    ['bus', 'truck'],
  ],
  [['Planchón - plataforma'], ['bus', 'truck', 'cargoTricycle']],
  [
    ['Grúa', 'Tanque'],
    ['bus', 'truck'],
  ],
  [
    ['Furgón', 'Estacas'],
    ['bus', 'truck', 'suv', 'cargoTricycle'],
  ],
  [['Biarticulado', 'Articulado'], ['bus']],
  [['Cerrado (a)'], ['bus', 'midibus', 'minibus']],
  [['Escalera (chiva - abierta)'], ['bus', 'midibus']],
  [['Hatchback', 'Station wagon', 'Limosina', 'Convertible', 'Buggy', 'Coupe', 'Sedan'], ['car']],
];
