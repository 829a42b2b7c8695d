export const catalog = {
  servicesTitle: 'Servicios',
  services: {
    transferCost: {
      title: 'Costos del traspaso',
      description: 'Quién paga qué y cuánto te queda',
    },
    priceTool: {
      title: '¿Cuánto vale tu vehículo?',
      description: 'Tres precios, según tu afán',
    },
    consignment: {
      title: 'Así es la consignación',
      description: 'Lo vendemos por ti en la vitrina',
    },
    runt: {
      title: 'Consultar el RUNT',
      description: 'Prendas, embargos, SOAT y técnico-mecánica',
    },
    simit: {
      title: 'Consultar el SIMIT',
      description: 'Multas y comparendos pendientes',
    },
    anonymity: {
      title: 'Anónimos hasta el trato',
      description: 'Nombres, teléfonos y placa solo se comparten al aceptar una oferta.',
    },
    priceRating: {
      title: 'Precios con referencia',
      description: 'Comparamos el precio con la guía y te avisamos si es demasiado bajo.',
    },
    declaration: {
      title: 'Los papeles, antes de ofertar',
      description: 'Ves lo que declara quien vende y lo que dejó sin declarar.',
    },
    checklist: {
      title: 'Un cierre paso a paso',
      description: 'Una lista compartida y los documentos, hasta registrar el traspaso.',
    },
  },
  registries: 'Consulta antes de pagar',
  registriesHint: 'Sitios oficiales. Se abren en tu navegador.',
  protections: 'Así cuidamos a las dos partes',
  commonFrauds: 'Estafas más comunes',
  fraudsHint: 'Reconócelas a tiempo.',
  frauds: {
    deposit: {
      title: 'La ganga con abono para separar',
      description:
        'Publican un precio muy bajo, dicen que hay más interesados y piden plata para guardártelo.',
      advice: 'Nunca pagues nada antes de ver el vehículo.',
    },
    receipt: {
      title: 'El comprobante de pago falso',
      description:
        'Te muestran una transferencia que no existe o un cheque que el banco devuelve después.',
      advice: 'Entrega el vehículo solo cuando veas la plata disponible en tu propio banco.',
    },
    clone: {
      title: 'El vehículo gemeleado',
      description: 'Es un vehículo robado que lleva la placa y los papeles copiados de otro igual.',
      advice: 'Pide la revisión de la Policía y compara las improntas con la tarjeta de propiedad.',
    },
    unfiledTransfer: {
      title: 'El traspaso abierto',
      description:
        'Quien compra nunca radica el traspaso, y las multas y los impuestos siguen llegando a tu nombre.',
      advice:
        'No firmes un formulario sin los datos de quien compra, y confirma el cambio en el RUNT.',
    },
    middleman: {
      title: 'El falso intermediario',
      description:
        'Copia un anuncio ajeno, habla con las dos partes por separado y se queda con el pago.',
      advice: 'Págale solo al propietario registrado. Si alguien publicó tu placa, repórtalo.',
    },
    loanFee: {
      title: 'El cobro para soltar el crédito',
      description:
        'Un supuesto asesor te pide un pago por adelantado o el código que te llegó al celular.',
      advice: 'Los asesores nunca piden plata ni códigos. No los compartas con nadie.',
    },
  },

  transferCostTitle: 'Costos del traspaso',
  salePrice: 'Precio de venta',
  whoPaysWhat: '¿Quién paga qué?',
  enterPrice: 'Escribe el precio de venta y te mostramos cuánto pone cada parte.',
  totalCost: 'El traspaso cuesta',
  sellerPays: 'Paga quien vende',
  buyerPays: 'Paga quien compra',
  ifSelling: 'Si vendes',
  ifBuying: 'Si compras',
  withholdingAt: 'Retención en la fuente ({{rate}})',
  halfOfFee: 'Mitad de los derechos',
  youKeep: 'Te quedan',
  youPay: 'Pagas en total',
  ratesUsed: 'Tarifas que usamos',
  sinceDate: 'Desde el {{date}}',
  feeFromEarlierYear:
    'Estos derechos son de un año anterior. Cambian cada enero, así que hoy pueden costar más.',
  transferDisclaimer:
    'Es un estimado. Los derechos cambian según la ciudad donde está matriculado el vehículo, y partirlos por mitades es una costumbre que pueden cambiar. No incluye multas, impuestos pendientes, peritaje ni tramitador.',
  noRatesTitle: 'Aún no tenemos las tarifas',
  noRatesMessage: 'Pregúntalas en el organismo de tránsito donde está matriculado el vehículo.',

  saved: 'Guardamos el cambio.',
  deleted: 'Quedó eliminado.',
  delete: 'Eliminar',
  confirmDelete: '¿Eliminar este valor?',

  catalogTitle: 'Marcas y líneas',
  searchMake: 'Buscar una marca',
  addMake: 'Agregar marca',
  newMake: 'Nueva marca',
  editMake: 'Editar marca',
  noMakesTitle: 'Esa marca no está',
  noMakesMessage: 'Revisa cómo la escribiste o agrégala al catálogo.',
  addModel: 'Agregar línea',
  newModel: 'Nueva línea',
  editModel: 'Editar línea',
  noModelsTitle: 'Aún no tiene líneas',
  noModelsMessage: 'Agrega la primera para que la marca aparezca al publicar.',
  name: 'Nombre',
  motorcycleNameHint: 'Incluye el cilindraje, como en Pulsar 150.',
  aliases: 'Otros nombres (opcional)',
  aliasesHint: 'Como aparece en los archivos de precios. Sepáralos con comas.',
  firstYear: 'Primer año',
  lastYear: 'Último año',
  stillSold: 'Aún se vende',
  sinceYear: 'Desde {{firstYear}}',

  pricesTitle: 'Precios de referencia',
  chooseModelTitle: 'Elige una línea',
  chooseModelMessage: 'La guía usa la mediana de todas las fuentes de cada línea y año.',
  noPricesTitle: 'Sin precios todavía',
  noPricesMessage: 'Hasta que agregues uno, quien venda esta línea pondrá su propio precio.',
  addPrice: 'Agregar precio',
  newPrice: 'Nuevo precio',
  editPrice: 'Editar precio',
  price: 'Precio',
  source: 'Fuente',
  sourceHint: 'Los usuarios la ven junto al valor.',
  deletePriceMessage: 'La guía dejará de usar el precio de {{source}} para el año {{year}}.',

  ratesTitle: 'Tasas y tarifas',
  rateKinds: {
    usuryCap: 'Tasa de usura',
    carTransferFee: 'Traspaso de carro',
    motorcycleTransferFee: 'Traspaso de moto',
    withholdingTax: 'Retención en la fuente',
  },
  rateUses: {
    usuryCap: 'Cambia cada mes. El simulador avisa si una tasa la supera.',
    carTransferFee: 'Los derechos cambian cada enero.',
    motorcycleTransferFee: 'Los derechos cambian cada enero.',
    withholdingTax: 'La paga quien vende.',
  },
  rateUnits: {
    usuryCap: '% E.A.',
    withholdingTax: '% del precio',
  },
  addRate: 'Agregar valor: {{title}}',
  noCurrentRate: 'No hay un valor vigente. Agrégalo para que la app lo use.',
  outdatedFee: 'El valor es de un año anterior. Agrega el de este año.',
  currentRate: 'Vigente',
  scheduledRate: 'Programado',
  pastRate: 'Anterior',
  duringMonth: 'En {{month}} de {{year}}',
  value: 'Valor',
  effectiveDate: 'Vigente desde',
  usuryDateHint: 'Aplica durante todo el mes de esta fecha.',
  deleteRateMessage: 'La app dejará de usar el valor de {{value}}.',

  errors: {
    duplicate_catalog_name: 'Ese nombre ya está en el catálogo.',
    last_year_before_first: 'No puede ser antes del primer año.',
    year_outside_model: 'Esta línea no se vendió en ese año.',
    duplicate_price_reference: 'Esta fuente ya tiene un precio para ese año. Edítalo en la lista.',
    duplicate_rate: 'Ya hay un valor para esa fecha. Edítalo en la lista.',
    rate_out_of_range: 'Revisa el valor: está fuera del rango.',
    max_decimal_places: 'Usa máximo dos decimales.',
  },
};
