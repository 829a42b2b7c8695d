import { partnerTexts } from './moderationPartners';
import { reportTexts } from './moderationReports';

export const moderation = {
  ...partnerTexts,
  ...reportTexts,
  reason: 'Motivo',
  account: {
    suspended: 'Cuenta suspendida',
    since: 'En Trato desde',
    incompleteProfile: 'Perfil sin completar',
  },

  home: {
    total_zero: 'Todo al día',
    total_one: '1 pendiente',
    total_other: '{{formattedCount}} pendientes',
    pendingHint: 'Esperan tu respuesta.',
    idleHint: 'Te avisamos si llega algo.',
    queues: {
      reports: { title: 'Reportes', subtitle: 'Por revisar' },
      partner_applications: { title: 'Aliados', subtitle: 'Por aprobar' },
      consignments: { title: 'Consignación', subtitle: 'Por decidir' },
      inquiries: { title: 'Consultas', subtitle: 'Por responder' },
      introductions: { title: 'Tratos', subtitle: 'Sin contacto aún' },
      lender_deliveries: { title: 'Créditos', subtitle: 'Sin entregar' },
    },
    setupTitle: 'Falta por configurar',
    setup: {
      has_price_references: {
        title: 'Carga precios de referencia',
        subtitle: 'Sin ellos la guía no sugiere precios.',
      },
      has_lender: {
        title: 'Aprueba una entidad',
        subtitle: 'Sin una, nadie puede pedir crédito.',
      },
      has_dealer: {
        title: 'Aprueba un concesionario',
        subtitle: 'Ofertan desde el día 60.',
      },
      has_current_usury_cap: {
        title: 'Registra la usura de este mes',
        subtitle: 'Para advertir de tasas ilegales.',
      },
    },
    toolsTitle: 'Administrar',
    tools: {
      OperatorAccounts: { title: 'Cuentas', subtitle: 'Busca, suspende y reactiva' },
      OperatorShowroom: { title: 'Vitrina', subtitle: 'Ordena, retira y cierra ventas' },
      OperatorCatalog: { title: 'Catálogo', subtitle: 'Marcas y líneas' },
      OperatorPriceReferences: {
        title: 'Precios de referencia',
        subtitle: 'La base de la guía de precios',
      },
      OperatorRates: { title: 'Tasas y tarifas', subtitle: 'Usura, traspaso y retención' },
    },
  },

  errors: {
    invalid_tax_id: 'El NIT tiene 9 dígitos, o 10 con el de verificación.',
    already_staff: 'Esa cuenta ya hace parte de un equipo en Trato.',
    account_not_found: 'Nadie entra a Trato con ese dato. Pídele que inicie sesión primero.',
    user_suspended: 'Esa cuenta está suspendida. Levanta la suspensión primero.',
    user_is_operator: 'No se puede suspender a un operador.',
    partner_exists: 'Ya hay un aliado con ese nombre. Agrega a esta persona a su equipo.',
    partner_inactive: 'Este aliado está desactivado. Reactívalo primero.',
    plate_available: 'Esta placa ya está libre. Vuelve y publica tu vehículo.',
  },
};
