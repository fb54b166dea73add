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
  minimumAppVersion: Type.String({ description: 'An older app is refused with `update_required`' }),
  storeLinks: Type.Object({ appStore: Nullable(Link), playStore: Nullable(Link) }),
  links: Type.Object({
    terms: Link,
    privacy: Link,
    communityRules: Link,
    childSafety: Link,
    support: Link,
  }),
});
