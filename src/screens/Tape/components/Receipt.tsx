import { useRef, useState } from 'react';
import { Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { captureRef } from 'react-native-view-shot';
import { receiptPages } from '../../../core/tape/receipt';
import type { TapeEntry } from '../../../core/tape/tape';
import { useAppDispatch } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { shareFiles } from '../../../services/sharing/share';
import type { SharedFile } from '../../../services/sharing/sharedFile';
import { toastShown } from '../../../store/ui/slice';
import { PAPER, styles } from '../styles/Receipt.styles';

const TORN_EDGE = `M0 0${`l${PAPER.tooth} ${PAPER.tooth}l${PAPER.tooth} -${PAPER.tooth}`.repeat(
  PAPER.width / PAPER.tooth / 2,
)}Z`;

export interface ReceiptContent {
  entries: TapeEntry[];
  withSubtotal: boolean;
}

/** Draws the entries out of sight, a page at a time, then shares the images. */
export function Receipt({
  entries,
  withSubtotal,
  onDone,
}: ReceiptContent & { onDone(): void }) {
  const dispatch = useAppDispatch();
  const receipt = useRef<View>(null);
  const [pages] = useState(() =>
    receiptPages(entries, numberStyle, withSubtotal),
  );
  const [images, setImages] = useState<SharedFile[]>([]);
  const captured = useRef(0);
  const number = images.length + 1;

  async function capture() {
    if (captured.current === number) {
      return;
    }
    captured.current = number;
    try {
      const content = await captureRef(receipt, {
        format: 'png',
        result: 'base64',
      });
      const image: SharedFile = {
        name: `tape-${number}.png`,
        type: 'image/png',
        content,
        encoding: 'base64',
      };
      if (number < pages.length) {
        setImages([...images, image]);
        return;
      }
      await shareFiles([...images, image]);
    } catch {
      dispatch(toastShown('The tape could not be shared'));
    }
    onDone();
  }

  return (
    <View aria-hidden style={styles.offstage}>
      <View
        key={number}
        ref={receipt}
        testID="receipt"
        collapsable={false}
        style={styles.desk}
        onLayout={capture}
      >
        <View style={styles.paper}>
          <Text allowFontScaling={false} style={styles.title}>
            {pages.length > 1 ? `TAPE ${number}/${pages.length}` : 'TAPE'}
          </Text>
          {pages[number - 1]?.map(({ kind, text }, index) => (
            <Text key={index} allowFontScaling={false} style={styles[kind]}>
              {text}
            </Text>
          ))}
        </View>
        <Svg width={PAPER.width} height={PAPER.tooth}>
          <Path d={TORN_EDGE} fill={PAPER.colour} />
        </Svg>
      </View>
    </View>
  );
}
