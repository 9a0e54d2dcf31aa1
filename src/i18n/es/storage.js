export default {
  start: {
    failedTitle: 'No se pudieron abrir tus datos',
    failedTitle_needsHttps: 'Esta dirección necesita HTTPS',
    needsHttps:
      'El navegador solo deja que Stock Count guarde datos y use la cámara en una dirección que empiece con https://. Pídesela a quien administra el servidor.',
    storageBlocked:
      'Este navegador no deja que el sitio guarde datos. Sal de la navegación privada, o permite las cookies y los datos de este sitio.',
    diskFull:
      'El almacenamiento está lleno. Libera espacio en este dispositivo e inténtalo de nuevo.',
    untouched:
      'No se cambió ni se borró nada. No desinstales la app: eso borraría los datos.',
  },
  browser: {
    title: 'Este navegador',
    opensOffline: 'Abre sin señal',
    keepsData: 'Protege tus datos',
    yes: 'Sí',
    notYet: 'Aún no',
    mayErase: 'El navegador podría borrar tus datos.',
    install: 'Instalar',
    export: 'Exportar',
    exportCopy: 'Exportar una copia',
    later: 'Luego',
    installTitle: 'Instalar la app',
    chrome: 'Android o un computador',
    chromeSteps:
      'En el menú del navegador, elige «Instalar» o «Agregar a la pantalla principal». Luego cierra esta pestaña y abre el nuevo ícono.',
    iphone: 'iPhone o iPad',
    iphoneSteps:
      'Toca Compartir y luego «Agregar a inicio». La app instalada parte vacía: para llevar tus datos, inicia sesión primero aquí y después allá.',
    understood: 'Entendido',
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
      'Stock Count está abierto en otra pestaña o ventana. Ciérrala e inténtalo de nuevo.',
  },
};
