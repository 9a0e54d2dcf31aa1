export default {
  catalogue: {
    emptyTitle: 'Tu catálogo está vacío',
    emptyText: 'Agrega artículos uno a uno o tráelos desde Excel o CSV.',
    addItem: 'Agregar artículo',
    importFile: 'Importar un archivo',
    export: 'Exportar el catálogo',
  },
  item: {
    title: 'Artículo',
    newTitle: 'Nuevo artículo',
    editTitle: 'Editar artículo',
    name: 'Nombre',
    price: 'Precio',
    barcode: 'Código de barras',
    sku: 'SKU',
    notes: 'Notas',
    scan: {
      barcode: 'Escanear el código de barras',
      sku: 'Escanear el SKU',
    },
    priceShownBack: 'Se guardará como {{price}}',
    showWholeCode: 'Muestra o acorta el código completo',
    quantities: 'Cantidad en cada inventario',
    duplicateTitle: 'Código ya en uso',
    duplicateText:
      '«{{name}}» tiene el mismo código de barras. Si guardas, al escanearlo tendrás que elegir el artículo.',
    saveAnyway: 'Guardar igual',
    delete: 'Eliminar artículo',
    deleteTitle: '¿Eliminar este artículo?',
    deleteText:
      '«{{name}}» saldrá del catálogo. Los inventarios que lo contaron conservan sus líneas.',
  },
  photo: {
    label: 'Foto',
    of: 'Foto de {{name}}',
    camera: 'Tomar una foto',
    gallery: 'Elegir de la galería',
    remove: 'Quitar la foto',
    crop: 'Recorta la foto',
    choose: 'Usar foto',
  },
  link: {
    title: 'Vincular a un artículo existente',
    replaceTitle: '¿Reemplazar su código?',
    replaceText:
      '«{{name}}» ya tiene este código de barras, que dejará de encontrarlo:',
    replace: 'Reemplazar',
  },
};
