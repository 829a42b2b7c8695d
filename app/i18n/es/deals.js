export const deals = {
  inbox: {
    title: 'Ofertas recibidas',
    askingPrice: 'Pides {{price}}',
    daysLive_zero: 'publicado hoy',
    daysLive_one: '1 día publicado',
    daysLive_other: '{{count}} días publicado',
    bidderCount_one: '1 oferente',
    bidderCount_other: '{{count}} oferentes',
    bidderCountWithMore: 'Más de {{count}} oferentes',
    live: 'En vivo',
    bidder: 'Oferente #{{number}}',
    topBid: 'Mejor oferta',
    shareOfPrice: '{{percent}} de tu precio',
    statuses: { accepted: 'Aceptada', declined: 'Rechazada', withdrawn: 'Retirada' },
    accept: 'Aceptar',
    decline: 'Rechazar',
    anonymityNote: 'Verás sus datos cuando aceptes una oferta.',
    pausedNote: 'Tu publicación está pausada: no llegan ofertas nuevas, pero puedes aceptar estas.',
    emptyTitle: 'Aún no hay ofertas',
    emptyMessage: 'Te avisamos cuando llegue una. Buenas fotos y un precio justo atraen más.',
    inactiveEmptyMessage: 'Esta publicación no recibe ofertas en este momento.',
    emptyAction: 'Administrar publicación',
    acceptTitle: '¿Aceptar esta oferta?',
    acceptMessage:
      'Tú y esta persona verán el nombre y los contactos del otro. Las demás ofertas se rechazan y tu vehículo deja de recibir nuevas. Si el trato se cae, puedes volver a publicarlo.',
    askingPriceLabel: 'Tu precio',
    higherBidWarning: 'Tienes una oferta más alta, de {{amount}}.',
    acceptConfirm: 'Aceptar oferta',
    accepted: 'Aceptaste la oferta.',
    declineTitle: '¿Rechazar esta oferta?',
    declineMessage:
      'Se rechazan todas las ofertas del Oferente #{{number}}. Le avisaremos y podrá ofertar de nuevo.',
    declineConfirm: 'Rechazar oferta',
    declined: 'Rechazaste la oferta.',
  },

  introduction: {
    open: 'Ver el trato',
    title: 'Tu trato',
    operatorTitle: 'Trato',
    offline: 'Sin conexión. Estos datos están guardados.',
    headlines: {
      pending: '¡Trato hecho!',
      contacted: 'Trato en marcha',
      closed: 'Venta cerrada',
      failed: 'El trato no se concretó',
    },
    statuses: {
      pending: 'Por contactar',
      contacted: 'En contacto',
      closed: 'Cerrado',
      failed: 'Cancelado',
    },
    roles: { seller: 'Vende', buyer: 'Compra' },
    ownName: '{{name}} (tú)',
    deletedParty: 'Cuenta eliminada',
    greeting: 'Hola, te escribo por el trato del {{vehicle}} en Trato.',
    emailSubject: 'Trato por el {{vehicle}}',
    shareId: 'Compartir mi documento',
    shareIdHint: 'Para llenar los contratos. Solo lo ve la otra parte.',
    generateDocuments: 'Generar documentos',
    channels: { phone: 'Llamar', whatsApp: 'WhatsApp', email: 'Correo' },
    contactPrompt: {
      party: 'Pónganse de acuerdo para ver el vehículo. No paguen nada por adelantado.',
      operator: 'Las partes aún no han marcado que hablaron.',
    },
    markContacted: { party: 'Ya hablamos', operator: 'Marcar en contacto' },
    markedContacted: 'Marcado: ya están en contacto.',
    close: {
      label: 'Cerrar la venta',
      hint: 'Cuando el pago esté en el banco de quien vende',
      title: '¿Cerrar la venta?',
      message:
        'El vehículo queda como vendido y esto no se puede deshacer. Los contactos y la lista siguen aquí para terminar el traspaso.',
      paymentWarning: 'El pago aún no está marcado como recibido.',
      confirm: 'Sí, cerrar la venta',
      done: 'Venta cerrada.',
    },
    fail: {
      label: 'Cancelar el trato',
      hint: 'Si no llegaron a un acuerdo',
      title: '¿Cancelar el trato?',
      message:
        'Los contactos y la placa se ocultan de nuevo y esto no se puede deshacer. Quien vende podrá volver a publicar el vehículo.',
      paymentWarning:
        'El pago figura como recibido. Resuelvan la devolución y guarda los contactos antes de cancelar.',
      confirm: 'Sí, cancelar el trato',
      done: 'El trato quedó cancelado.',
    },
    offSale: 'Por ahora no recibe ofertas',
    leave: { seller: 'Ver mis publicaciones', buyer: 'Seguir buscando' },
    hiddenNote:
      'Ocultamos de nuevo los contactos y la placa. No pagues ni entregues nada por este trato.',
    reopenHint:
      'Si vuelves a publicarlo, las ofertas empiezan de cero y avisamos a quienes ya habían ofertado.',
    reopen: 'Volver a publicar',
    reopened: 'Tu vehículo está en venta otra vez.',
    deleteListing: 'Eliminar publicación',
  },

  checklist: {
    title: 'Para cerrar sin riesgos',
    progress: '{{completedCount}} de {{stepCount}}',
    completedBy: {
      self: 'Lo marcaste tú',
      seller: 'Lo marcó quien vende',
      buyer: 'Lo marcó quien compra',
    },
    sellerOnly: 'Solo quien vende puede marcar este paso.',
    reminderNote: 'Les recordamos cada semana hasta que marquen el traspaso como registrado.',
    links: { runt: 'Abrir el RUNT', simit: 'Abrir el SIMIT', cost: 'Calcular el traspaso' },
    steps: {
      registryCheck: {
        title: 'Revisen el RUNT y el SIMIT',
        summary: 'Propietario, prenda y multas',
        advice:
          'Negocia solo con quien figura como propietario. Con multas, impuestos pendientes o SOAT o técnico-mecánica vencidos no hay traspaso.',
      },
      inspection: {
        title: 'Hagan el peritaje',
        summary: 'De día y donde elija quien compra',
        advice:
          'Nunca pagues para «separar» un vehículo que no has visto. Es una estafa muy común.',
      },
      policeCheck: {
        title: 'Pidan la revisión de la Policía',
        summary: 'Antecedentes e improntas',
        advice:
          'Los números de motor y chasis deben coincidir con la tarjeta de propiedad. Así se descubren los vehículos gemeleados y los papeles falsos.',
      },
      signing: {
        title: 'Firmen los documentos',
        summary: 'Compraventa, formulario y mandato',
        advice:
          'No firmen un traspaso abierto: el formulario siempre lleva el nombre de quien compra. Ambos deben estar inscritos en el RUNT.',
      },
      payment: {
        title: 'Confirmen el pago en el banco',
        summary: 'Un comprobante no es un pago',
        advice:
          'Paga solo a una cuenta del propietario. Si vendes, mira el saldo en tu propio banco: un pantallazo se falsifica y un cheque puede rebotar.',
      },
      transferFiling: {
        title: 'Radiquen el traspaso',
        summary: 'Tienen 60 días hábiles',
        advice:
          'Se radica donde está matriculado el vehículo. Quien vende paga la retención, y los derechos suelen ir por mitades.',
      },
      handover: {
        title: 'Hagan la entrega',
        summary: 'Vehículo, llaves y papeles',
        advice:
          'Entrega solo cuando el dinero aparezca en tu banco. Anoten la fecha, la hora y el kilometraje.',
      },
      transferRegistration: {
        title: 'Confirmen el registro',
        summary: 'El RUNT muestra al nuevo dueño',
        advice:
          'Hasta que el traspaso quede registrado, las multas y los impuestos le llegan a quien vende.',
      },
    },
  },

  introductions: {
    title: 'Mis tratos',
    operatorTitle: 'Tratos',
    nextStep: 'Sigue: {{step}}',
    allStepsCompleted: 'Todos los pasos están marcados',
    reopenPrompt: 'Puedes volver a publicarlo',
    emptyTitle: 'Aún no tienes tratos',
    emptyMessage:
      'Cuando aceptes una oferta o te acepten una, aquí verás los contactos y los pasos para cerrar.',
    emptyAction: 'Explorar vehículos',
    operatorEmptyTitle: 'Nada por aquí',
    operatorEmptyMessage: 'No hay tratos en este estado. Elige otro arriba.',
  },

  questions: {
    title: 'Preguntas',
    buyerNote: 'Son anónimas y se publican cuando quien vende responde.',
    sellerNote: 'Cada pregunta se hace pública cuando la respondes.',
    loadFailed: 'No pudimos cargar las preguntas.',
    seeAll: 'Ver todas las preguntas',
    own: 'Tu pregunta · {{timeAgo}}',
    unanswered: 'Sin responder',
    emptyTitle: 'Aún no hay preguntas',
    buyerEmptyMessage: 'Pregunta lo que necesites saber antes de ofertar.',
    sellerEmptyMessage: 'Te avisamos cuando alguien pregunte por tu vehículo.',
    closedEmptyMessage: 'Esta publicación no recibe preguntas.',
    ask: 'Hacer una pregunta',
    askTitle: 'Pregúntale a quien vende',
    textLabel: 'Tu pregunta',
    textHint: 'Nadie verá tu nombre. No escribas teléfonos, correos, enlaces ni placas.',
    suggestions: [
      '¿Aceptas un peritaje?',
      '¿Dónde está matriculado?',
      '¿Tienes el historial del taller?',
    ],
    send: 'Enviar pregunta',
    sent: 'Enviamos tu pregunta. Te avisamos cuando la respondan.',
    answer: 'Responder',
    editAnswer: 'Editar respuesta',
    answerLabel: 'Tu respuesta',
    answerHint: 'Será pública. No escribas teléfonos, correos, enlaces ni la placa.',
    publishAnswer: 'Publicar respuesta',
    answerPublished: 'Publicamos tu respuesta.',
  },

  errors: {
    introduction_failed: 'Este trato se canceló.',
    seller_only: 'Esto solo lo puede hacer quien vende.',
    party_only: 'Esto solo lo pueden hacer quien vende y quien compra.',
    questions_closed: 'Esta publicación ya no recibe preguntas ni respuestas.',
  },
};
