export const settings = {
  title: 'Settings',
  sections: {
    preferences: 'Preferences',
    data: 'Your data',
    about: 'About Cumbre',
  },
  profile: {
    title: 'Profile',
    subtitle: 'Sex, age, height and weight',
    note: 'These set your energy targets and health ranges.',
  },
  diet: {
    title: 'Diet and allergies',
    subtitle: 'For meals, swaps and the scanner',
    note: 'Planned meals that no longer fit are replaced.',
  },
  training: {
    title: 'Goal and equipment',
    subtitle: 'Date, training days and experience',
  },
  saved: 'Changes saved',
  units: {
    title: 'Units',
    metric: 'kg, km',
    imperial: 'lb, mi',
  },
  language: {
    title: 'Language',
    system: 'Automatic',
    en: 'English',
    es: 'Español',
  },
  appearance: {
    title: 'Appearance',
    system: 'Automatic',
    light: 'Light',
    dark: 'Dark',
  },
  reminders: {
    subtitle: 'Sessions, check-ins and your week',
  },
  health: {
    title: 'Health permissions',
    connected: 'Reading from {{provider}}',
    message: 'Cumbre only reads these values and never writes any. You can withdraw each permission in {{provider}}.',
    receiving: 'Data this week',
    silent: 'No data this week',
    manage: 'Manage in {{provider}}',
  },
  account: {
    title: 'Account',
    subtitle: 'Export, sign out or delete',
  },
  evidence: {
    title: 'Evidence',
    subtitle: 'The research behind each rule',
  },
  version: 'Cumbre {{version}}',
  disclaimer: {
    title: 'Health disclaimer',
    subtitle: 'Not a medical device',
    items: {
      device: {
        title: 'Not a medical device',
        body: 'Cumbre plans training and meals for healthy adults. It does not diagnose, treat or prevent any condition, and it does not replace a professional.',
      },
      before: {
        title: 'Ask first',
        body: 'If you have a medical condition, take medication, are pregnant or are recovering from an injury, talk to a professional before you start.',
      },
      stop: {
        title: 'When to stop',
        body: 'Stop and seek urgent help if you feel chest pain, faintness or unusual shortness of breath. Have pain that is strong or comes back checked.',
      },
      food: {
        title: 'Always read the label',
        body: 'Food values are estimates, and allergen data can be incomplete. With an allergy, check the packaging or ask the restaurant.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    subtitle: 'What is collected, and how to delete it',
    action: 'Export or delete my data',
    items: {
      collected: {
        title: 'What Cumbre collects',
        body: 'Your email and profile; your goals, sessions, check-ins and habits; meals, scans and coach messages; and, if you allow it, one daily value each for sleep, resting pulse, HRV, VO₂ max, distance and active energy.',
      },
      storage: {
        title: 'Where it is kept',
        body: 'On this phone, and on Cumbre’s server so that your phones stay in sync. It is encrypted in transit. It is not sold or used for advertising.',
      },
      photos: {
        title: 'Photos and products',
        body: 'A dish photo goes to Cumbre’s server to be recognised and is deleted after about a day. Product labels that you enter are shared with other users, without your name.',
      },
      crashes: {
        title: 'Crash reports',
        body: 'If the app fails, Firebase Crashlytics, by Google, receives your user number, details of your device and the place in the code. It receives no health values.',
      },
      deletion: {
        title: 'Deleting your data',
        body: 'Deleting your account, in Settings under Account, removes your records from the server and from this phone. Your other phones erase theirs when they next connect.',
      },
    },
  },
  credits: {
    title: 'Data credits',
    subtitle: 'Sources of figures and pictures',
    items: {
      ingredients: {
        title: 'Ingredients',
        body: 'US Department of Agriculture, Agricultural Research Service, Nutrient Data Laboratory. USDA National Nutrient Database for Standard Reference, Release 28. Public domain.',
      },
      dishes: {
        title: 'Dishes',
        body: 'US Department of Agriculture, Agricultural Research Service. USDA Food and Nutrient Database for Dietary Studies 2021-2023. Public domain.',
      },
      products: {
        title: 'Packaged products',
        body: 'Contains data from Open Food Facts (world.openfoodfacts.org), available under the Open Database License.',
      },
      recognition: {
        title: 'Photo recognition',
        body: 'Google’s AIY food_V1 model, under the Apache License 2.0.',
      },
      norms: {
        title: 'Health ranges',
        body: 'Sleep: Hirshkowitz et al. 2015. Resting pulse: Ostchega et al. 2011. HRV: Voss et al. 2015. VO₂ max: Kaminsky et al. 2015.',
      },
      artwork: {
        title: 'Pictures and type',
        body: 'The exercise figure is MakeHuman’s MPFB2 mesh (CC0). Icons are Ionicons (MIT), and the typeface is Inter (SIL Open Font License).',
      },
    },
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen ran into a problem. Everything you logged is safe on this phone.',
  },
};
