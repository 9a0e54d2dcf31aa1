export default {
  accountNotes: {
    otherAccount:
      'Another account opens its own data. The data of {{email}} stays on this phone, hidden until you sign in to it again. If that account no longer exists, export all data in Settings first.',
    lateForDeleted: 'Arrived after the inventory was deleted: {{kept}}.',
  },
  errors: {
    emailInvalid: 'Type an e-mail address such as name@shop.com.',
    passwordLength: 'A password has {{min}} to {{max}} characters.',
    serverUrlInvalid:
      'Type the server’s address, such as https://stock.example.com.',
    serverUrlInsecure:
      'Use an https:// address. Plain http:// is only for your own network.',
    emailTaken: 'This e-mail already has an account. Sign in instead.',
    wrongCredentials: 'The e-mail or the password is wrong.',
    tooManyAttempts: 'Too many attempts. Wait a minute and try again.',
    sessionExpired:
      'You have been signed out. Sign in again; your data is still on this device.',
    signInToDelete: 'Sign in first to delete this account.',
    deleteNeedsConnection:
      'Deleting an account needs a connection, and the server did not answer. Nothing on this phone was changed.',
    serverUnreachable:
      'The server could not be reached. Check your connection and try again.',
    serverFailed: 'The server had a problem. Try again later.',
    serverRestored:
      'The server was restored from a backup. Sync again to bring it up to date.',
    notOurServer:
      'The answer was not from a Stock Count server. Check the address, and whether this Wi-Fi needs a sign-in.',
    requestInvalid:
      'The server did not understand the app. One of them may need an update.',
    requestTooLarge: 'The server’s proxy refused the upload as too large.',
    rowInvalid: 'The value of “{{field}}” is not valid.',
    photoTooLarge: 'The photo is over {{max}} MB. Choose another.',
    photoNotJpeg: 'The photo is not a JPEG. Choose another.',
    photoNotFound: 'The photo is no longer on the server.',
  },
};
