import { Type } from 'typebox';
import { Nullable } from '../../platform/http/schemas.js';

const Link = Type.String();

export const PublicConfig = Type.Object({
  demo: Type.Boolean(),
  providers: Type.Object({
    apple: Type.Boolean(),
    google: Nullable(
      Type.Object({ webClientId: Type.String(), iosClientId: Nullable(Type.String()) }),
    ),
  }),
  links: Type.Object({
    terms: Link,
    privacy: Link,
    communityRules: Link,
    childSafety: Link,
    support: Link,
  }),
});
