// React's `lazy` would hold its spinner for 300 ms even when the file is already here, and it never
// tries a failed download again.
import { use, useEffect, useState } from 'react';
import { OnlineContext } from '../components/feedback/OfflineBanner';
import { ErrorState, LoadingState } from '../components/feedback/StateViews';
import { Screen } from '../components/layout/Screen';
import { offlineError } from '../utils/network/errors';

/** @import { ComponentType } from 'react' */

/**
 * `load` fetches a file of screens. `screen` gives one of them, which fetches the file if need be.
 * @template {Record<string, ComponentType<never>>} Screens
 * @param {() => Promise<Screens>} fetchFile
 */
export function onDemand(fetchFile) {
  /** @type {Screens | undefined} */
  let loaded;
  const load = async () => (loaded = await fetchFile());

  /** @param {keyof Screens} name */
  const screen = (name) =>
    function OnDemand(/** @type {object} */ props) {
      const online = use(OnlineContext);
      const [file, setFile] = useState(loaded);
      const [failure, setFailure] = useState(/** @type {unknown} */ (undefined));
      useEffect(() => {
        if (!file) load().then(setFile, setFailure);
      }, [file, online]);

      const Loaded = /** @type {ComponentType | undefined} */ (file?.[name]);
      if (Loaded) return <Loaded {...props} />;
      if (!failure) return <LoadingState />;
      // After a release the file has a new name, which only a new page knows.
      const reload = online ? () => location.reload() : undefined;
      return (
        <Screen>
          <ErrorState error={online ? failure : offlineError()} onRetry={reload} />
        </Screen>
      );
    };
  return { load, screen };
}
