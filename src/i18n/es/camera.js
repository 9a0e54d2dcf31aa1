export default {
  scanner: {
    aim: 'Cruza un código con la línea',
    starting: 'Iniciando la cámara…',
    torch: 'Linterna',
    zoom: 'Zoom',
    deniedTitle: 'La cámara está desactivada',
    deniedText:
      'Stock Count necesita la cámara para leer códigos de barras. Permítela en los ajustes o escribe el código abajo.',
    openSettings: 'Abrir ajustes',
    browserSteps:
      'En un navegador, toca el ícono junto a la dirección, permite la cámara y vuelve a abrir el escáner.',
    unavailableTitle: 'No hay cámara disponible',
    unavailableText: 'Escribe el código abajo o usa un lector Bluetooth o USB.',
  },
};
