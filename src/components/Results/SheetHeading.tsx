import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../Common/AppText';

interface SheetHeadingProps {
  title: string;
  subtitle: string;
}

export function SheetHeading({ title, subtitle }: SheetHeadingProps): ReactElement {
  return (
    <View>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText variant="secondary" color="secondaryText">
        {subtitle}
      </AppText>
    </View>
  );
}
