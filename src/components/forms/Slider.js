import { Field } from './Field';
import { SliderTrack } from './SliderTrack';
import { Text } from '../basics/Text';

/** @param {import('./SliderTrack').SliderProps} props */
export function Slider(props) {
  const value = (
    <Text variant="label" color="accent" aria-hidden>
      {props.valueText}
    </Text>
  );
  return (
    <Field label={props.label} aside={value}>
      <SliderTrack {...props} />
    </Field>
  );
}
