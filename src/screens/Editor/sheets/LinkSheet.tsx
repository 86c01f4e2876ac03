import { useState } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { TextButton } from '../../../components/buttons/TextButton';
import { Sheet } from '../../../components/overlays/Sheet';
import { ThemedText } from '../../../components/text/ThemedText';
import { writeClipboard } from '../../../services/device/clipboard';
import { QR_CODE, useStyles } from '../styles/Editor.styles';

/** A denser code is too fine for a camera to read off a phone's screen. */
const LONGEST_QR_LINK = 1200;

export interface ShownLink {
  link: string;
  /** The link under the answer and each person's amount. */
  message: string;
  qrCode: boolean;
  copied: boolean;
  /** Who can read it, and who can open it. */
  remarks: string;
}

export function LinkSheet({
  link,
  message,
  qrCode,
  copied,
  remarks,
  onClose,
}: ShownLink & { onClose(): void }) {
  const styles = useStyles();
  const fits = link.length <= LONGEST_QR_LINK;
  const [messageCopied, setMessageCopied] = useState(false);
  const linkTitle = copied ? 'Link copied' : 'Copy this link';
  const copyMessage = () =>
    writeClipboard(message).then(
      () => setMessageCopied(true),
      () => setMessageCopied(false),
    );
  return (
    <Sheet title={qrCode ? 'Scan to open' : linkTitle} onClose={onClose}>
      {qrCode && fits && (
        <View
          accessible
          role="img"
          aria-label="QR code of the link"
          style={styles.qrCode}
        >
          <QRCode value={link} ecl="L" {...QR_CODE} />
        </View>
      )}
      {qrCode && !fits && (
        <ThemedText>
          This Replay is too long for a QR code. Share its link instead.
        </ThemedText>
      )}
      {!qrCode && (
        <ThemedText
          selectable
          testID="link"
          variant="small"
          style={styles.link}
        >
          {link}
        </ThemedText>
      )}
      {!!remarks && (
        <ThemedText variant="small" tone="muted">
          {remarks}
        </ThemedText>
      )}
      <ButtonRow>
        {copied && (
          <TextButton
            look="outlined"
            label={messageCopied ? 'Message copied' : 'Copy with amounts'}
            onPress={copyMessage}
          />
        )}
        <TextButton label="Done" onPress={onClose} />
      </ButtonRow>
    </Sheet>
  );
}
