import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

// Skia's modules read CanvasKit when they are evaluated, so the app is imported after it loads.
async function startPreview(): Promise<void> {
  await LoadSkiaWeb({ locateFile: () => '/canvaskit.wasm' });
  const { PreviewRoot } = await import('./preview-root');
  registerRootComponent(PreviewRoot);
}

void startPreview();
