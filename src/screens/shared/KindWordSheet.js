import { useState } from 'react';
import { Icon } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { useAppDispatch } from '../../redux/hooks';
import { toastShown } from '../../redux/toasts/slice';
import { toFailure } from '../../utils/network/errors';

/**
 * Asks before saying no to someone, and offers a few fixed sentences to say it with. Mount it only
 * while asking.
 * @template {string} Id
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.message
 * @param {Readonly<Record<Id, string>>} props.sentences
 * @param {{ choice: string, none: string, confirm: string, done: string }} props.labels
 * @param {(chosen: Id | undefined) => Promise<{ error?: unknown }>} props.request
 * @param {() => void} props.onDone
 * @param {() => void} props.onCancel
 */
export function KindWordSheet({ title, message, sentences, labels, request, onDone, onCancel }) {
  const dispatch = useAppDispatch();
  const [chosen, setChosen] = useState(/** @type {Id | undefined} */ (undefined));
  const [{ busy, error }, setState] = useState(
    /** @type {{ busy?: boolean, error?: string }} */ ({}),
  );

  async function confirm() {
    setState({ busy: true });
    const answer = await request(chosen);
    if (answer.error) return setState({ error: toFailure(answer.error).message });
    dispatch(toastShown(labels.done, 'success'));
    onDone();
  }

  const footer = (
    <>
      <Banner tone="error" message={error} />
      <Button variant="danger" label={labels.confirm} busy={busy} onPress={confirm} />
    </>
  );
  return (
    <Sheet visible title={title} footer={footer} onClose={() => !busy && onCancel()}>
      <Text color="textMuted">{message}</Text>
      <Card padded={false} role="radiogroup" aria-label={labels.choice}>
        {[undefined, .../** @type {Id[]} */ (Object.keys(sentences))].map((id) => (
          <ListRow
            key={id ?? 'none'}
            role="radio"
            aria-checked={id === chosen}
            disabled={busy}
            title={id ? sentences[id] : labels.none}
            trailing={
              <Icon
                name={id === chosen ? 'radio-button-on' : 'radio-button-off'}
                color={id === chosen ? 'accent' : 'borderStrong'}
              />
            }
            onPress={() => setChosen(id)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
