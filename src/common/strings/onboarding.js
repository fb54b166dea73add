import { CAUSE_COUNT } from '../rules';

export const onboardingStrings = {
  progress: (/** @type {number} */ step, /** @type {number} */ count) => `Step ${step} of ${count}`,
  next: 'Continue',
  finish: 'Start meeting people',
  photosExpired: 'It’s been a while, so please add your photos again.',
  steps: {
    basics: { title: 'Let’s start with you', lead: 'You can change any of this later.' },
    bio: {
      title: 'Say a little about yourself',
      lead: 'A few honest lines give someone a reason to write. You can also leave all this for later.',
    },
    photos: { title: 'Show your best side', lead: 'Lead with a clear, recent photo of just you.' },
    causes: {
      title: 'What do you care about?',
      lead: `Pick up to ${CAUSE_COUNT.max}. People who share your causes come first in Discover.`,
    },
    place: { title: 'Where are you?', lead: 'So that we can introduce you to people nearby.' },
  },
  consent: {
    why: 'To introduce you to people, we use your causes and the genders you’d like to meet. These can reveal your sexual orientation and beliefs, and other members see your causes. To withdraw, delete your account in Settings.',
    agree: 'I agree to this use of my answers',
    later: {
      banner: 'Please confirm how we may use your answers.',
      open: 'Review',
      dialog: {
        title: 'May we use your answers?',
        confirmLabel: 'I agree',
        cancelLabel: 'Not now',
      },
    },
  },
  ideasTitle: 'Stuck? Start with one of these',
  ideas: ['A perfect Sunday is', 'I give my time to', 'I’m hoping to meet', 'Ask me about'],
};
