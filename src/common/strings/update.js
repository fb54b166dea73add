export const updateStrings = {
  title: 'Time to update',
  message: 'This version of Gift Based Dating no longer works with our service.',
  kept: 'You stay signed in, and anything you haven’t sent yet goes out after the update.',
  actions: {
    appStore: 'Update in the App Store',
    playStore: 'Update on Google Play',
    page: 'Reload the page',
  },
  noLink: 'Open your phone’s app store to get the latest version.',
};
