/** A virtualised list of tasks in sections. A short swipe shows Delete, and a long one deletes. */
import { type ReactElement, type ReactNode, useState } from 'react';
import {
  type ListRenderItemInfo,
  type SectionListRenderItemInfo,
  useWindowDimensions,
  View,
} from 'react-native';
import { type RowMap, SwipeListView } from 'react-native-swipe-list-view';

import { useMember } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListCardSegment } from '@/components/ui/ListCard';
import { useListContentStyle } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/components/ui/theme';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { CARD_GAP, RADIUS, SPACING } from '@/constants/tokens';
import { findRecord } from '@/lib/records/collection';
import type { Task } from '@/lib/records/types';
import { deleteTask } from '@/store/task-actions';

const DELETE_BUTTON_WIDTH = 80;
/** The fraction of the screen's width that a swipe must cover to delete. */
const FULL_SWIPE_RATIO = 0.55;
/** The library's default of 2 pt turns a slightly moving tap into a swipe. */
const SWIPE_START_DISTANCE = 10;
/** Ends the row's spring once it is out of sight, so the deletion follows at once. */
const SPRING_PROPS = { friction: 12, tension: 80, restSpeedThreshold: 40, restDisplacementThreshold: 2 };

interface TaskSection {
  key: string;
  title: string;
  data: readonly Task[];
}

interface SwipeableTaskListProps {
  sections: readonly TaskSection[];
  renderTask(task: Task): ReactNode;
  emptyState: ReactElement;
  onEndReached?(): void;
}

/** Hidden from screen readers, which get the row's delete action instead. */
function DeleteButton({ onPress }: { onPress(): void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-hidden tabIndex={-1} onPress={onPress} style={styles.deleteButton}>
      <Icon name="trash-outline" color="onPrimary" />
      <AppText variant="small" color="onPrimary" maxFontSizeMultiplier={1.5}>
        {COMMON_STRINGS.delete}
      </AppText>
    </Touchable>
  );
}

export function SwipeableTaskList({
  sections,
  renderTask,
  emptyState,
  onEndReached,
}: SwipeableTaskListProps): ReactNode {
  const member = useMember();
  const styles = useStyles();
  const listContentStyle = useListContentStyle();
  const { width } = useWindowDimensions();
  const [swipedTaskId, setSwipedTaskId] = useState<string | null>(null);

  async function deleteRow(taskId: string, rows: RowMap<Task>): Promise<void> {
    const task = findRecord(member.repository.collections.getState().task, taskId);
    if (task && !(await deleteTask(member, task))) rows[taskId]?.closeRow();
    setSwipedTaskId(null);
  }

  function renderRow(row: ListRenderItemInfo<Task>): ReactElement {
    // The library's types leave out the `section` that it passes on from SectionList.
    const { item, index, section } = row as SectionListRenderItemInfo<Task>;
    return (
      <ListCardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
        <View style={item.id === swipedTaskId && styles.swipedRow}>{renderTask(item)}</View>
      </ListCardSegment>
    );
  }

  return (
    <SwipeListView<Task>
      {...SPRING_PROPS}
      useSectionList
      sections={sections}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      renderHiddenItem={({ item }, rows) => <DeleteButton onPress={() => deleteRow(item.id, rows)} />}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionHeader title={section.title} />
        </View>
      )}
      renderSectionFooter={() => <View style={styles.sectionFooter} />}
      ListEmptyComponent={emptyState}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={listContentStyle}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      initialNumToRender={16}
      windowSize={7}
      onEndReached={onEndReached}
      disableRightSwipe
      disableHiddenLayoutCalculation
      directionalDistanceChangeThreshold={SWIPE_START_DISTANCE}
      rightOpenValue={-DELETE_BUTTON_WIDTH - 2 * SPACING.sm}
      rightActivationValue={-width * FULL_SWIPE_RATIO}
      rightActionValue={-width}
      onRightAction={deleteRow}
      swipeGestureBegan={setSwipedTaskId}
      onRowDidClose={(taskId) => setSwipedTaskId((currentId) => (currentId === taskId ? null : currentId))}
      closeOnRowBeginSwipe
      // The library tracks the drag and the row's offset in JavaScript.
      useNativeDriver={false}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  sectionHeader: { paddingBottom: SPACING.sm },
  sectionFooter: { height: CARD_GAP - SPACING.xs },
  // A tap on a swiped row closes it instead of reaching its controls.
  swipedRow: { pointerEvents: 'none' },
  deleteButton: {
    flex: 1,
    width: DELETE_BUTTON_WIDTH,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: SPACING.xs,
    marginRight: SPACING.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.destructive,
  },
}));
