export default {
  accountNotes: {
    otherAccount:
      'Otra cuenta abre sus propios datos. Los de {{email}} quedan en este teléfono, ocultos hasta que vuelvas a iniciar sesión en ella. Si esa cuenta ya no existe, exporta antes todos los datos en Ajustes.',
    lateForDeleted: 'Llegó con el inventario ya eliminado: {{kept}}.',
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
    serverRestored:
      'El servidor se restauró desde un respaldo. Sincroniza de nuevo para ponerlo al día.',
    notOurServer:
      'La respuesta no vino de un servidor de Stock Count. Revisa la dirección y si esta red wifi pide iniciar sesión.',
    requestInvalid:
      'El servidor no entendió a la app. Puede que haya que actualizar uno de los dos.',
    requestTooLarge:
      'El proxy del servidor rechazó el envío por ser demasiado grande.',
    rowInvalid: 'El valor de «{{field}}» no es válido.',
    photoTooLarge: 'La foto pesa más de {{max}} MB. Elige otra.',
    photoNotJpeg: 'La foto no es un JPEG. Elige otra.',
    photoNotFound: 'La foto ya no está en el servidor.',
  },
};
