import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QRCode } from 'react-qr-code';

import { colors, radii } from '../../theme';
import { AppText } from '../Common/AppText';

const QUIET_ZONE_RATIO = 0.08;

interface JoinCodeTextProps {
  joinCode: string;
  fontSize: number;
}

export function JoinCodeText({ joinCode, fontSize }: JoinCodeTextProps): ReactElement {
  return (
    <AppText
      role="heading"
      // The spaces make a screen reader spell the code.
      aria-label={`Join code ${[...joinCode].join(' ')}`}
      variant="title"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 1.25, letterSpacing: fontSize * 0.08 }}
    >
      {joinCode}
    </AppText>
  );
}

interface JoinQrCodeProps {
  joinUrl: string;
  size: number;
}

export function JoinQrCode({ joinUrl, size }: JoinQrCodeProps): ReactElement {
  const padding = Math.round(size * QUIET_ZONE_RATIO);
  return (
    <View aria-hidden style={[styles.qrCode, { padding }]}>
      <QRCode
        value={joinUrl}
        level="M"
        size={size - 2 * padding}
        fgColor={colors.panel}
        bgColor={colors.text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  qrCode: { borderRadius: radii.control, backgroundColor: colors.text },
});
