import { router, usePathname, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MeasureText } from '@/components/runs/Stat';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { formatInteger } from '@/lib/format/counts';
import type { Author, PublicProfile } from '@/lib/people/queries';

interface ProfileHeaderProps {
  person: Author;
  /** Undefined until the counts have loaded. */
  profile: PublicProfile | undefined;
  subtitle: string;
  /** Replaces the plain avatar. */
  avatar?: ReactNode;
  action?: ReactNode;
}

export const PROFILE_AVATAR_SIZE = 84;

function CountLink({
  label,
  count,
  href,
}: {
  label: string;
  count?: number;
  href: Href;
}): ReactNode {
  const isCurrentScreen = usePathname() === href;
  const countText = count === undefined ? '–' : formatInteger(count);
  return (
    <Touchable
      aria-label={`${label}: ${countText}`}
      role={isCurrentScreen ? 'summary' : 'button'}
      disabled={isCurrentScreen}
      onPress={() => router.navigate(href)}
      style={useStyles().count}
    >
      <MeasureText value={countText} />
      <Text variant="caption" color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ProfileHeader({
  person,
  profile,
  subtitle,
  avatar,
  action,
}: ProfileHeaderProps): ReactNode {
  const styles = useStyles();
  const { id, displayName, avatarUrl } = person;
  return (
    <Column gap={16}>
      <Row gap={14}>
        {avatar ?? <Avatar name={displayName} url={avatarUrl} size={PROFILE_AVATAR_SIZE} />}
        <Column flex={1} gap={2} align="flex-start">
          <Text role="heading" variant="sheetTitle" numberOfLines={3} maxFontSizeMultiplier={1.2}>
            {displayName}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </Text>
          {profile?.followsCaller && (
            <View style={styles.badge}>
              <Badge label="Follows you" />
            </View>
          )}
        </Column>
        {action}
      </Row>
      <Card style={styles.counts}>
        <CountLink label="Posts" count={profile?.postCount} href={`/people/${id}`} />
        <View style={styles.divider} />
        <CountLink
          label="Followers"
          count={profile?.followerCount}
          href={`/people/${id}/follows?list=followers`}
        />
        <View style={styles.divider} />
        <CountLink
          label="Following"
          count={profile?.followingCount}
          href={`/people/${id}/follows?list=following`}
        />
      </Card>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: { marginTop: 4 },
  counts: { flexDirection: 'row', padding: 0 },
  count: { flex: 1, alignItems: 'center', paddingVertical: 10, paddingHorizontal: 4 },
  divider: { width: 1, marginVertical: 14, backgroundColor: colors.border },
}));
