export default {
  saved: {
    local: 'Guardado en el teléfono',
    syncing: 'Sincronizando…',
    pending: 'Falta sincronizar',
    synced: 'Sincronizado',
    expired: 'Inicia sesión',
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
      'Al menos 8 caracteres. No se puede restablecer, así que guárdala bien.',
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
    deleted: 'Cuenta eliminada',
  },
  merge: {
    title: 'Esta cuenta ya tiene datos',
    merge: 'Combinar',
    mergeText:
      'Al combinar se conserva todo y se unen los artículos con el mismo código de barras o SKU.',
    replace: 'Reemplazar los datos del teléfono',
    replaceText:
      'Al reemplazar quedan solo los datos de la cuenta, y se descarta de este teléfono: {{discarded}}.',
    items_one: '{{number}} artículo',
    items_other: '{{number}} artículos',
    inventories_one: '{{number}} inventario',
    inventories_other: '{{number}} inventarios',
    lines_one: '{{number}} línea de conteo',
    lines_other: '{{number}} líneas de conteo',
  },
  accountNotes: {
    otherAccount:
      'Otra cuenta abre sus propios datos. Los de {{email}} quedan en este teléfono, ocultos hasta que vuelvas a iniciar sesión en ella. Si esa cuenta ya no existe, exporta antes todos los datos en Ajustes.',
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
