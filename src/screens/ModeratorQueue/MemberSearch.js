import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { moderationStrings } from '../../common/strings/moderation';
import { size, space } from '../../common/theme';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/StateViews';
import { TextField } from '../../components/forms/TextField';
import { PagedList } from '../../components/lists/PagedList';
import { useFindMembersInfiniteQuery } from '../../redux/moderation/moderatedMembersApi';
import { MemberRow } from '../shared/moderation/MemberRow';

/** It searches when asked and not while typing, since each result is logged. */
export function MemberSearch() {
  const [text, setText] = useState('');
  const [sought, setSought] = useState('');
  const found = useFindMembersInfiniteQuery(sought, { skip: !sought });
  const search = () => setSought(text.trim());

  return (
    <View style={styles.tab}>
      <View style={styles.form}>
        <TextField
          label={moderationStrings.searchLabel}
          hint={moderationStrings.searchHint}
          value={text}
          onChangeText={setText}
          onSubmitEditing={search}
          maxLength={320}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
        />
        <Button label={moderationStrings.search} onPress={search} />
      </View>
      {Boolean(sought) && (
        <PagedList
          query={found}
          keyExtractor={({ userId }) => userId}
          renderItem={({ item }) => <MemberRow member={item} />}
          empty={
            <EmptyState
              icon="search-outline"
              title={moderationStrings.nobodyFound}
              message={moderationStrings.nobodyFoundMessage}
            />
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, width: '100%', maxWidth: size.column },
  form: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
