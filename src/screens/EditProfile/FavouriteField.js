import { useController } from 'react-hook-form';
import { commonStrings } from '../../common/strings/common';
import { detailStrings as strings } from '../../common/strings/profileDetails';
import { Banner } from '../../components/feedback/Banner';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Select } from '../../components/forms/Select';
import { useGetCharitiesQuery } from '../../redux/charities/charitiesApi';

const NONE = 'none';

/** @param {{ control: import('../../common/forms/profile').ProfileControl }} props */
export function FavouriteField({ control }) {
  const { field, fieldState } = useController({ control, name: 'favouriteCharityId' });
  const { data: charities, isError, refetch } = useGetCharitiesQuery();
  if (!charities && !isError) return <Skeleton height={80} />;
  if (!charities) {
    const retry = { label: commonStrings.retry, onPress: refetch };
    return <Banner message={strings.charitiesMissing} action={retry} />;
  }

  const value = field.value ?? NONE;
  const options = [
    { value: NONE, label: strings.noFavourite },
    ...charities
      .map(({ id, name }) => ({ value: id, label: name }))
      .sort((one, other) => one.label.localeCompare(other.label)),
  ];
  if (!options.some((option) => option.value === value)) {
    options.push({ value, label: strings.unlistedFavourite });
  }
  return (
    <Select
      label={strings.favourite}
      hint={strings.favouriteHint}
      error={fieldState.error?.message}
      options={options}
      value={value}
      onChange={(id) => field.onChange(id === NONE ? null : id)}
    />
  );
}
