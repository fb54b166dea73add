import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkLanguage } from './language.js';

test('abuse is caught, also in disguise', () => {
  for (const text of [
    'fuck you',
    'You BITCH',
    'what a wh0re',
    'fuuuucking idiot',
    'asshole',
    'sluts',
    'faggot',
  ]) {
    assert.match(checkLanguage(text) ?? `missed ${text}`, /rephrase/);
  }
});

test('ordinary words pass', () => {
  for (const text of [
    'A cocktail in Scunthorpe, then shiitake with cumin',
    'Dickens, Hitchcock and data analysis, magna cum laude',
    'My cockapoo and my pussycat; a passionate assistant from Essex',
    'Same-sex marriage, sexual health, grapes and therapists',
    'Born in Nigeria, I run a book club. She is an analyst. The pen is mightier.',
    'I love spicy food, Moby Dick, blue tits and cocker spaniels',
    'مرحبا 你好 🌹',
  ]) {
    assert.equal(checkLanguage(text), undefined, text);
  }
});
