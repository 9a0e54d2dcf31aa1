export default {
  conflicts: {
    title: 'Contado dos veces',
    open_one: '{{number}} artículo se contó dos veces',
    open_other: '{{number}} artículos se contaron dos veces',
    counts: 'Contado en distintos teléfonos: {{counts}}',
    countsFrom:
      'Contado a partir de {{share}} en distintos teléfonos: {{counts}}',
    removed: 'quitado',
    addBoth: 'Sumar ambos ({{quantity}})',
    addAll: 'Sumar todos ({{quantity}})',
    keep: 'Dejar {{quantity}}',
    remove: 'Quitar',
    review: 'Resolver',
    advice:
      'Suma los conteos de estantes distintos. Deja uno si son de las mismas existencias.',
    unsettled:
      'Mientras no los resuelvas, solo se usa el último conteo de cada uno.',
    goOn: 'Seguir sin resolver',
    none: 'No queda nada por resolver',
  },
  lateChanges: {
    title: 'Cambió después del cierre',
    lines: 'Líneas: de {{before}} a {{now}}',
    units: 'Unidades: de {{before}} a {{now}}',
    value: 'Valor: de {{before}} a {{now}}',
    seen: 'Entendido',
  },
  change: {
    settle: 'Resuelto en {{result}}',
    undoneAs_settle: 'De nuevo sin resolver',
  },
  syncLog: {
    title: 'Registro de sincronización',
    emptyTitle: 'Sin novedades',
    emptyText:
      'Cuando dos teléfonos cuentan el mismo artículo, aquí aparecen ambos conteos.',
    lostQuantity: 'Contado en dos teléfonos: {{lost}}, y luego {{kept}}.',
    lateCount: 'Llegó con el inventario ya cerrado: {{kept}}.',
    lateCount_inventoryGone: 'Llegó con el inventario ya eliminado: {{kept}}.',
    lateCount_priceUpdated:
      'Su precio se actualizó con el inventario ya cerrado.',
    rejected: 'No se sincronizó. {{reason}}',
    removal: 'línea quitada',
  },
  errors: {
    conflictChanged: 'Acaba de llegar otro conteo. Elige de nuevo.',
    serverOutdated:
      'Hay que actualizar el servidor. Los cambios que no puede guardar esperan en este teléfono.',
    serverRestored:
      'El servidor se restauró desde un respaldo. Sincroniza de nuevo para ponerlo al día.',
    rowInvalid: 'El valor de «{{field}}» no es válido.',
  },
};
