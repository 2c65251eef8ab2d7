export const copy = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  loading: 'Loading',
  less: (label: string) => `${label}: less`,
  more: (label: string) => `${label}: more`,
  unsaved: {
    title: 'Leave without saving?',
    message: 'What you entered here has not been saved.',
    leave: 'Leave',
    stay: 'Keep editing',
  },
  problem: {
    title: "This couldn't be shown",
    message: 'Everything you logged is still on this phone.',
    retry: 'Try again',
  },
};
