import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addDays } from '@/domain/calendar';
import type { Todo } from '@/domain/records';
import { useToday } from '@/shared/hooks/use-services';
import { useTheme } from '@/shared/theme/theme';
import { SIZE } from '@/shared/theme/tokens';
import { Checkbox, CHECKBOX_PADDING } from '@/shared/ui/Checkbox';
import { StrikethroughText } from '@/shared/ui/StrikethroughText';
import { getAccessibilityActionProps, SwipeRow, type SwipeAction } from '@/shared/ui/SwipeRow';
import { Touchable } from '@/shared/ui/Touchable';
import { useCheckAnimation } from '@/shared/ui/use-check-animation';
import { RowDetails } from './RowDetails';
import type { RowActions } from './use-row-actions';
import { useRowDetails, type RowContext, type RowDetail } from './use-row-details';

interface Props extends RowContext {
  todo: Todo;
  /** True while a checked row keeps its position, and so its height, among the open ones. */
  isPaused: boolean;
  actions: RowActions;
}

export const TodoRow = memo(function TodoRow({ todo, isPaused, actions, ...context }: Props): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslation(['common', 'lists']);
  const tomorrow = addDays(useToday().date, 1);
  const isCompleted = todo.completedAt !== null;
  const isAnimating = useCheckAnimation(todo.id, isCompleted);
  const allDetails = useRowDetails(todo, context);
  // A completed row keeps only the date that tells the occurrences of a repeat apart.
  const isOccurrenceDate = ({ key }: RowDetail): boolean =>
    key === 'due' && context.showsDate && todo.repeatRuleId !== null;
  const details = isCompleted && !isPaused ? allDetails.filter(isOccurrenceDate) : allDetails;

  const swipeActions: SwipeAction[] = [
    { label: t('delete'), icon: 'delete', tone: 'danger', onPress: () => actions.deleteTodo(todo.id) },
  ];
  if (!isCompleted && todo.dueDate !== tomorrow) {
    const onPress = (): void => actions.moveToTomorrow(todo.id);
    swipeActions.unshift({ label: t('lists:moveToTomorrow'), icon: 'arrowForward', tone: 'accent', onPress });
  }

  return (
    <SwipeRow itemId={todo.id} actions={swipeActions}>
      <View style={[styles.row, { backgroundColor: colors.background }]}>
        <Checkbox
          label={todo.title}
          isChecked={isCompleted}
          isAnimating={isAnimating}
          onChange={(isChecked) => actions.setCompleted(todo.id, isChecked)}
        />
        <Touchable
          label={[todo.title, ...details.map(({ label, text }) => label ?? text)].join(', ')}
          onPress={() => actions.openDetail(todo.id)}
          style={styles.body}
          {...getAccessibilityActionProps(swipeActions)}
        >
          <StrikethroughText text={todo.title} isStruck={isCompleted} isAnimating={isAnimating} numberOfLines={3} />
          {details.length > 0 && <RowDetails details={details} isDimmed={isCompleted} />}
        </Touchable>
      </View>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: SIZE.screenMargin - CHECKBOX_PADDING, paddingTop: 2 },
  body: {
    flex: 1,
    minHeight: SIZE.minTouchTarget,
    paddingLeft: 4,
    paddingRight: SIZE.screenMargin,
    paddingTop: 10,
    paddingBottom: 8,
  },
});
