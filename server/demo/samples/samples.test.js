import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import {
  AGE_RANGE,
  CAUSE_IDS,
  GENDERS,
  PROFILE_CHECKS,
  screenText,
} from '../../../src/common/rules/index.js';
import { SAMPLE_CHARITIES } from './charities.js';
import { drawLogo } from './logos.js';
import { SAMPLE_MEMBERS } from './members.js';
import { CAUSE_NOTES } from './people/causeNotes.js';
import { detailsOf } from './people/details.js';
import { drawPhotos } from './photos.js';

async function assertDistinctPictures(pictures, size) {
  const seen = new Set();
  for (const picture of pictures) {
    assert.doesNotMatch(picture, /NaN|undefined/);
    const { width, height } = await sharp(Buffer.from(picture)).metadata();
    assert.deepEqual([width, height], size);
    const pixels = await sharp(Buffer.from(picture)).resize(60).raw().toBuffer();
    seen.add(createHash('sha256').update(pixels).digest('hex'));
  }
  assert.equal(seen.size, pictures.length);
}

test('sample members obey the profile rules', () => {
  assert.equal(new Set(SAMPLE_MEMBERS.map(({ key }) => key)).size, 60);
  for (const member of SAMPLE_MEMBERS) {
    for (const field of ['displayName', 'bio', 'seekingGenders', 'causeIds']) {
      assert.equal(PROFILE_CHECKS[field](member[field]), undefined, `${member.key}: ${field}`);
    }
    assert.ok(member.age >= AGE_RANGE.min && member.age <= AGE_RANGE.max, member.key);
    assert.ok(
      member.causeIds.every((id) => CAUSE_IDS.includes(id)),
      member.key,
    );
  }
});

test('each has a line for a cause of theirs, and nothing that would be flagged', () => {
  for (const { key, causeIds, bio } of SAMPLE_MEMBERS) {
    const notes = Object.entries(CAUSE_NOTES[key]);
    assert.ok(notes.length && notes.every(([id]) => causeIds.includes(id)), key);
    for (const [, note] of notes) assert.equal(PROFILE_CHECKS.causeNote(note), undefined, note);
    for (const text of [bio, detailsOf(key).work, ...notes.map(([, note]) => note)]) {
      assert.equal(screenText(text).outcome, 'pass', text);
    }
  }
});

test('a newcomer of any gender, seeking any gender, finds several people', () => {
  for (const own of GENDERS) {
    for (const sought of GENDERS) {
      const found = SAMPLE_MEMBERS.filter(
        (m) => m.gender === sought && m.seekingGenders.includes(own),
      );
      assert.ok(found.length >= 4, `${own} seeking ${sought}`);
    }
  }
});

test('sample charities cover every cause', () => {
  assert.deepEqual(new Set(SAMPLE_CHARITIES.map(({ cause }) => cause)), new Set(CAUSE_IDS));
});

test('every photo renders, is repeatable and differs from the rest', async () => {
  const albums = SAMPLE_MEMBERS.map(drawPhotos);
  assert.ok(albums.every(({ length }) => length === 2 || length === 3));
  assert.deepEqual(SAMPLE_MEMBERS.map(drawPhotos), albums);
  await assertDistinctPictures(albums.flat(), [900, 1200]);
});

test('every logo renders and differs from the rest', async () => {
  await assertDistinctPictures(SAMPLE_CHARITIES.map(drawLogo), [256, 256]);
});
