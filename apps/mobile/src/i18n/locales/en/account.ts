export const account = {
  title: 'Account and data',
  signedInAs: 'Signed in as',
  status: {
    synced: { label: 'Everything is synced', message: 'Your plan and history are safe in your account.' },
    waiting: {
      label: 'Syncing your changes',
      message: 'They’re saved on this phone and on their way to your account.',
    },
    offline: {
      label: 'Offline, saved on this phone',
      message: 'Keep going as usual. Your changes will sync when you reconnect.',
    },
    failed: {
      label: 'Couldn’t sync',
      message: 'We couldn’t reach the server. Your changes are saved on this phone, and we’ll keep trying.',
    },
    rejected: { label: 'Some changes didn’t sync', message: 'Everything else is safe in your account.' },
  },
  sync: {
    title: 'Sync',
    action: 'Sync now',
    pending: 'Changes waiting',
    none: 'None',
    lastSync: 'Last updated',
    rejected_one:
      'The server didn’t accept 1 change. It’s still on this phone and in your exports, and we’ll send it again the next time Cumbre starts.',
    rejected_other:
      'The server didn’t accept {{count}} changes. They’re still on this phone and in your exports, and we’ll send them again the next time Cumbre starts.',
    factsTitle: 'How it works',
    facts: {
      offline: {
        title: 'Your phone comes first',
        message: 'Everything is saved here at once, with or without a signal.',
      },
      phones: { title: 'Use more than one', message: 'Sign in with the same email and your plan follows you.' },
      conflicts: {
        title: 'The latest edit wins',
        message: 'If two phones change the same thing, the newer one stays.',
      },
    },
  },
  restore: {
    openingTitle: 'Opening your account',
    openingMessage: 'This only happens once on each phone.',
    title: 'Restoring your data',
    progress_one: '{{percent}}% · 1 item',
    progress_other: '{{percent}}% · {{formattedCount}} items',
    offline: {
      title: 'Connect to finish setting up',
      message: 'This phone needs to download your account once. We’ll carry on as soon as you’re online.',
    },
    failed: {
      title: 'We couldn’t finish restoring',
      message: 'Your data is safe in your account. We’ll keep trying, from where we left off.',
    },
  },
  export: {
    title: 'Export',
    note: 'Exports are made on this phone, so they also work offline.',
    everything: { title: 'All your data', subtitle: 'One JSON file with everything' },
    sets: { title: 'Logged sets', subtitle: 'CSV, for spreadsheets' },
    adjustments: { title: 'Adjustment log', subtitle: 'CSV, for spreadsheets' },
    error: 'The export couldn’t be made. Check that your phone has free space, and try again.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your data is removed from this phone, and comes back when you sign in again.',
    unsyncedMessage: 'Your data stays on this phone, and syncs when you sign in here with the same email.',
    unsyncedTitle_one: '1 change hasn’t synced',
    unsyncedTitle_other: '{{count}} changes haven’t synced',
    unsyncedWarning: 'What hasn’t synced won’t appear on other phones, and is lost if you uninstall Cumbre.',
    confirmUnsynced: 'Sign out anyway',
    cancel: 'Stay signed in',
    error: 'We couldn’t sign you out. Try again.',
  },
  delete: {
    action: 'Delete account',
    subtitle: 'Removes all your data for good',
    title: 'Delete your account?',
    message: 'Export anything you want to keep first. We’ll erase from our server and your phones:',
    items: {
      training: 'Your plans, sessions and check-ins',
      nutrition: 'Your meals, pantry and food photos',
      health: 'Your health data, habits and coach chats',
    },
    acknowledgement: 'I understand this can’t be undone',
    confirm: 'Delete everything',
    cancel: 'Keep my account',
    offline: 'You’re offline. Connect so that we can erase your data from the server too.',
    error: 'We couldn’t confirm the deletion with the server, so nothing was removed from this phone. Try again.',
  },
};
