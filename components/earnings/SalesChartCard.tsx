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
  const saleCount = sumBy(shownDays, (day) => day.saleCount);
  const netCents = sumBy(shownDays, (day) => day.netCents);
  const earnings = formatMoney(netCents, currency);

  return (
    <Card gap={12}>
      <Column accessible>
        <Text variant="caption" color="secondaryText">
          {period}
        </Text>
        <Row align="baseline" justify="space-between" wraps style={{ columnGap: 12 }}>
          <Text variant="stat">{earnings}</Text>
          <Text variant="label" color="accent">{`${formatCount(saleCount, 'photo')} sold`}</Text>
        </Row>
      </Column>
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
