import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormIntro } from '@/components/auth/FormIntro';
import { NameForm } from '@/components/profile/NameForm';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { gutters } from '@/constants/layout';
import { useRuntime } from '@/contexts/RuntimeContext';
import { signOut } from '@/lib/session/sign-out';

export default function NameScreen(): ReactNode {
  const runtime = useRuntime();
  return (
    <Screen header={<StackHeader subtitle="Step 1 of 2" onBack={() => signOut(runtime)} />}>
      <ScrollContent gutter={gutters.form}>
        <FormIntro
          icon="person-outline"
          title="What should we call you?"
          message="Other people see this name. They never see your email."
        />
        <NameForm submitLabel="Continue" onSaved={() => router.navigate('/onboarding/role')} />
      </ScrollContent>
    </Screen>
  );
}
