import { lazy, useState } from 'react';

/** @import { ComponentType } from 'react' */

/**
 * `load` fetches a file of screens, and `screen` gives one of them at once.
 * @template {Record<string, ComponentType<never>>} Screens
 * @param {() => Promise<Screens>} fetchFile
 */
export function onDemand(fetchFile) {
  /** @type {Screens | undefined} */
  let loaded;
  const load = async () => (loaded = await fetchFile());

  /** @param {keyof Screens} name */
  function screen(name) {
    const from = (/** @type {Screens} */ file) => /** @type {ComponentType} */ (file[name]);
    const Fetched = lazy(async () => ({ default: from(await load()) }));
    return function OnDemand(/** @type {object} */ props) {
      // `lazy` alone would show the spinner for 300 ms even when the file is already here.
      const [Screen] = useState(() => (loaded ? from(loaded) : Fetched));
      return <Screen {...props} />;
    };
  }
  return { load, screen };
}
