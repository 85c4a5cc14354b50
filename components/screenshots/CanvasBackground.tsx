import { Image, StyleSheet } from 'react-native';

import { DotGrid } from '../ui';

/** Fills its parent with the screenshot, or with dots if there is none. */
export function CanvasBackground({ screenshotUri }: { screenshotUri: string | undefined }) {
  if (!screenshotUri) return <DotGrid />;
  return (
    <Image
      aria-hidden
      source={{ uri: screenshotUri }}
      resizeMode="stretch"
      style={StyleSheet.absoluteFill}
    />
  );
}
