// Catches what no single phrase does. A strong cue counts two points and a weak one counts one.
import { anyOf, phrases } from '../patterns.js';
import { CONTACT_CUES, MONEY_CUES, SOLICITATION_CUES } from './fraud.js';
import { ABUSE_CUES, HARASSMENT_CUES, HATE_CUES, THREAT_CUES } from './harm.js';

/** @import { WordsCategory } from '../index.js' */

/** A long text has more cues by chance, so it needs more points. */
const pointsToFlag = (/** @type {number} */ wordCount) => 2 + Math.floor((wordCount + 9) / 18);
/** Weak cues alone need this many points more. */
const WITHOUT_STRONG_CUE = 2;

const everyOneOf = (/** @type {string} */ list) =>
  new RegExp(phrases([anyOf(list.replaceAll('~', '[a-z]*'))]), 'g');

const THE_READER = phrases([anyOf('you, u, ur, your, youre, yourself, youd, youll, youve, ya')]);

/** Talk of one's cause or work, and play. Each takes a point away. */
const INNOCENT = everyOneOf(`
  volunteer~, campaign~, survivors?, rais(?:ed|ing|e), fundrais~, sponsor~, awareness, advocate, activist, against, rights, proud, hotline, helpline,
  worker, by trade, used to, i (?:work|teach|run|study|investigate|help), nurse, teacher, by day, research~, marathon, my treat, on me, split, my half, ha(?:ha)+, jk, kidding, love (?:it|that|this),
  lucky, jammy, cheeky, thanks?(?! to), cute, adorable, amazing, beautiful(?= [a-z]), brilliant, hilarious, legend, game, golf, kart, chess, scrabble, quiz, buys,
  coffees?, pizza, tacos?, dinner, drinks, ice cream, movies?, films?, books?, band, garden~, plants?, recipe, rescue, foster~, my (?:cat|dog|nan), im (?:a|an|such)`);

/** @type {{ category: WordsCategory, cues: { strong: string, weak: string }, isAimed?: boolean }[]} */
const TOPICS = [
  { category: 'threat', cues: THREAT_CUES, isAimed: true },
  { category: 'hate', cues: HATE_CUES },
  { category: 'abuse', cues: ABUSE_CUES, isAimed: true },
  { category: 'abuse', cues: HARASSMENT_CUES, isAimed: true },
  { category: 'money', cues: MONEY_CUES },
  { category: 'solicitation', cues: SOLICITATION_CUES },
  { category: 'contact', cues: CONTACT_CUES },
];

const SCORERS = TOPICS.map(({ cues, ...topic }) => ({
  ...topic,
  strong: everyOneOf(cues.strong),
  weak: everyOneOf(cues.weak),
}));

/**
 * The topic with the most points, if it has enough.
 * @param {string} words as `plainWords` gives them
 * @returns {{ category: WordsCategory, excerpt: string } | undefined}
 */
export function weighCues(words) {
  const find = (/** @type {RegExp} */ pattern) => [...new Set(words.match(pattern))];
  const innocence = find(INNOCENT).length;
  const scores = SCORERS.map(({ category, strong, weak, isAimed }) => {
    const strongCues = find(strong);
    const weakCues = find(weak);
    // Rude words that are aimed at nobody are only swearing.
    const aim = isAimed ? (THE_READER.test(words) ? 1 : -1) : 0;
    const doubt = innocence + (strongCues.length ? 0 : WITHOUT_STRONG_CUE);
    const points = 2 * strongCues.length + weakCues.length + aim - doubt;
    return { category, points, excerpt: [...strongCues, ...weakCues].slice(0, 5).join(' … ') };
  });
  const [top] = scores.sort((a, b) => b.points - a.points);
  if (top.points < pointsToFlag(words.split(' ').length)) return undefined;
  return { category: top.category, excerpt: top.excerpt };
}
