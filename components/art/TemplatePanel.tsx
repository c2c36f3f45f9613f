import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipBar } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { ThumbnailOption } from '@/components/ui/ThumbnailOption';
import { ART_THUMBNAIL_SIZE, artColors } from '@/constants/art';
import { radii } from '@/constants/layout';
import { ART_TEMPLATES, resolveDesign, type ArtTemplate } from '@/lib/art/design';
import type { ArtDraft } from '@/lib/art/use-art-draft';
import { useIsPro } from '@/lib/subscription/pro-gate';
import { ArtCanvas } from './ArtCanvas';

export function TemplatePanel({
  design,
  crop,
  content,
  choices,
  changeDesign,
}: ArtDraft): ReactNode {
  const isPro = useIsPro();
  return (
    <ChipBar>
      {(Object.keys(ART_TEMPLATES) as ArtTemplate[]).map((template) => {
        const { name, isFree } = ART_TEMPLATES[template];
        const isLocked = !isFree && !isPro;
        const templateDesign = resolveDesign({ ...choices, template });
        return (
          <ThumbnailOption
            key={template}
            label={name}
            accessibilityLabel={isLocked ? `${name}, Pro` : name}
            isSelected={template === design.template}
            onPress={() => changeDesign({ template })}
          >
            <ArtCanvas
              design={templateDesign}
              crop={crop}
              content={{ ...content, accent: templateDesign.accent }}
              width={ART_THUMBNAIL_SIZE.width}
              photoProps={{ allowDownscaling: true }}
            />
            {isLocked && (
              <View style={styles.lock}>
                <Icon name="lock-closed" size={11} color="record" />
              </View>
            )}
          </ThumbnailOption>
        );
      })}
    </ChipBar>
  );
}

const styles = StyleSheet.create({
  lock: {
    position: 'absolute',
    top: 3,
    right: 3,
    padding: 4,
    borderRadius: radii.pill,
    backgroundColor: artColors.panel,
  },
});
