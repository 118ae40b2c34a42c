import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LayoutChangeEvent} from 'react-native';

interface IllustrationCanvasProps {
  children: ReactNode;
}

const CANVAS_WIDTH = 380;
const CANVAS_HEIGHT = 300;

/** Centers decorative views on a fixed-size canvas, scaled down to the available space. */
export function IllustrationCanvas({
  children,
}: IllustrationCanvasProps): ReactElement {
  const [scale, setScale] = useState(1);

  function fitCanvas({nativeEvent: {layout}}: LayoutChangeEvent): void {
    setScale(
      Math.min(layout.width / CANVAS_WIDTH, layout.height / CANVAS_HEIGHT, 1),
    );
  }

  return (
    <View aria-hidden onLayout={fitCanvas} style={styles.container}>
      <View style={[styles.canvas, {transform: [{scale}]}]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 140,
  },
  canvas: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: CANVAS_WIDTH,
    height: CANVAS_HEIGHT,
  },
});
