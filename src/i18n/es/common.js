export default {
  common: {
    back: 'Volver',
    cancel: 'Cancelar',
    close: 'Cerrar',
    delete: 'Eliminar',
    done: 'Listo',
    edit: 'Editar',
    next: 'Siguiente',
    save: 'Guardar',
    retry: 'Reintentar',
    loading: 'Cargando',
    readFailed: 'No se pudo mostrar',
  },
  tabs: {
    catalogue: 'Catálogo',
    inventories: 'Inventarios',
    settings: 'Ajustes',
  },
  discard: {
    title: '¿Descartar los cambios?',
    text: 'Lo que cambiaste no se ha guardado.',
    yes: 'Descartar',
    no: 'Seguir editando',
  },
  errors: {
    nameRequired: 'Falta el nombre.',
    textTooLong: 'Tiene {{length}} caracteres; el máximo es {{max}}.',
    codeTooLong:
      'Este código tiene {{length}} caracteres; el máximo es {{max}}.',
    priceNegative: 'El precio «{{value}}» es menor que cero.',
    priceNotNumber: 'El precio «{{value}}» no es un número.',
    priceTooLarge: 'El precio «{{value}}» tiene más de {{max}} cifras enteras.',
    priceDecimals_0:
      'El precio «{{value}}» tiene decimales, pero Ajustes no permite ninguno.',
    priceDecimals_1:
      'El precio «{{value}}» tiene más de 1 decimal, que es lo que permite Ajustes.',
    priceDecimals_2: 'El precio «{{value}}» tiene más de 2 decimales.',
    valueTooLarge:
      'No se guardó: el valor del inventario pasaría de 13 cifras. Revisa el precio y la cantidad.',
    currencyCode: 'Escribe un código de tres letras, como CLP, MXN o EUR.',
    itemGone: 'Este artículo fue eliminado.',
    inventoryGone: 'Este inventario fue eliminado.',
    inventoryClosed:
      'Este inventario está cerrado. Reábrelo para cambiar el conteo.',
    fileNotWritten:
      'No se pudo escribir el archivo. Libera espacio e inténtalo de nuevo.',
    fileNotRead:
      'No se pudo leer el archivo. Guarda una copia en este dispositivo y elígela.',
    cameraDenied:
      'El acceso a la cámara está desactivado. Permítelo en los ajustes del sistema o elige de la galería.',
    galleryDenied:
      'El acceso a las fotos está desactivado. Aún puedes tomar una con la cámara.',
    cameraUnavailable: 'No hay una cámara disponible. Elige de la galería.',
    photoNotRead: 'No se pudo leer esa imagen. Prueba con otra.',
    unexpected: 'No funcionó. Inténtalo de nuevo.',
  },
};
