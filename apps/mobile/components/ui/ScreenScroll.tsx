import { useImperativeHandle, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  FlatList,
  RefreshControl,
  ScrollView,
  View,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import { space } from '@/constants/theme';
import { useTheme } from '@/lib/theme';
import { RowGroupSlice } from './Card';
import { pageStyles } from './Screen';
import { useFieldInView } from './use-field-in-view';

interface Refreshable {
  onRefresh?(): unknown;
}

function usePullToRefresh(onRefresh: Refreshable['onRefresh']) {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const refresh = async () => {
    setRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.muted}
      colors={[colors.primary]}
    />
  );
}

/** A scrolling column of cards. */
export function ScreenScroll({
  ref,
  onRefresh,
  contentContainerStyle,
  ...rest
}: ScrollViewProps & Refreshable & { ref?: Ref<ScrollView> }) {
  const fieldInView = useFieldInView();
  useImperativeHandle(ref, () => fieldInView.ref.current as ScrollView);
  return (
    <ScrollView
      {...fieldInView}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={[
        pageStyles.column,
        pageStyles.cards,
        pageStyles.scrollEnd,
        contentContainerStyle,
      ]}
      {...rest}
    />
  );
}

interface ScreenListProps<Item>
  extends Refreshable, Pick<FlatListProps<Item>, 'keyExtractor' | 'onEndReached' | 'testID'> {
  ref?: Ref<FlatList<Item>>;
  items: readonly Item[];
  renderRow(item: Item, index: number): ReactNode;
  /** Neighbouring rows of one group then share a card of their own, under a heading. */
  groups?: { of(item: Item): string; renderHeading(group: string, first: boolean): ReactNode };
  /** Cards above and below the rows, which scroll with them. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown in place of the rows: the loading, failed or empty state. */
  placeholder?: ReactElement;
}

/** A virtualised list whose rows read as one card. */
export function ScreenList<Item>({
  items,
  renderRow,
  groups,
  header,
  footer,
  placeholder,
  onRefresh,
  ...rest
}: ScreenListProps<Item>) {
  const areApart = (item: Item, neighbour?: Item) =>
    neighbour === undefined || groups?.of(item) !== groups?.of(neighbour);
  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => (
        <>
          {groups && areApart(item, items[index - 1]) && (
            <View style={{ paddingTop: index ? space.inCard : 0, paddingBottom: space.betweenCards }}>
              {groups.renderHeading(groups.of(item), index === 0)}
            </View>
          )}
          <RowGroupSlice first={areApart(item, items[index - 1])} last={areApart(item, items[index + 1])}>
            {renderRow(item, index)}
          </RowGroupSlice>
        </>
      )}
      ListHeaderComponent={
        header ? (
          <View style={[pageStyles.cards, { paddingBottom: space.betweenCards }]}>{header}</View>
        ) : null
      }
      ListFooterComponent={
        footer ? <View style={[pageStyles.cards, { paddingTop: space.betweenCards }]}>{footer}</View> : null
      }
      ListEmptyComponent={placeholder}
      initialNumToRender={14}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={[pageStyles.column, pageStyles.scrollEnd]}
      {...rest}
    />
  );
}
