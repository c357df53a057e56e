import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { JoinCodeText, JoinQrCode } from './JoinCodeParts';
import { formatInvitationText } from './joinCodes';
import { useDeviceServices } from '../../hooks/deviceServices';
import { useNotices } from '../../hooks/notices';
import { spacing } from '../../theme';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { ButtonRow } from '../Common/ButtonRow';
import { Card } from '../Common/Card';
import { Touchable } from '../Common/Touchable';

// In each layout the widest code, WWWWWW, fits beside the QR code.
const MIN_WIDTH_FOR_REGULAR_LAYOUT = 390;
const REGULAR_LAYOUT = { fontSize: 30, qrCodeSize: 112 };
const NARROW_LAYOUT = { fontSize: 23, qrCodeSize: 92 };

interface JoinCodeCardProps {
  reviewTitle: string;
  joinCode: string;
  joinUrl: string;
  onEnlarge: () => void;
}

export function JoinCodeCard({
  reviewTitle,
  joinCode,
  joinUrl,
  onEnlarge,
}: JoinCodeCardProps): ReactElement {
  const { width } = useWindowDimensions();
  const { shareText } = useDeviceServices();
  const { showNotice, showError } = useNotices();
  const layout = width >= MIN_WIDTH_FOR_REGULAR_LAYOUT ? REGULAR_LAYOUT : NARROW_LAYOUT;

  function copyCode(): void {
    setStringAsync(joinCode).then(() => showNotice('Join code copied.'), showError);
  }

  function shareInvitation(): void {
    shareText(formatInvitationText(reviewTitle, joinCode, joinUrl)).catch(showError);
  }

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText aria-hidden variant="secondary" color="secondaryText">
            Join code
          </AppText>
          <JoinCodeText joinCode={joinCode} fontSize={layout.fontSize} />
          <AppText variant="secondary" color="secondaryText">
            Anyone with it can join.
          </AppText>
        </View>
        <Touchable aria-label="Enlarge the QR code" onPress={() => onEnlarge()}>
          <JoinQrCode joinUrl={joinUrl} size={layout.qrCodeSize} />
        </Touchable>
      </View>
      <ButtonRow>
        <Button label="Copy" icon="copy" variant="outline" onPress={copyCode} />
        <Button label="Share" icon="share" onPress={shareInvitation} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
