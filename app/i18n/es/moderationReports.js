export const reportTexts = {
  categories: {
    fraud: 'Parece una estafa',
    wrongInformation: 'Datos falsos',
    unavailable: 'Ya se vendió',
    inappropriate: 'Contenido ofensivo',
    other: 'Otro motivo',
    plateClaim: 'Reclamo de placa',
  },

  report: {
    screenTitle: 'Reportar publicación',
    title: '¿Qué notaste?',
    message: 'Quien vende no sabrá que fuiste tú.',
    examples: {
      fraud: 'Pide anticipos o usa fotos ajenas.',
      wrongInformation: 'Año, kilometraje o papeles.',
      unavailable: 'Sigue publicado sin estar en venta.',
      inappropriate: 'En las fotos o en el texto.',
      other: 'Cuéntanos abajo.',
    },
    details: 'Detalles',
    optionalDetails: 'Detalles (opcional)',
    submit: 'Enviar reporte',
    sentTitle: 'Recibimos tu reporte',
    sentMessage:
      'Una persona de Trato lo revisará y te contaremos qué decidió. Mientras tanto, no pagues anticipos.',
    done: 'Entendido',
  },

  claim: {
    screenTitle: 'Reclamar placa',
    title: '¿Este vehículo es tuyo?',
    message: 'Si alguien lo publicó sin tu permiso, retiramos su anuncio y liberamos la placa.',
    details: 'Cuéntanos tu caso',
    detailsHint: 'Por ejemplo, desde cuándo está a tu nombre.',
    reviewTitle: 'Ten a mano la tarjeta de propiedad',
    reviewMessage: 'Podemos pedírtela y consultar el RUNT con tu documento.',
    privacyTitle: 'Tus datos no se comparten',
    privacyMessage: 'Solo el equipo de Trato ve tu reclamo.',
    submit: 'Enviar reclamo',
    sentTitle: 'Recibimos tu reclamo',
    sentMessage:
      'Te avisaremos de la decisión. Si lo aprobamos, podrás publicar la placa {{plate}}.',
  },

  reports: {
    title: 'Reportes',
    sections: { open: 'Abiertos', resolved: 'Resueltos', suspended: 'Suspendidos' },
    empty: {
      open: {
        title: 'Nada por revisar',
        message: 'Te avisamos cuando alguien reporte una publicación o reclame una placa.',
      },
      resolved: {
        title: 'Aún no hay decisiones',
        message: 'Cada reporte que resuelvas queda aquí, con su motivo.',
      },
      suspended: {
        title: 'Sin cuentas suspendidas',
        message: 'Suspende una cuenta desde un reporte, o búscala por su correo o celular.',
      },
    },
  },

  review: {
    title: 'Reporte',
    noDetails: 'Sin detalles.',
    price: 'Precio',
    guidePrice: 'Precio de la guía',
    listingStatus: 'Publicación',
    listingStatuses: {
      active: 'Activa',
      paused: 'Pausada',
      offerAccepted: 'Con oferta aceptada',
      sold: 'Vendida',
      withdrawn: 'Retirada',
    },
    openReports: 'Reportes abiertos',
    openRunt: 'Consultar en el RUNT',
    reporter: 'Quién reporta',
    seller: 'Quién vende',
    introductionWarning: 'Hay un trato en curso. Se cancela y avisamos a quien compra.',
    outcomes: {
      dismissed: 'Reporte descartado',
      takenDown: 'Publicación retirada',
      sellerSuspended: 'Vendedor suspendido',
    },
  },

  decisions: {
    dismiss: {
      action: 'Descartar',
      title: 'Descartar el reporte',
      message: 'La publicación sigue igual y quien vende no se entera.',
      hint: 'Quien reportó leerá este motivo.',
      suggestions: ['No encontramos irregularidades.', 'En el RUNT figura otra persona.'],
      confirm: 'Descartar reporte',
      done: 'Descartaste el reporte.',
    },
    takeDown: {
      action: 'Retirar',
      title: 'Retirar la publicación',
      message: 'Sus ofertas se rechazan y la placa queda libre. No se puede deshacer.',
      hint: 'Quien vende leerá este motivo. No digas quién reportó.',
      suggestions: ['El vehículo no está a tu nombre.', 'Los datos son falsos.', 'Ya se vendió.'],
      confirm: 'Retirar publicación',
      done: 'Retiraste la publicación.',
    },
    suspend: {
      action: 'Suspender a quien vende',
      title: 'Suspender la cuenta',
      message:
        'Terminan sus publicaciones, ofertas, tratos, preguntas sin responder y su solicitud de crédito. No podrá publicar, ofertar ni preguntar.',
      hint: 'Quien vende leerá este motivo. No digas quién reportó.',
      suggestions: ['Publicaste un vehículo ajeno.', 'Pediste anticipos.'],
      confirm: 'Suspender cuenta',
      done: 'Suspendiste la cuenta.',
    },
  },

  accounts: {
    title: 'Cuentas',
    contact: 'Correo o celular',
    search: 'Buscar',
    introTitle: 'Buscar una cuenta',
    introMessage: 'Escribe completo el correo o el celular con el que la persona entra a Trato.',
    notFoundTitle: 'No encontramos esa cuenta',
    notFoundMessage: 'Nadie entra a Trato con ese dato. Revísalo o prueba con su otro contacto.',
    roles: {
      user: 'Particular',
      dealer: 'Concesionario',
      advisor: 'Asesor de crédito',
      operator: 'Operador',
    },
    partner: 'Empresa',
    activityTitle: 'En curso',
    activity: {
      listings: 'Publicaciones',
      bids: 'Vehículos por los que oferta',
      introductions: 'Tratos',
      questions: 'Preguntas sin responder',
    },
    suspend: 'Suspender',
    suspendTitle: 'Suspender a {{name}}',
    reasonHint: 'Leerá este motivo. No digas quién se quejó.',
    suggestions: ['Enviaste mensajes ofensivos.', 'Ofertaste sin intención de comprar.'],
    introductionWarning_one: 'Tiene un trato en curso. Se cancela y avisamos a la otra parte.',
    introductionWarning_other:
      'Tiene {{count}} tratos en curso. Se cancelan y avisamos a las otras partes.',
  },

  suspension: {
    since: 'Suspendida desde el {{date}}',
    lift: 'Levantar suspensión',
    liftFor: 'Levantar suspensión de {{name}}',
    liftTitle: '¿Reactivar a {{name}}?',
    liftMessage: 'Podrá volver a publicar, ofertar y preguntar. Lo que se retiró no vuelve.',
    confirmLift: 'Reactivar cuenta',
    lifted: 'Levantaste la suspensión.',
  },
};
