export default {
  start: {
    failedTitle: 'Your data could not be opened',
    untouched:
      'Nothing has been changed or deleted. Do not uninstall the app: that would erase the data.',
  },
  errors: {
    diskFull: 'Not saved: the storage is full. Free some space and try again.',
    writeFailed: 'Not saved: the change could not be written. Try again.',
    databaseNewer:
      'This data was saved by a newer Stock Count. Update the app to open it.',
    databaseUnreadable:
      'The database could not be opened. Free some storage, restart the device and try again.',
    databaseInUse:
      'Stock Count is open in another tab. Close that tab and try again.',
  },
};
