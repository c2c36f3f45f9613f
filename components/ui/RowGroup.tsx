import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { Card } from './Card';

/** One card of `ListRow`s with inset dividers. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0, overflow: 'hidden' },
  divider: { height: 1, marginLeft: 14, backgroundColor: colors.border },
}));
