import { useNavigation } from '@react-navigation/native';
import { counted, inOrderOfApplication, nextUse } from '@skingrade/core';
import Plus from 'lucide-react-native/icons/plus';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useReadShelfAhead, useShelf } from '../../data/routine/shelf';
import { searchTextOf } from '../../data/routine/shelf-products';
import { useRoutine } from '../../data/routine/store';
import { Button, IconButton } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Card, Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { matchesWords, SEARCH_FROM } from '../../ui/product/ShelfList';
import { Heading, Text } from '../../ui/Text';
import { useLargeText } from '../../ui/text-scale';
import { GUTTER, space } from '../../ui/theme';
import { EmptyShelf } from './EmptyShelf';
import { ShelfRow } from './ShelfRow';

const PLAN_FROM = 2;

export function ShelfScreen() {
  const navigation = useNavigation();
  const shelf = useShelf();
  const view = useRoutine();
  useReadShelfAhead();
  const largeText = useLargeText();
  const [search, setSearch] = useState('');
  const add = () => navigation.navigate('NewShelfItem');

  if (!shelf || !view) return <Screen title="Shelf" />;
  if (shelf.length === 0) {
    return (
      <Screen title="Shelf">
        <EmptyShelf onAdd={add} />
      </Screen>
    );
  }

  const searchable = shelf.length >= SEARCH_FROM;
  const used = view.inUse.filter(({ id }) => nextUse(view.routine, id, view.today));
  const found =
    searchable && search !== '' ? shelf.filter((entry) => matchesWords(searchTextOf(entry), search)) : shelf;
  const sections = [
    {
      title: 'In your routine',
      data: inOrderOfApplication(used).flatMap(({ id }) => found.filter(({ item }) => item.id === id)),
    },
    {
      title: 'Not in your routine',
      data: found.filter(({ item }) => !used.some(({ id }) => id === item.id)),
    },
  ].filter(({ data }) => data.length > 0);
  const planButton = shelf.length >= PLAN_FROM && (
    <Button
      kind={used.length === 0 ? 'primary' : 'quiet'}
      icon={WandSparkles}
      label="Plan my cycle"
      onPress={() => navigation.navigate('PlanCycle')}
    />
  );

  return (
    <Screen
      title="Shelf"
      overline={counted(shelf.length, 'product')}
      action={
        largeText ? (
          <IconButton icon={Plus} label="Add a product" onPress={add} />
        ) : (
          <Button kind="secondary" icon={Plus} label="Add" spokenLabel="Add a product" onPress={add} />
        )
      }
      scroll={false}
    >
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        windowSize={7}
        keyExtractor={({ item }) => item.id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Stack>
            {used.length === 0 && planButton}
            {searchable && (
              <Field label="Search your shelf" value={search} onChangeText={setSearch} autoCorrect={false} />
            )}
          </Stack>
        }
        ListEmptyComponent={<Text color="muted">Nothing matches. Try fewer letters.</Text>}
        ListFooterComponent={<Stack style={styles.footer}>{used.length > 0 && planButton}</Stack>}
        renderSectionHeader={({ section }) => (
          <Heading variant="overline" color="muted" style={styles.heading}>
            {section.title}
          </Heading>
        )}
        renderItem={({ item }) => (
          <Card style={styles.card}>
            <ShelfRow entry={item} view={view} />
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: space.xxl },
  heading: { paddingTop: space.lg, paddingBottom: space.sm },
  card: { padding: 0, marginBottom: space.sm },
  footer: { paddingTop: space.md },
});
