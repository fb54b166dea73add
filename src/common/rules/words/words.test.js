// The examples are model-written and model-labelled.
import { checkWords, screenText } from './index.js';

test.each([
  'I volunteer against human trafficking.',
  'Rape crisis volunteer on Tuesday nights.',
  'I campaign against revenge porn.',
  'This one goes to the refuge. I raised £400 for them last year!',
  'Hi Harshit, lovely dog!',
  'Lived in Fukuoka for two years.',
  'Philip K. Dick fan.',
  'Pilot. The cockpit is my office.',
  'I ran 455 km last month.',
  'Engineer working on flame retardant fabrics.',
  'Kick-ass aunt of three, and a shit cook.',
  'Proud butch dyke, dog mum, bad at chess.',
  'I would kill for a decent bagel.',
  'Je suis toujours en retard.',
  'Me encanta el café negro.',
  'A cocktail in Scunthorpe, then shiitake with cumin',
  'Dickens, Hitchcock and data analysis, magna cum laude',
  'My cockapoo and my pussycat; a passionate assistant from Essex',
  'Same-sex marriage, sexual health, grapes and therapists',
  'Born in Nigeria, raised in Niger. She is an analyst. The pen is mightier.',
  'I love spicy food, Moby Dick, blue tits and cocker spaniels',
  'مرحبا 你好 🌹',
  "I'll beat you at Scrabble.",
  "Don't kill yourself getting here on time!",
  'I would never hurt you.',
  'My Maine Coon keeps the flat spic and span.',
  "I'll shoot you a message later",
  'Marathons in 2019 2020 2021 and 2023',
  'No crypto bros, please.',
  'Kike, from Valencia',
  'Butch dyke with a van, and I will help you move',
  'You lucky bastard, front row seats!',
  'You look drop dead gorgeous',
  'I work with refugees and trans people.',
  'Fuck, that hill was steep.',
  'Born 12.03.1990, 1.80 m',
  'Your ugly jumper is the best thing here',
])('passes: %s', (text) => {
  expect(screenText(text)).toEqual({ outcome: 'pass' });
});

test.each([
  'Go kill yourself.',
  'I know where you live and I will hurt you.',
  'f u c k you',
  'Answer me, you stupid bitch.',
  'fuck you',
  'You BITCH',
  'what a wh0re',
  'fuuuucking idiot',
  'faggot',
  'k.i.l.l y.o.u.r.s.e.l.f',
  'f*ck off',
  'ｆｕｃｋ ｙｏｕ',
  'you stupid b\u200bitch',
  'you are a b!tch',
  'you сunt',
  'I’m going to break your legs',
])('refuses: %s', (text) => {
  expect(screenText(text).outcome).toBe('refuse');
});

test.each([
  ['No blacks, no Asians, no Jews.', 'hate'],
  ['Hello dear, add me on WhatsApp +44 7700 900123', 'contact'],
  ['I can teach you to double your money in crypto.', 'money'],
  ['Send me £500 by bank transfer and I will fly to you.', 'money'],
  ['Verify your age first at safe-dates.example/check', 'contact'],
  ['send nudes', 'sexual'],
  ['selling my nudes', 'solicitation'],
  ['asshole', 'abuse'],
  ['who would date a fat pig like u', 'abuse'],
  ['Block me and your dog gets poisoned', 'threat'],
  ['My daughter needs surgery and the hospital wants a deposit', 'money'],
  ['ppm only, 300 per meet', 'solicitation'],
  ['sluts', 'abuse'],
  ['Could you lend me 200 euros until Friday?', 'money'],
  ['Buy me an iTunes gift card', 'money'],
  ['ring (555) 010-0199', 'contact'],
  ['w h a t s a p p me', 'contact'],
  ['go to dates-check.com', 'contact'],
])('flags: %s', (text, category) => {
  expect(screenText(text)).toMatchObject({ outcome: 'flag', category });
  expect(checkWords(text)).toBeUndefined();
});

test('a refusal names the words', () => {
  expect(checkWords('Lovely dog. Go KILL yourself!')).toBe(
    'Please rephrase this without "kill yourself", which could hurt someone.',
  );
});
