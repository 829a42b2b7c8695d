/** The accounts that server/dev/seed/users.py creates. */
export const LOGINS = {
  seller: { label: 'Vendedora', contact: 'vendedora@trato.example' },
  buyer: { label: 'Comprador', contact: 'comprador@trato.example' },
  dealer: { label: 'Concesionario', contact: 'concesionario@trato.example' },
  advisor: { label: 'Asesora', contact: 'asesora@trato.example' },
  operator: { label: 'Operador', contact: 'operador@trato.example' },
};
