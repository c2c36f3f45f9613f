import type { ReactNode } from 'react';
import { gutters, radii } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useIsOnline } from '@/lib/api/use-is-online';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactNode {
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <Row gap={6} justify="center" role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline" size={14} color="page" />
      <Text variant="label" color="page">
        {"You're offline"}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    marginHorizontal: gutters.list,
    marginBottom: 8,
    padding: 5,
    borderRadius: radii.iconTile,
    backgroundColor: colors.secondaryText,
  },
}));
