// Legal texts exist in Spanish only. A change here needs a new PRIVACY_POLICY_VERSION on the server.

function getPrivacyPolicy(company) {
  return [
    {
      title: 'Quién responde por tus datos',
      body: `${company.name}, NIT ${company.tax_id}, con domicilio en ${company.address}, es responsable del tratamiento de tus datos personales, según la Ley 1581 de 2012. Puedes escribirnos a ${company.email}.`,
    },
    {
      title: 'Qué datos guardamos',
      body: 'Tu nombre, documento, ciudad, celular y correo; los vehículos que publicas, con su placa y sus fotos; tus ofertas, preguntas, reportes y tratos; los datos financieros de tus solicitudes de crédito; y la copia de los documentos que generas. Quitamos de cada foto su ubicación y sus demás metadatos.',
    },
    {
      title: 'Para qué los usamos',
      body: 'Para darte acceso, publicar tu vehículo, presentarte a la otra parte cuando hay trato, enviar tu solicitud a las entidades que autorices, avisarte de lo que espera tu respuesta y prevenir fraudes. No vendemos tus datos ni los usamos para publicidad.',
    },
    {
      title: 'Quién los ve',
      body: 'Nadie ve tu nombre, tus contactos ni tu placa completa mientras publicas u ofertas. Cuando se acepta una oferta, los ve la otra parte; tu número de documento, solo si decides compartirlo. Nuestro equipo los ve para acompañar tratos y consignaciones y para atender consultas y reportes. Tus datos financieros solo los ven las entidades nombradas en tu autorización, hasta que canceles la solicitud.',
    },
    {
      title: 'Proveedores',
      body: 'Los proveedores de correo y de mensajes de texto reciben tu contacto y el mensaje que te enviamos. Si la app falla, Firebase Crashlytics, de Google, puede recibir el modelo del teléfono y el lugar del código donde ocurrió, sin los datos de tu cuenta.',
    },
    {
      title: 'Cuánto tiempo los guardamos',
      body: 'Mientras tengas cuenta; las notificaciones, 180 días. Al eliminarla borramos tu perfil, fotos, datos financieros y documentos. Los tratos quedan sin tus datos. Las copias de seguridad los conservan hasta que se reemplazan.',
    },
    {
      title: 'Tus derechos',
      body: `Puedes conocer, actualizar, rectificar y suprimir tus datos, pedir prueba de tu autorización y revocarla, desde Cuenta o escribiendo a ${company.email}. Respondemos las consultas en 10 días hábiles y los reclamos en 15. Después puedes acudir a la Superintendencia de Industria y Comercio.`,
    },
  ];
}

function getTerms(company) {
  return [
    {
      title: 'Qué es Trato',
      body: `Trato es un servicio de ${company.name}, NIT ${company.tax_id}, con domicilio en ${company.address}, que pone en contacto a quienes compran, venden y financian vehículos en Colombia. Publicar y ofertar es gratis. Trato no es parte de la compraventa ni recibe tu dinero por la app.`,
    },
    {
      title: 'Tu cuenta',
      body: 'Debes ser mayor de edad y dar datos ciertos. Tu código de acceso es personal: nadie de Trato ni de una entidad te lo pedirá.',
    },
    {
      title: 'Publicaciones',
      body: 'Solo puedes publicar un vehículo tuyo o que tengas autorización para vender. Respondes por sus datos, sus fotos y lo que declares sobre sus papeles. Trato no inspecciona los vehículos ni comprueba esas declaraciones.',
    },
    {
      title: 'Ofertas y tratos',
      body: 'Una oferta expresa tu intención de comprar y puedes retirarla mientras no sea aceptada. Aceptarla presenta a las partes; la compraventa solo existe cuando ustedes la acuerdan. Revisa el vehículo, el RUNT y el SIMIT antes de pagar.',
    },
    {
      title: 'Precios, crédito y documentos',
      body: 'La guía de precios y el simulador son estimados, no avalúos ni ofertas. Cada entidad decide sobre tu crédito y sus condiciones. Los documentos son modelos que debes leer antes de firmar, y no son asesoría legal.',
    },
    {
      title: 'Suspensión',
      body: 'Podemos retirar una publicación o suspender una cuenta por fraude, datos falsos o abuso. Siempre te diremos el motivo.',
    },
    {
      title: 'Reclamos y ley aplicable',
      body: `Escríbenos a ${company.email}. Estos términos se rigen por la ley colombiana y no limitan tus derechos como consumidor.`,
    },
  ];
}

export const LEGAL_TEXTS = { PrivacyPolicy: getPrivacyPolicy, Terms: getTerms };
