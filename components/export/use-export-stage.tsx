import { Mutex } from 'async-mutex';
import { withTimeout } from 'es-toolkit';
import { useRef, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { Size } from '@/components/ui/MeasuredView';
import { useServices } from '@/contexts/RuntimeContext';
import type { ImageSize } from '@/lib/services/files';

const LOAD_TIMEOUT_MS = 20_000;
const LAYOUT_KEY = 'layout';

interface ExportRequest {
  sizePx: ImageSize;
  /** The capture waits for `onImageLoad` with each of these. */
  imageUris: string[];
  renderContent: (size: Size, onImageLoad: (uri: string) => void) => ReactNode;
}

interface ExportStage {
  /** Render it before the screen, which covers it: Android loads an SVG image only when drawing. */
  stage: ReactNode;
  /** Returns the URI of a temporary JPEG. */
  exportImage: (request: ExportRequest) => Promise<string>;
}

/** The first frame commits the latest change, and the second follows its drawing. */
function waitForDrawing(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

/** Draws content with one screen pixel for each exported pixel, so it is sharp at any density. */
export function useExportStage(): ExportStage {
  const { images } = useServices();
  const viewRef = useRef<View>(null);
  const [content, setContent] = useState<ReactNode>(null);
  const [mutex] = useState(() => new Mutex());

  function mountContent({ sizePx, imageUris, renderContent }: ExportRequest): Promise<void> {
    const size = {
      width: sizePx.width / PixelRatio.get(),
      height: sizePx.height / PixelRatio.get(),
    };
    const pendingKeys = new Set([LAYOUT_KEY, ...imageUris]);
    return new Promise((resolve) => {
      function markReady(key: string): void {
        pendingKeys.delete(key);
        if (pendingKeys.size === 0) resolve();
      }
      setContent(
        <View ref={viewRef} collapsable={false} onLayout={() => markReady(LAYOUT_KEY)} style={size}>
          {renderContent(size, markReady)}
        </View>,
      );
    });
  }

  async function captureContent(request: ExportRequest): Promise<string> {
    try {
      await withTimeout(() => mountContent(request), LOAD_TIMEOUT_MS);
      await waitForDrawing();
      if (!viewRef.current) throw new Error('The export stage was unmounted before its capture');
      return await images.captureView(viewRef.current, request.sizePx);
    } finally {
      setContent(null);
      await waitForDrawing();
    }
  }

  return {
    stage: (
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.stage]}>
        {content}
      </View>
    ),
    exportImage: (request) => mutex.runExclusive(() => captureContent(request)),
  };
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden', pointerEvents: 'none' },
});
