import { createContext, memo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDrag, useHold } from '../../hooks/useGestures';
import type { useSize } from '../../hooks/useSize';
import { styles } from './styles/FormulaWindow.styles';

/** What the frame holds comes by context, so that a key renders none of its views and gestures. */
export const FrameContent = createContext<
  Partial<Record<'lines' | 'margin' | 'below', ReactNode>>
>({});

interface Props {
  testID: string;
  style?: ViewStyle;
  measured: ReturnType<typeof useSize>[1];
  onDrag(step: number): void;
  onHold(point: { x: number; y: number }): void;
}

export const FormulaFrame = memo(
  ({ testID, style, measured, onDrag, onHold }: Props) => {
    const drag = useDrag('vertical', onDrag);
    const hold = useHold(onHold);
    const { Consumer } = FrameContent;
    return (
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.area}>
          <View {...measured} style={[styles.window, style]}>
            <View>
              <GestureDetector gesture={hold}>
                <View collapsable={false} testID={testID}>
                  <Consumer>{({ lines }) => lines}</Consumer>
                </View>
              </GestureDetector>
              <Consumer>{({ margin }) => margin}</Consumer>
            </View>
          </View>
          <Consumer>{({ below }) => below}</Consumer>
        </View>
      </GestureDetector>
    );
  },
);
