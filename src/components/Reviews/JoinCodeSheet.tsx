import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { JoinCodeText, JoinQrCode } from './JoinCodeParts';
import { spacing } from '../../theme';
import { AppText } from '../Common/AppText';
import { Sheet } from '../Common/Sheet';

interface JoinCodeSheetProps {
  joinCode: string;
  joinUrl: string;
  onClose: () => void;
}

/** The QR code and join code, large enough to show across a table. */
export function JoinCodeSheet({ joinCode, joinUrl, onClose }: JoinCodeSheetProps): ReactElement {
  const { width, height } = useWindowDimensions();

  return (
    <Sheet label="Scan to join" onClose={onClose}>
      <View style={styles.content}>
        <AppText role="heading" variant="subtitle">
          Scan to join
        </AppText>
        <JoinQrCode joinUrl={joinUrl} size={Math.min(width * 0.8, height * 0.5)} />
        <AppText color="secondaryText" align="center">
          Or tap “Join with code” and enter
        </AppText>
        <JoinCodeText joinCode={joinCode} fontSize={40} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.md },
});
