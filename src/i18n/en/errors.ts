export const errors = {
  offline: 'Needs connection',
  timeout: 'That took too long. Try again.',
  server: 'Something went wrong on our side. Try again.',
  malformed: "Couldn't generate, try again",
  notFound: 'We couldn’t find that.',
  unexpected: 'Something went wrong. Try again.',
  changeRejected_one: 'A change wasn’t saved. {{reason}}',
  changeRejected_other: '{{count}} changes weren’t saved. {{reason}}',
  namedChangeRejected: '“{{name}}” wasn’t saved. {{reason}}',
  storageFailed:
    'This phone couldn’t save your changes. Keep Punnet open until you’re back online.',
  crash: {
    title: 'Something went wrong',
    message: 'Your lists are safe. Give it another go.',
    retry: 'Try again',
  },
  unknownRoute: {
    title: 'This link leads nowhere',
    message: 'It may be incomplete or out of date.',
    action: 'Go to your lists',
  },
} as const;
