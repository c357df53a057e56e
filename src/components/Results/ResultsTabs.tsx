import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, maxFontScales, sizes } from '../../theme';
import { AppText } from '../Common/AppText';
import { Touchable } from '../Common/Touchable';

const TABS = [
  { tab: 'team', label: 'Team' },
  { tab: 'mine', label: 'Mine' },
] as const;

export type ResultsTab = (typeof TABS)[number]['tab'];

interface ResultsTabsProps {
  selectedTab: ResultsTab;
  onSelect: (tab: ResultsTab) => void;
}

export function ResultsTabs({ selectedTab, onSelect }: ResultsTabsProps): ReactElement {
  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map(({ tab, label }) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === selectedTab}
          onPress={() => onSelect(tab)}
          style={[styles.tab, tab === selectedTab && styles.selected]}
        >
          <AppText
            variant="bodyStrong"
            color={tab === selectedTab ? 'text' : 'secondaryText'}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin lays the underline over the header's border.
  tabs: { flexDirection: 'row', marginBottom: -1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.primary },
});
