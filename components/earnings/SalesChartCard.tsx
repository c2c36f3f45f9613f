import { sumBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { BarChart } from '@/components/charts/BarChart';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/lib/api/types';
import { formatCalendarDate } from '@/lib/format/calendar-dates';
import { formatCount } from '@/lib/format/counts';
import { formatMoney } from '@/lib/format/money';

function formatTick(amount: number): string {
  return amount >= 1000 ? `${amount / 1000}k` : String(amount);
}

export function SalesChartCard({
  days,
  currency,
}: {
  days: Schemas['DayTotal'][];
  currency: string;
}): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedDay = selectedIndex === null ? undefined : days[selectedIndex];
  const shownDays = selectedDay ? [selectedDay] : days;
  const period = selectedDay
    ? formatCalendarDate(selectedDay.date, 'full')
    : `Last ${days.length} days`;
  const earnings = formatMoney(
    sumBy(shownDays, (day) => day.netCents),
    currency,
  );

  return (
    <Card gap={12}>
      <Row gap={12} align="flex-end">
        <Column flex={1}>
          <Text variant="caption" color="secondaryText">
            {period}
          </Text>
          <Text variant="stat">{earnings}</Text>
        </Column>
        <Text variant="label" color="accent">{`${formatCount(
          sumBy(shownDays, (day) => day.saleCount),
          'photo',
        )} sold`}</Text>
      </Row>
      <BarChart
        bars={days.map((day, index) => ({
          value: day.netCents / 100,
          axisLabel: index % 7 === 5 ? formatCalendarDate(day.date, 'dayAndMonth') : undefined,
        }))}
        formatTick={formatTick}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
        accessibilityLabel="Earnings by day"
        accessibilityValue={`${period}: ${earnings}`}
      />
    </Card>
  );
}
