import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createTint, type ColorName } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useAnnouncement } from '@/lib/feedback/use-announcement';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  icon?: IconName;
  color?: ColorName;
  action?: ReactNode;
}

/** A tinted line of information inside a screen or sheet. */
export function Notice({
  message,
  icon = 'information-circle',
  color = 'accent',
  action,
}: NoticeProps): ReactNode {
  return (
    <Row gap={10} style={[styles.notice, createTint(useColors()[color])]}>
      <Icon name={icon} color={color} />
      <Text variant="row" style={styles.message}>
        {message}
      </Text>
      {action}
    </Row>
  );
}

/** Shows and announces a failed action. Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  const message = error ? getErrorMessage(error) : undefined;
  useAnnouncement(message);
  return message ? <Notice message={message} icon="alert-circle" color="danger" /> : null;
}

const styles = StyleSheet.create({
  notice: { padding: 12, borderRadius: radii.row, borderWidth: 1 },
  message: { flexGrow: 1 },
});
