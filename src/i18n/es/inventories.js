export default {
  inventories: {
    emptyTitle: 'Aún no hay inventarios',
    emptyText: 'Crea uno por cada bodega, sucursal o fecha que cuentes.',
    new: 'Nuevo inventario',
    nameExample: 'Bodega enero',
    location: 'Ubicación (opcional)',
    start: 'Empezar a contar',
    status: 'Estado',
    open: 'Abierto',
    closed: 'Cerrado',
    lines: 'Líneas',
    lines_one: '{{number}} línea',
    lines_other: '{{number}} líneas',
    fromFile: 'Nuevo inventario desde un archivo',
    date: 'Fecha',
    progress: '{{counted}} de {{all}} artículos contados',
    rename: 'Cambiar el nombre',
    delete: 'Eliminar inventario',
    deleteTitle: '¿Eliminar este inventario?',
    deleteCompared:
      '«{{name}}» se compara con este inventario y perderá sus diferencias.',
    deleteText:
      'Se eliminará «{{name}}» con todo su conteo. No se puede deshacer.',
  },
  count: {
    closeTitle: '¿Cerrar este inventario?',
    closeText: 'Quedará de solo lectura hasta que lo reabras.',
    keepCounting: 'Seguir contando',
    closeAllCounted: 'Todos los artículos están contados.',
    closeNotCounted_one: 'Queda {{number}} artículo sin contar.',
    closeNotCounted_other: 'Quedan {{number}} artículos sin contar.',
    closeUnnamed_one: '{{number}} artículo no tiene nombre.',
    closeUnnamed_other: '{{number}} artículos no tienen nombre.',
    closeUnpriced_one: '{{number}} línea no tiene precio.',
    closeUnpriced_other: '{{number}} líneas no tienen precio.',
  },
  compare: {
    title: 'Comparar con',
    text: 'Elige el inventario con lo que esperas encontrar. Sus cantidades no se ven mientras cuentas.',
    noOthers:
      'Aún no hay otro inventario. Trae el stock de tu sistema de ventas desde un archivo y elígelo aquí.',
    stop: 'Dejar de comparar',
  },
  differences: {
    title: 'Diferencias',
    from: 'Diferencias con «{{name}}»',
    between: '«{{name}}» comparado con «{{baselineName}}»',
    column: 'Diferencia',
    groups: {
      all: 'Todo',
      short: 'Falta',
      over: 'Sobra',
      notCounted: 'Sin contar',
      matching: 'Coincide',
    },
    net: 'Diferencia neta',
    counted: 'Contado {{quantity}}',
    expected: 'Esperado {{quantity}}',
    recount: 'Vuelve a contar este artículo',
    unpriced_one: '{{number}} producto sin precio no entra en estos valores.',
    unpriced_other:
      '{{number}} productos sin precio no entran en estos valores.',
    notCounted_one:
      '{{number}} artículo esperado está sin contar y no entra en estas sumas.',
    notCounted_other:
      '{{number}} artículos esperados están sin contar y no entran en estas sumas.',
    empty: {
      all: 'Aún no hay nada que comparar',
      short: 'No falta nada de lo contado',
      over: 'No sobra nada',
      notCounted: 'Todo lo esperado está contado',
    },
    noBaselineTitle: 'No se compara con ninguno',
    noBaselineText: 'Elige el inventario con lo que esperas encontrar.',
  },
  zeroRest: {
    title: 'Contar el resto como cero',
    question: '¿Contar el resto como cero?',
    text_one: '{{number}} artículo sin contar quedará en 0. Se puede deshacer.',
    text_other:
      '{{number}} artículos sin contar quedarán en 0. Se puede deshacer en un solo paso.',
    expected_one: 'Pasará a faltar {{number}} artículo esperado.',
    expected_other: 'Pasarán a faltar {{number}} artículos esperados.',
    yes: 'Dejar en cero',
    done_one: '{{number}} artículo contado como cero',
    done_other: '{{number}} artículos contados como cero',
  },
  combine: {
    title: 'Combinar inventarios',
    pickText: 'Elige dos o más. Un inventario nuevo tendrá sus sumas.',
    text: 'Un inventario nuevo tendrá las sumas de {{names}}. Los originales quedan como están.',
    name: 'Combinado',
    inSeveral: 'Artículos contados en más de uno',
    pricesDiffer_one:
      '{{number}} artículo se contó con precios distintos. Queda el más reciente.',
    pricesDiffer_other:
      '{{number}} artículos se contaron con precios distintos. Queda el más reciente de cada uno.',
    yes: 'Combinar',
  },
  errors: {
    combinedTooLarge:
      'No se combinó: las cantidades de «{{name}}» suman más de {{max}} dígitos enteros.',
  },
};
