export default {
  saved: {
    local: 'Saved on this phone',
    syncing: 'Syncing…',
    pending: 'Saved, not synced',
    synced: 'Synced',
    expired: 'Sign in to sync',
  },
  settings: {
    money: 'Money',
    currency: 'Currency code',
    example: 'Prices look like {{price}}',
    decimals: 'Decimal places',
    scanning: 'Scanning',
    sound: 'Beep on each scan',
    data: 'Your data',
    exportAll: 'Export all data',
    exportAllText:
      'A zip with the catalogue and every inventory as Excel files.',
  },
  account: {
    title: 'Account',
    guestText:
      'Everything works without an account. With one, your data is backed up and syncs across your devices.',
    signedOutText:
      'Signed out of {{email}}. Its data stays on this phone, and syncs when you sign in to it again.',
    expiredText:
      'Sign in to {{email}} again to keep syncing. Your data is safe on this phone.',
    tagline: 'Back up your counts and share them across your devices.',
    signIn: 'Sign in',
    signUp: 'Create account',
    signOut: 'Sign out',
    switchTo: {
      signIn: 'I already have an account',
      signUp: 'Create an account',
    },
    email: 'E-mail',
    password: 'Password',
    passwordHint: 'At least 8 characters. It cannot be reset, so keep it safe.',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    server: 'Server address',
    lastSynced: 'Last synced',
    never: 'Never',
    pending: 'Pending changes',
    syncNow: 'Sync now',
    delete: 'Delete account',
    deleteText:
      'This erases {{email}} with all its items, inventories and photos, from the server and from this phone. It cannot be undone.',
    deleteWord: 'DELETE',
    deletePrompt: 'Type {{word}} to confirm',
    deleteForever: 'Delete everything',
    deleted: 'Account deleted',
  },
  merge: {
    title: 'This account already has data',
    merge: 'Merge',
    mergeText:
      'Merging keeps both sets, and joins items that share a barcode or SKU.',
    replace: 'Replace this phone’s data',
    replaceText:
      'Replacing keeps only the account’s data, and discards from this phone: {{discarded}}.',
    items_one: '{{number}} item',
    items_other: '{{number}} items',
    inventories_one: '{{number}} inventory',
    inventories_other: '{{number}} inventories',
    lines_one: '{{number}} count line',
    lines_other: '{{number}} count lines',
  },
  accountNotes: {
    otherAccount:
      'Another account opens its own data. The data of {{email}} stays on this phone, hidden until you sign in to it again. If that account no longer exists, export all data in Settings first.',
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
    notOurServer:
      'The answer was not from a Stock Count server. Check the address, and whether this Wi-Fi needs a sign-in.',
    requestInvalid:
      'The server did not understand the app. One of them may need an update.',
    requestTooLarge: 'The server’s proxy refused the upload as too large.',
    photoTooLarge: 'The photo is over {{max}} MB. Choose another.',
    photoNotJpeg: 'The photo is not a JPEG. Choose another.',
    photoNotFound: 'The photo is no longer on the server.',
  },
};
