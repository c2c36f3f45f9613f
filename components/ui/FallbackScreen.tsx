import type { ComponentProps, ReactNode } from 'react';
import { StackHeader } from './Headers';
import { QueryFallback } from './QueryState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

/** A whole screen in place of one whose header or footer needs the query's data. */
export function FallbackScreen({
  title,
  ...props
}: ComponentProps<typeof QueryFallback> & { title?: string }): ReactNode {
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollContent>
        <QueryFallback {...props} />
      </ScrollContent>
    </Screen>
  );
}
