export default {
  scanner: {
    aim: 'Put the line across one code',
    starting: 'Starting the camera…',
    torch: 'Torch',
    zoom: 'Zoom',
    deniedTitle: 'Camera access is off',
    deniedText:
      'Stock Count needs the camera to read barcodes. Allow it in the settings, or type the code below.',
    openSettings: 'Open settings',
    browserSteps:
      'In a browser, tap the icon beside the address, allow the camera and open the scanner again.',
    unavailableTitle: 'No camera available',
    unavailableText: 'Type the code below, or use a Bluetooth or USB scanner.',
  },
};
