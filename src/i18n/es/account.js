export default {
  saved: {
    local: 'Guardado en el teléfono',
    syncing: 'Sincronizando…',
    pending: 'Falta sincronizar',
    synced: 'Sincronizado',
    expired: 'Inicia sesión',
    gone: 'La cuenta no existe',
  },
  settings: {
    money: 'Dinero',
    currency: 'Código de moneda',
    example: 'Los precios se ven así: {{price}}',
    decimals: 'Decimales',
    scanning: 'Escaneo',
    sound: 'Sonido en cada lectura',
    data: 'Tus datos',
    exportAll: 'Exportar todos los datos',
    exportAllText:
      'Un zip con el catálogo y cada inventario en archivos Excel.',
  },
  account: {
    title: 'Cuenta',
    guestText:
      'Todo funciona sin cuenta. Con una, tus datos se respaldan y se sincronizan entre tus dispositivos.',
    signedOutText:
      'Cerraste la sesión de {{email}}. Sus datos siguen en este teléfono y se sincronizarán cuando vuelvas a entrar.',
    expiredText:
      'Vuelve a iniciar sesión como {{email}} para seguir sincronizando. Tus datos están a salvo en este teléfono.',
    goneText:
      'La cuenta {{email}} ya no está en su servidor, así que nada se sincroniza. Sus datos siguen en este teléfono: úsalos sin cuenta, crea la cuenta de nuevo o bórralos.',
    tagline: 'Respalda tus conteos y compártelos entre tus dispositivos.',
    signIn: 'Iniciar sesión',
    signUp: 'Crear cuenta',
    signOut: 'Cerrar sesión',
    switchTo: {
      signIn: 'Ya tengo una cuenta',
      signUp: 'Crear una cuenta',
    },
    email: 'Correo',
    password: 'Contraseña',
    passwordHint:
      'Al menos 8 caracteres. Solo quien administra el servidor puede restablecerla.',
    showPassword: 'Mostrar contraseña',
    hidePassword: 'Ocultar contraseña',
    server: 'Dirección del servidor',
    lastSynced: 'Última sincronización',
    never: 'Nunca',
    pending: 'Cambios pendientes',
    syncNow: 'Sincronizar',
    delete: 'Eliminar cuenta',
    deleteText:
      'Se borrará {{email}} con todos sus artículos, inventarios y fotos, del servidor y de este teléfono. No se puede deshacer.',
    deleteWord: 'ELIMINAR',
    deletePrompt: 'Escribe {{word}} para confirmar',
    deleteForever: 'Eliminar todo',
    deleting: 'Eliminando la cuenta…',
    deleted: 'Cuenta eliminada',
  },
  password: {
    change: 'Cambiar contraseña',
    text: 'Se cerrará la sesión en tus otros dispositivos, que necesitarán la nueva contraseña para sincronizar.',
    current: 'Contraseña actual',
    next: 'Nueva contraseña',
    changed: 'Contraseña cambiada',
  },
  leaving: {
    pendingTitle: '¿Cerrar sesión sin sincronizar?',
    pending_one:
      '{{number}} cambio no ha llegado al servidor. Queda en este teléfono, y tus otros dispositivos no lo tendrán hasta que vuelvas a iniciar sesión aquí.',
    pending_other:
      '{{number}} cambios no han llegado al servidor. Quedan en este teléfono, y tus otros dispositivos no los tendrán hasta que vuelvas a iniciar sesión aquí.',
    asGuest: 'Usar sin cuenta',
    asGuestText:
      'Los artículos, inventarios y fotos quedan en este teléfono, ya sin vínculo con {{email}}. Después podrás llevarlos a cualquier cuenta.',
    asGuestYes: 'Conservar',
    erase: 'Borrar de este teléfono',
    eraseText:
      'Se borrarán de este teléfono los artículos, inventarios y fotos de {{email}}. Lo sincronizado queda en la cuenta, si aún existe.',
    eraseGoneText:
      'Se borrarán de este teléfono los artículos, inventarios y fotos de {{email}}. El servidor no tiene copia, así que no se puede deshacer.',
    erasePending_one: '{{number}} cambio no se ha sincronizado y se perderá.',
    erasePending_other:
      '{{number}} cambios no se han sincronizado y se perderán.',
    eraseYes: 'Borrar',
    others: 'Otros datos en este teléfono',
    guest: 'Sin cuenta',
  },
  merge: {
    title: 'Esta cuenta ya tiene datos',
    formerTitle: '¿Llevar los datos del teléfono?',
    formerText:
      'Este teléfono tiene los datos de una cuenta anterior con el mismo correo.',
    local: 'En este teléfono',
    account: 'En la cuenta',
    merge: 'Combinar',
    mergeText: 'Al combinar se conservan ambos.',
    noneJoined: 'Ningún artículo está en los dos.',
    joined_one:
      '{{number}} artículo está en los dos y se unirá. El registro dirá qué no se conservó.',
    joined_other:
      '{{number}} artículos están en los dos y se unirán. El registro dirá qué no se conservó.',
    currencies:
      'Los precios del teléfono están en {{local}} y los de la cuenta, en {{account}}.',
    blankPrices: 'Dejar en blanco los del teléfono y anotarlos en el registro',
    relabelPrices: 'Solo la moneda estaba mal: conservarlos como {{account}}',
    replace: 'Reemplazar los datos del teléfono',
    replaceText: 'Al reemplazar se descarta lo que hay en este teléfono.',
    items_one: '{{number}} artículo',
    items_other: '{{number}} artículos',
    inventories_one: '{{number}} inventario',
    inventories_other: '{{number}} inventarios',
    lines_one: '{{number}} línea de conteo',
    lines_other: '{{number}} líneas de conteo',
  },
  accountNotes: {
    otherAccount:
      'Otra cuenta abre sus propios datos. Los de {{email}} quedan en este teléfono, y Ajustes los muestra cuando no hay una sesión iniciada.',
  },
  syncLog: {
    notMerged: 'No se conservó de este teléfono al combinar:',
  },
  notMerged: {
    name: 'Nombre: {{value}}',
    price: 'Precio: {{value}}',
    unitPriceSnapshot: 'Precio al contar: {{value}}',
    barcode: 'Código de barras: {{value}}',
    sku: 'SKU: {{value}}',
    notes: 'Notas: {{value}}',
    packSize: 'Unidades por paquete: {{value}}',
    photoLocalPath: 'Su foto',
    other: '{{value}}',
  },
  errors: {
    emailInvalid: 'Escribe un correo como nombre@tienda.com.',
    passwordLength: 'La contraseña tiene de {{min}} a {{max}} caracteres.',
    serverUrlInvalid:
      'Escribe la dirección del servidor, como https://stock.example.com.',
    serverUrlInsecure:
      'Usa una dirección https://. Las http:// solo sirven en tu propia red.',
    emailTaken: 'Este correo ya tiene una cuenta. Inicia sesión.',
    wrongCredentials: 'El correo o la contraseña no son correctos.',
    wrongPassword: 'La contraseña actual no es correcta.',
    signInToGone:
      'Esta cuenta ya no está en el servidor. Créala de nuevo para llevar los datos de este teléfono. Si alguien ya lo hizo, usa su nueva contraseña.',
    accountGone: 'Esta cuenta ya no está en el servidor.',
    guestHasData:
      'Este teléfono ya tiene otros datos sin cuenta. Ábrelos y llévalos antes a una cuenta.',
    serverTooOld: 'Hay que actualizar el servidor para poder hacer esto.',
    signUpClosed:
      'Este servidor no acepta cuentas nuevas. Consulta a quien lo administra.',
    serverFull:
      'El servidor está casi lleno y no acepta fotos ni cuentas nuevas hasta que quien lo administra libere espacio. Los conteos se siguen sincronizando.',
    tooManyUploads:
      'El servidor tiene demasiadas fotos en espera. Esta se enviará más tarde.',
    replyCutShort:
      'La conexión se cortó antes de que el servidor terminara de responder. Inténtalo de nuevo.',
    deleteUnconfirmed:
      'El servidor no confirmó la eliminación. Si se realizó, la copia de este teléfono se borrará cuando vuelva a conectarse.',
    tooManyAttempts:
      'Demasiados intentos. Espera un minuto e inténtalo de nuevo.',
    sessionExpired:
      'Tu sesión terminó. Vuelve a iniciarla; tus datos siguen en este dispositivo.',
    signInToDelete: 'Inicia sesión para eliminar esta cuenta.',
    deleteNeedsConnection:
      'Para eliminar una cuenta hace falta conexión, y el servidor no respondió. Nada cambió en este teléfono.',
    serverUnreachable:
      'No se pudo conectar con el servidor. Revisa tu conexión e inténtalo de nuevo.',
    serverFailed: 'El servidor tuvo un problema. Inténtalo más tarde.',
    notOurServer:
      'La respuesta no vino de un servidor de Stock Count. Revisa la dirección y si esta red wifi pide iniciar sesión.',
    requestInvalid:
      'El servidor no entendió a la app. Puede que haya que actualizar uno de los dos.',
    requestTooLarge:
      'El proxy del servidor rechazó el envío por ser demasiado grande.',
    photoTooLarge: 'La foto pesa más de {{max}} MB. Elige otra.',
    photoNotJpeg: 'La foto no es un JPEG. Elige otra.',
    photoNotFound: 'La foto ya no está en el servidor.',
  },
};
