export const partnerTexts = {
  kinds: { dealer: 'Concesionario', lender: 'Entidad de crédito' },

  apply: {
    screenTitle: 'Aliados de Trato',
    title: 'Trae tu empresa a Trato',
    message: 'Revisamos cada solicitud antes de dar acceso.',
    benefits: {
      dealer: 'Oferta por vehículos que llevan 60 días publicados.',
      lender: 'Recibe solicitudes y responde con tus asesores.',
    },
    companyName: 'Nombre de la empresa',
    companyNameHint: 'Así la verán los usuarios.',
    about: 'Sobre tu empresa (opcional)',
    aboutHint: 'Sedes, años de experiencia y tu cargo.',
    submit: 'Enviar solicitud',
    sent: 'Enviamos tu solicitud.',
    pendingTitle: 'Estamos revisando tu solicitud',
    pendingMessage: 'Puede que te contactemos para confirmar los datos de la empresa.',
    pendingNotice: 'Te avisaremos de la decisión. Si la aprobamos, verás una pestaña nueva.',
    rejectedTitle: 'No aprobamos tu solicitud',
    rejectedMessage: 'Motivo: {{reason}}\nPuedes corregirla y enviarla de nuevo.',
    inactiveTitle: '{{name}} está desactivado',
    inactiveMessage: 'Tu cuenta personal sigue igual. Te avisaremos si lo reactivamos.',
    openAccount: 'Ir a Cuenta',
    openTab: 'Ir a {{tab}}',
    staff: {
      dealer: {
        title: 'Trabajas con {{name}}',
        message: 'Ya puedes ofertar por los vehículos abiertos a concesionarios.',
      },
      advisor: {
        title: 'Trabajas con {{name}}',
        message: 'Ya puedes responder las solicitudes de crédito que lleguen.',
      },
      operator: {
        title: 'Eres del equipo de Trato',
        message: 'Las solicitudes de aliados te llegan a ti para aprobarlas.',
      },
    },
  },

  partners: {
    title: 'Aliados',
    sections: { pending: 'Solicitudes', partners: 'Empresas', rejected: 'Rechazadas' },
    showApplications: 'Ver solicitudes',
    empty: {
      pending: {
        title: 'Sin solicitudes pendientes',
        message: 'Invita a concesionarios y entidades a enviar la suya desde la pestaña Cuenta.',
      },
      partners: {
        title: 'Aún no hay aliados',
        message: 'Una empresa aparece aquí cuando apruebas su solicitud.',
      },
      rejected: {
        title: 'Sin solicitudes rechazadas',
        message: 'Las que rechaces quedan aquí, con su motivo.',
      },
    },
  },

  application: {
    title: 'Solicitud de aliado',
    kind: 'Tipo de empresa',
    sentOn: 'Enviada el',
    applicant: 'Quién la envía',
    statuses: { pending: 'En revisión', approved: 'Aprobada', rejected: 'Rechazada' },
    advice: {
      dealer: 'Antes de aprobar, busca el NIT en el RUES y confirma que esta persona trabaja allí.',
      lender:
        'Una entidad recibe los ingresos y la cédula de quienes piden crédito. Busca el NIT en el RUES y confirma que esta persona trabaja allí.',
    },
    approve: 'Aprobar',
    approveTitle: '¿Aprobar a {{name}}?',
    approveMessages: {
      dealer: '{{applicant}} podrá ofertar desde ya a nombre de la empresa.',
      lender: '{{applicant}} recibirá desde ya las nuevas solicitudes de crédito, con sus datos.',
    },
    confirmApproval: 'Aprobar aliado',
    approved: '{{name}} ya es aliado.',
    reject: 'Rechazar',
    rejectTitle: 'Rechazar la solicitud',
    rejectHint: 'Quien la envió leerá este motivo y podrá corregirla.',
    rejectSuggestions: ['No encontramos el NIT.', 'No pudimos confirmar tu cargo.'],
    confirmRejection: 'Rechazar solicitud',
    rejected: 'Rechazaste la solicitud.',
  },

  partner: {
    title: 'Aliado',
    active: 'Activo',
    inactive: 'Desactivado',
    since: 'Aliado desde',
    staff: 'Equipo',
    staffCount_zero: 'sin equipo',
    staffCount_one: '1 persona',
    staffCount_other: '{{count}} personas',
    noProfile: 'Perfil sin completar',
    noStaff: {
      dealer: 'Nadie puede ofertar a su nombre hasta que agregues a una persona.',
      lender: 'Sus solicitudes de crédito quedan sin entregar hasta que agregues a un asesor.',
    },
    addStaff: 'Agregar persona',
    addStaffMessages: {
      dealer: 'Podrá ofertar a nombre de {{name}}.',
      lender: 'Podrá leer y responder las solicitudes de crédito de {{name}}.',
    },
    contact: 'Correo o celular',
    contactHint: 'El que usa para iniciar sesión en Trato.',
    confirmAddition: 'Agregar al equipo',
    staffAdded: 'Ya hace parte del equipo.',
    removeStaff: 'Quitar a {{name}}',
    removeTitle: '¿Quitar a {{name}}?',
    removeMessages: {
      dealer: 'Pierde el acceso de inmediato y vencen las ofertas abiertas que hizo.',
      lender: 'Pierde el acceso de inmediato y sus solicitudes pasan al resto del equipo.',
    },
    confirmRemoval: 'Quitar del equipo',
    staffRemoved: 'Ya no hace parte del equipo.',
    deactivate: {
      action: 'Desactivar aliado',
      title: '¿Desactivar a {{name}}?',
      dealer: 'Todo su equipo pierde el acceso de inmediato y sus ofertas abiertas vencen.',
      lender:
        'Todo su equipo pierde el acceso de inmediato. Retiramos las solicitudes que no ha decidido y avisamos a quienes las enviaron.',
      confirm: 'Desactivar',
      done: 'Desactivaste al aliado.',
    },
    reactivate: {
      action: 'Reactivar aliado',
      title: '¿Reactivar a {{name}}?',
      dealer: 'Su equipo recupera el acceso. Las ofertas que vencieron no vuelven.',
      lender: 'Su equipo recupera el acceso y recibe las solicitudes nuevas.',
      confirm: 'Reactivar',
      done: 'Reactivaste al aliado.',
    },
  },
};
