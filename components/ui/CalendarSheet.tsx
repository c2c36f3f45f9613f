import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { chunk, range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { formatCalendarDate, getCalendarDate } from '@/lib/format/calendar-dates';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CalendarSheetProps {
  title: string;
  selectedDate: string | null;
  onSelect: (calendarDate: string) => void;
  onClose: () => void;
}

/** Every month gets six rows, so the sheet keeps its height. */
const WEEK_COUNT = 6;

export function CalendarSheet({
  title,
  selectedDate,
  onSelect,
  onClose,
}: CalendarSheetProps): ReactNode {
  const styles = useStyles();
  const today = getCalendarDate();
  const [month, setMonth] = useState(startOfMonth(parseISO(selectedDate ?? today)));
  const days = range(WEEK_COUNT * 7).map((index) => addDays(startOfISOWeek(month), index));

  function selectDate(date: string): void {
    onSelect(date);
    onClose();
  }

  function renderDay(day: Date): ReactNode {
    const date = getCalendarDate(day);
    if (day.getMonth() !== month.getMonth()) return <View key={date} style={styles.day} />;
    const isSelected = date === selectedDate;
    return (
      <Touchable
        key={date}
        aria-label={formatCalendarDate(date, 'full')}
        aria-selected={isSelected}
        onPress={() => selectDate(date)}
        style={[styles.day, date === today && styles.today, isSelected && styles.selectedDay]}
      >
        <Text
          variant="bodyStrong"
          color={isSelected ? 'buttonLabel' : 'text'}
          maxFontSizeMultiplier={1.8}
        >
          {day.getDate()}
        </Text>
      </Touchable>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          variant="plain"
          accessibilityLabel="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="header" aria-live="polite">
          {formatCalendarDate(getCalendarDate(month), 'monthAndYear')}
        </Text>
        <IconButton
          icon="chevron-forward"
          variant="plain"
          accessibilityLabel="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <Column gap={2}>
        <Row aria-hidden>
          {days.slice(0, 7).map((day) => (
            <Text
              key={day.getDay()}
              variant="label"
              color="mutedText"
              align="center"
              style={styles.weekday}
            >
              {formatCalendarDate(getCalendarDate(day), 'weekdayInitial')}
            </Text>
          ))}
        </Row>
        {chunk(days, 7).map((week, index) => (
          <Row key={index}>{week.map(renderDay)}</Row>
        ))}
      </Column>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  weekday: { flex: 1, paddingBottom: 4 },
  day: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.buttonFill },
  selectedDay: { backgroundColor: colors.buttonFill },
}));
