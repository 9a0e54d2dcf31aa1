export default {
  saved: {
    local: 'Saved on this phone',
    syncing: 'Syncing…',
    pending: 'Saved, not synced',
    synced: 'Synced',
    expired: 'Sign in to sync',
    gone: 'Account gone',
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
    goneText:
      'The account {{email}} is no longer on its server, so nothing syncs. Its data is still on this phone: keep it without an account, create the account again, or erase it.',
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
    passwordHint:
      'At least 8 characters. Only whoever runs the server can reset it.',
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
    deleting: 'Deleting the account…',
    deleted: 'Account deleted',
  },
  password: {
    change: 'Change password',
    text: 'Your other devices will be signed out, and need the new password to sync again.',
    current: 'Current password',
    next: 'New password',
    changed: 'Password changed',
  },
  leaving: {
    pendingTitle: 'Sign out without syncing?',
    pending_one:
      '{{number}} change has not reached the server. It stays on this phone, and your other devices will not have it until you sign in here again.',
    pending_other:
      '{{number}} changes have not reached the server. They stay on this phone, and your other devices will not have them until you sign in here again.',
    asGuest: 'Use without an account',
    asGuestText:
      'The items, inventories and photos stay on this phone, no longer tied to {{email}}. You can bring them into any account later.',
    asGuestYes: 'Keep the data',
    erase: 'Erase from this phone',
    eraseText:
      'This erases the items, inventories and photos of {{email}} from this phone. What has synced stays in the account, if it still exists.',
    eraseGoneText:
      'This erases the items, inventories and photos of {{email}} from this phone. The server has no copy, so it cannot be undone.',
    erasePending_one: '{{number}} change has not synced, and will be lost.',
    erasePending_other: '{{number}} changes have not synced, and will be lost.',
    eraseYes: 'Erase',
    others: 'Other data on this phone',
    guest: 'Without an account',
  },
  merge: {
    title: 'This account already has data',
    formerTitle: 'Bring this phone’s data along?',
    formerText:
      'This phone holds the data of an earlier account with the same e-mail.',
    local: 'On this phone',
    account: 'In the account',
    merge: 'Merge',
    mergeText: 'Merging keeps both sets.',
    noneJoined: 'No item is on both sides.',
    joined_one:
      '{{number}} item is on both sides, and will be joined. The sync log will list what is not kept.',
    joined_other:
      '{{number}} items are on both sides, and will be joined. The sync log will list what is not kept.',
    currencies:
      'This phone’s prices are in {{local}}, and the account’s in {{account}}.',
    blankPrices:
      'Leave this phone’s prices blank, and list them in the sync log',
    relabelPrices: 'Only the label was wrong: keep them as {{account}}',
    replace: 'Replace this phone’s data',
    replaceText: 'Replacing discards what is on this phone.',
    items_one: '{{number}} item',
    items_other: '{{number}} items',
    inventories_one: '{{number}} inventory',
    inventories_other: '{{number}} inventories',
    lines_one: '{{number}} count line',
    lines_other: '{{number}} count lines',
  },
  accountNotes: {
    otherAccount:
      'Another account opens its own data. The data of {{email}} stays on this phone, and Settings lists it whenever you are signed out.',
  },
  syncLog: {
    notMerged: 'Not kept from this phone in the merge:',
  },
  notMerged: {
    name: 'Name: {{value}}',
    price: 'Price: {{value}}',
    unitPriceSnapshot: 'Price when counted: {{value}}',
    barcode: 'Barcode: {{value}}',
    sku: 'SKU: {{value}}',
    notes: 'Notes: {{value}}',
    packSize: 'Units in a pack: {{value}}',
    photoLocalPath: 'Its photo',
    other: '{{value}}',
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
    wrongPassword: 'The current password is wrong.',
    signInToGone:
      'This account is no longer on the server. Create it again to bring this phone’s data along. If someone already has, use their new password.',
    accountGone: 'This account is no longer on the server.',
    guestHasData:
      'This phone already has other data without an account. Open that and bring it into an account first.',
    serverTooOld: 'The server needs updating before it can do this.',
    signUpClosed: 'This server takes no new accounts. Ask whoever runs it.',
    serverFull:
      'The server is nearly full, and takes no photos or new accounts until whoever runs it makes room. Counts still sync.',
    tooManyUploads:
      'The server has too many photos waiting. This one will be sent later.',
    replyCutShort:
      'The connection dropped before the server’s answer was complete. Try again.',
    deleteUnconfirmed:
      'The server did not confirm the deletion. If it went through, this phone’s copy will be erased when it next connects.',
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
