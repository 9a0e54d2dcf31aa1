export default {
  search: {
    label: 'Buscar',
    placeholder: 'Nombre, código o SKU',
    clear: 'Borrar la búsqueda',
    scan: 'Escanear un código',
    noneTitle: 'Sin resultados',
    noneText: 'Prueba con menos palabras o escanea el artículo.',
  },
  scanner: {
    findTitle: 'Buscar un artículo',
    typeCode: 'Escribir código',
    codeField: 'Código de barras o SKU',
    nextCode: 'Siguiente código',
    useCode: 'Usar este código',
    unknownTitle: 'Código desconocido',
    unknownText: 'Ningún artículo tiene este código de barras o SKU.',
    createWithCode: 'Crear artículo con este código',
    pickTitle: '¿Qué artículo es?',
    pickText: 'Estos artículos comparten el código.',
  },
};
