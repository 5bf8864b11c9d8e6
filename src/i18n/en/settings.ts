export const settings = {
  offline: 'Changing a setting needs a connection.',
  version: 'Punnet {{version}}',
  signIn: { continueWith: 'or continue with' },
  profile: {
    addName: 'Add your name',
    editLabel: '{{name}}, {{email}}. Edit your name',
    sheetTitle: 'Your name',
  },
  preferences: 'Preferences',
  region: {
    title: 'Region',
    detected: 'Detected from your phone',
    search: 'Search for a country',
    hint: 'Your region decides labels, brands, seasons and products.',
    selected: '{{name}}, selected',
    emptyTitle: 'No country by that name',
    emptyMessage: 'Check the spelling, or try its first letters.',
  },
  units: { title: 'Units', metric: 'Metric', imperial: 'Imperial' },
  language: 'Language',
  theme: { title: 'Theme', system: 'Auto', light: 'Light', dark: 'Dark' },
  exclusions: {
    title: 'Never suggest',
    none: 'Diet, allergies and hidden swaps',
    introduction:
      'Swaps, alternatives and recipes leave these out. On a shared list, everyone’s choices apply.',
    labelsTitle: 'Always check the label.',
    labelsMessage: 'We go by what a food usually contains, and recipes vary by brand.',
  },
  hiddenSwaps: {
    title: 'Hidden swaps',
    empty: 'When you tap “Not for us” on a swap, it waits here until you want it back.',
    insteadOf: 'Instead of {{name}}',
    restore: 'Restore',
    restoreLabel: 'Restore {{name}}',
  },
  about: { title: 'About Eco Scores', scale: 'Estimated kg of CO₂e for each kg of food.' },
  account: 'Account',
  export: { title: 'Export my data', subtitle: 'Everything we hold, as a JSON file' },
  signOut: {
    title: 'Sign out',
    confirmTitle: 'Sign out now?',
    unsent_one: '{{count}} change hasn’t been sent yet. Signing out discards it.',
    unsent_other: '{{count}} changes haven’t been sent yet. Signing out discards them.',
    confirm: 'Discard and sign out',
  },
  deletion: {
    title: 'Delete account',
    subtitle: 'Removes everything you own',
    confirmTitle: 'Delete your account?',
    message:
      'Your lists, scans, guides, recipes, photos and progress will be deleted for good. This can’t be undone.',
    sharedLists_one: 'This shared list will go for everyone on it.',
    sharedLists_other: 'These {{count}} shared lists will go for everyone on them.',
    purchases:
      'What you bought on other people’s lists stays in their totals, without your name. Partners keep their own purchases.',
    confirm: 'Delete my account',
    keep: 'Keep my account',
  },
  method: {
    title: 'How we estimate',
    formula: 'Weight × footprint per kg',
    introduction:
      'We match each item to a food, work out its weight and multiply by a published figure.',
    sourceTitle: 'Where the figures come from',
    source:
      'AGRIBALYSE is the French public database of food life cycles. We convert its figures to a kg of food as you buy it, peel and shell included. CO₂e counts every greenhouse gas, methane too.',
    stagesTitle: 'What they include',
    stages: {
      ingredients: 'Farming or fishing, animal feed, fertiliser and land clearing.',
      manufacturing: 'Milling, roasting, cheesemaking and other processing.',
      packaging: 'Making the usual packaging for that food.',
      sourcing: 'Transport to the shop, and storage there.',
    },
    score:
      'A food’s score comes from its kg of CO₂e per kg. A list’s score is its total divided by its weight, so a big saving may leave the letter unchanged.',
    swaps:
      'A swap plays the same part in a meal and saves at least 20% in the amount you’d need. It counts in Progress once it’s bought.',
    driving: 'The driving comparison uses a petrol car at 0.193 kg CO₂e per km.',
    limitsTitle: 'What they can’t tell you',
    limits: {
      averages: {
        title: 'They’re averages for France',
        detail:
          'Each figure describes a kind of food on the French market, conventionally farmed. It can’t tell brands, farms or origins apart.',
      },
      home: {
        title: 'They stop at the checkout',
        detail: 'Your trip to the shop, your fridge and your cooking aren’t counted.',
      },
      proxies: {
        title: 'Some foods borrow a figure',
        detail:
          'Where a food has none of its own we use a similar one, and name it on the item. ADEME notes that eggs are underestimated in this version.',
      },
      amounts: {
        title: 'Amounts can be assumed',
        detail: 'Without a quantity we assume a typical pack, and say so.',
      },
      unknown: {
        title: 'We don’t guess',
        detail: 'Household goods and unknown items show “Not estimated” and stay out of totals.',
      },
      carbon: {
        title: 'Carbon isn’t everything',
        detail: 'The score leaves out water, wildlife and working conditions. Guides cover those.',
      },
    },
  },
  credits: {
    title: 'Credits and licences',
    entries: {
      agribalyse: {
        title: 'Footprints',
        notice:
          'Source: ADEME, AGRIBALYSE v3.2, updated 21 August 2025. ADEME does not endorse Punnet.',
      },
      openFoodFacts: {
        title: 'Products',
        notice: 'Contains data from Open Food Facts, available under the Open Database License.',
      },
      usda: {
        title: 'Portions',
        notice:
          'Many densities and piece weights come from the US Department of Agriculture’s National Nutrient Database for Standard Reference. The others are our own estimates.',
      },
      guides: {
        title: 'Guides',
        notice:
          'Each statement about a brand links to the page that reported it, which remains its publisher’s. Advice and label summaries were written for Punnet with a language model; each label’s own site has its full standard.',
      },
      illustrations: {
        title: 'Illustrations and icons',
        notice: 'Fluent Emoji © Microsoft Corporation. Ionicons © Ionic. Both use the MIT licence:',
      },
      fonts: {
        title: 'Fonts',
        notice:
          'Inter © The Inter Project Authors. Space Grotesk © The Space Grotesk Project Authors. Both use the SIL Open Font License.',
      },
    },
  },
} as const;
