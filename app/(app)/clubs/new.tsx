import type { ReactNode } from 'react';
import { ClubEditor } from '@/components/clubs/ClubEditor';

export default function NewClubScreen(): ReactNode {
  return <ClubEditor />;
}
