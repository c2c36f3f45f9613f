import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PersonProfile, PersonProfileSkeleton } from '@/components/people/PersonProfile';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { hasErrorCode } from '@/lib/api/errors';
import { usePublicProfile } from '@/lib/people/queries';

export default function PersonScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const profileQuery = usePublicProfile(id);
  return profileQuery.data && !hasErrorCode(profileQuery.error, 'not_found') ? (
    <PersonProfile profile={profileQuery.data} />
  ) : (
    <FallbackScreen title="Profile" query={profileQuery} skeleton={<PersonProfileSkeleton />} />
  );
}
