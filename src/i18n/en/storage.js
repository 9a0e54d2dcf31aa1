export default {
  start: {
    failedTitle: 'Your data could not be opened',
    failedTitle_needsHttps: 'This address needs HTTPS',
    needsHttps:
      'A browser lets Stock Count save data and use the camera only at an address that starts with https://. Ask whoever runs the server for that address.',
    storageBlocked:
      'This browser does not let the site save data. Leave private browsing, or allow cookies and site data for this address.',
    diskFull:
      'The storage is full. Free some space on this device and try again.',
    untouched:
      'Nothing has been changed or deleted. Do not uninstall the app: that would erase the data.',
  },
  browser: {
    title: 'This browser',
    opensOffline: 'Opens with no signal',
    keepsData: 'Protects your data',
    yes: 'Yes',
    notYet: 'Not yet',
    mayErase: 'The browser may erase your data.',
    install: 'Install',
    export: 'Export',
    exportCopy: 'Export a copy',
    later: 'Later',
    installTitle: 'Install the app',
    chrome: 'Android or a computer',
    chromeSteps:
      'In the browser’s menu, choose “Install” or “Add to Home screen”. Then close this tab and open the new icon.',
    iphone: 'iPhone or iPad',
    iphoneSteps:
      'Tap Share, then “Add to Home Screen”. The installed app starts empty: to bring your data, sign in here first, and then there.',
    understood: 'Got it',
  },
  errors: {
    diskFull: 'Not saved: the storage is full. Free some space and try again.',
    writeFailed: 'Not saved: the change could not be written. Try again.',
    databaseNewer:
      'This data was saved by a newer Stock Count. Update the app to open it.',
    databaseUnreadable:
      'The database could not be opened. Free some storage, restart the device and try again.',
    databaseInUse:
      'Stock Count is open in another tab or window. Close that one and try again.',
  },
};
