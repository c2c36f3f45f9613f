import type { ReactNode } from 'react';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { SwitchRow } from '@/components/ui/ListRow';
import { PRIVATE_RADIUS_M } from '@/lib/art/route-privacy';
import type { ArtDraft } from '@/lib/art/use-art-draft';

function getPrivacyText({ design, content }: ArtDraft): string {
  if (!design.showsRoute) return 'The route is switched off.';
  if (design.showsWholeRoute) return 'People can see where you started and finished.';
  if (content.route.length === 0)
    return `All hidden: it stays within ${PRIVATE_RADIUS_M} m of its ends.`;
  return `${PRIVATE_RADIUS_M} m around start and finish is hidden.`;
}

export function DetailsPanel(draft: ArtDraft): ReactNode {
  const { design, changeDesign } = draft;

  function renderToggle(
    label: string,
    key: 'showsRoute' | 'showsDistance' | 'showsPace',
  ): ReactNode {
    return (
      <Chip
        label={label}
        isSelected={design[key]}
        onPress={() => changeDesign({ [key]: !design[key] })}
      />
    );
  }

  function renderTimeToggle(label: string, time: 'moving' | 'elapsed'): ReactNode {
    const isSelected = design.time === time;
    return (
      <Chip
        label={label}
        isSelected={isSelected}
        onPress={() => changeDesign({ time: isSelected ? null : time })}
      />
    );
  }

  return (
    <>
      <ChipBar>
        {renderToggle('Route', 'showsRoute')}
        {renderToggle('Distance', 'showsDistance')}
        {renderToggle('Pace', 'showsPace')}
        {renderTimeToggle('Time', 'moving')}
        {renderTimeToggle('Elapsed', 'elapsed')}
      </ChipBar>
      <SwitchRow
        title="Show whole route"
        subtitle={getPrivacyText(draft)}
        isOn={design.showsRoute && design.showsWholeRoute}
        onChange={(showsWholeRoute) => changeDesign({ showsWholeRoute, showsRoute: true })}
      />
    </>
  );
}
