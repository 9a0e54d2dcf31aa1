export default {
  count: {
    otherDevice: 'Contado en dos dispositivos. No quedó: {{quantity}}',
    dismiss: 'Descartar',
  },
  syncLog: {
    title: 'Registro de sincronización',
    emptyTitle: 'Sin novedades',
    emptyText:
      'Cuando dos dispositivos cuentan el mismo artículo, aquí aparece el conteo que no quedó.',
    lostQuantity:
      'Contado en dos dispositivos. Quedó: {{kept}}. No quedó: {{lost}}.',
    lateCount: 'Llegó con el inventario ya cerrado: {{kept}}.',
    rejected: 'No se sincronizó. {{reason}}',
    removal: 'línea quitada',
  },
  accountNotes: {
    lateForDeleted: 'Llegó con el inventario ya eliminado: {{kept}}.',
  },
  errors: {
    serverRestored:
      'El servidor se restauró desde un respaldo. Sincroniza de nuevo para ponerlo al día.',
    rowInvalid: 'El valor de «{{field}}» no es válido.',
  },
};
