export default {
  start: {
    failedTitle: 'No se pudieron abrir tus datos',
    untouched:
      'No se cambió ni se borró nada. No desinstales la app: eso borraría los datos.',
  },
  errors: {
    diskFull:
      'No se guardó: el almacenamiento está lleno. Libera espacio e inténtalo de nuevo.',
    writeFailed:
      'No se guardó: no se pudo escribir el cambio. Inténtalo de nuevo.',
    databaseNewer:
      'Estos datos los guardó una versión más nueva de Stock Count. Actualiza la app para abrirlos.',
    databaseUnreadable:
      'No se pudo abrir la base de datos. Libera espacio, reinicia el dispositivo e inténtalo de nuevo.',
    databaseInUse:
      'Stock Count está abierto en otra pestaña. Ciérrala e inténtalo de nuevo.',
  },
};
