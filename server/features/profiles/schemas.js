import { Type } from 'typebox';
import {
  AGE_RANGE,
  CAUSE_IDS,
  DISTANCE_RANGE_KM,
  DISTANCE_UNITS,
  GENDERS,
  HEIGHT_RANGE_CM,
  PROFILE_CHOICES,
} from '../../../src/common/rules/index.js';
import { Id, Nullable, OneOf } from '../../platform/http/schemas.js';
import { OwnPhoto, Photo } from '../media/schemas.js';
import { CityText } from '../places/schemas.js';

const Gender = OneOf(GENDERS);
const CauseIds = Type.Array(OneOf(CAUSE_IDS));
const Age = Type.Integer({ minimum: AGE_RANGE.min, maximum: AGE_RANGE.max });

/** @type {<Value extends string>(values: readonly Value[]) => import('typebox').TUnsafe<Value | null>} */
const Answer = (values) => Type.Unsafe({ type: ['string', 'null'], enum: [...values, null] });

export const CauseNotes = Type.Object(
  /** @type {Record<(typeof CAUSE_IDS)[number], import('typebox').TOptional<import('typebox').TString>>} */ (
    Object.fromEntries(CAUSE_IDS.map((id) => [id, Type.Optional(Type.String())]))
  ),
  { description: 'Why a cause matters to them, by cause id. A line goes with its cause' },
);

/** What a member may add to a profile. An unanswered question is null, or empty text. */
export const OptionalDetails = Type.Object({
  lookingFor: Answer(PROFILE_CHOICES.lookingFor),
  children: Answer(PROFILE_CHOICES.children),
  smoking: Answer(PROFILE_CHOICES.smoking),
  drinking: Answer(PROFILE_CHOICES.drinking),
  work: Type.String(),
  heightCm: Nullable(Type.Integer({ minimum: HEIGHT_RANGE_CM.min, maximum: HEIGHT_RANGE_CM.max })),
  causeNotes: CauseNotes,
  favouriteCharityId: Nullable(Id),
});

/** The allow-list of what one member sees of another. */
export const Card = Type.Object({
  userId: Id,
  displayName: Type.String(),
  age: Type.Integer(),
  gender: Gender,
  bio: Type.String(),
  city: Type.String(),
  distanceKm: Type.Integer(),
  verified: Type.Boolean(),
  causeIds: CauseIds,
  ...OptionalDetails.properties,
  photos: Type.Array(Photo, {
    description: 'Empty while all are in review, or after a moderator removed the last one',
  }),
  videoUrl: Nullable(Type.String()),
  giftPending: Type.Boolean({ description: "The viewer's gift is waiting for this person" }),
});

export const FullCard = Type.Object({
  ...Card.properties,
  usuallyReplies: Type.Boolean(),
  matchId: Nullable(Id),
  giftFromThemId: Nullable(Id),
});

/** What a member tells about themselves. */
export const ProfileDetails = Type.Object({
  displayName: Type.String(),
  birthDate: Type.String({ description: 'YYYY-MM-DD' }),
  gender: Gender,
  seekingGenders: Type.Array(Gender),
  bio: Type.String(),
  photoPaths: Type.Array(Type.String()),
  causeIds: CauseIds,
});

export const Filters = Type.Object({
  ageMin: Age,
  ageMax: Age,
  maxDistanceKm: Type.Integer({ minimum: DISTANCE_RANGE_KM.min, maximum: DISTANCE_RANGE_KM.max }),
  verifiedOnly: Type.Boolean(),
});

const editable = {
  ...ProfileDetails.properties,
  ...OptionalDetails.properties,
  ...Filters.properties,
  lat: Type.Number({ minimum: -90, maximum: 90 }),
  lng: Type.Number({ minimum: -180, maximum: 180 }),
  city: CityText,
  paused: Type.Boolean(),
  giftsFromVerifiedOnly: Type.Boolean(),
  distanceUnit: OneOf(DISTANCE_UNITS),
};

export const ProfileChanges = Type.Partial(
  Type.Object({
    ...editable,
    cityId: Type.String({ pattern: '^\\d{1,9}$' }),
    consent: Type.Boolean({
      description: 'They agree to the use of whom they seek and of their causes',
    }),
  }),
  { description: 'A place is `lat` and `lng`, the `cityId` of a search result, or a `city` name' },
);

export const WholeProfile = Type.Object({
  ...ProfileChanges.properties,
  ...Type.Pick(ProfileDetails, [
    'displayName',
    'birthDate',
    'gender',
    'seekingGenders',
    'photoPaths',
    'causeIds',
  ]).properties,
  createOnly: Type.Optional(
    Type.Boolean({ description: 'Refuses with `profile_exists` in place of replacing one' }),
  ),
});

export const OwnProfile = Type.Object({ userId: Id, ...editable, photos: Type.Array(OwnPhoto) });
