/** Every query key. A feature's keys share their first element, so one prefix invalidates them. */
export const queryKeys = {
  account: {
    all: ['account'],
    profile: ['account', 'profile'],
    summary: ['account', 'summary'],
  },
} as const;
