import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { Credentials, User } from '@/lib/session/session';
import { callDevApi, postDevJson } from '../dev-api';

type TestAccount = Pick<User, 'email' | 'displayName' | 'roles'> & { description: string };

export function TestLogins({ onSignedIn }: { onSignedIn: () => void }): ReactNode {
  const { services, session } = useRuntime();
  const accountsQuery = useQuery({
    queryKey: ['dev', 'accounts'],
    queryFn: () => callDevApi<TestAccount[]>(`${services.apiUrl}/dev/accounts`),
    networkMode: 'always',
  });
  const signIn = useMutation({
    async mutationFn(account: TestAccount) {
      const credentials = await postDevJson<Credentials>(
        `${services.apiUrl}/dev/sessions`,
        account,
      );
      onSignedIn();
      await session.saveCredentials(credentials);
    },
  });

  return (
    <Section title="Test logins" variant="overline">
      <ErrorNotice error={signIn.error} />
      <QueryState query={accountsQuery} skeleton={<RowSkeletons rowCount={3} />}>
        {(accounts) => (
          <RowGroup>
            {accounts.map((account) => (
              <ListRow
                key={account.email}
                icon={
                  account.roles.includes('photographer') ? 'camera-outline' : 'footsteps-outline'
                }
                title={account.displayName}
                subtitle={account.description}
                onPress={() => signIn.mutate(account)}
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </Section>
  );
}
