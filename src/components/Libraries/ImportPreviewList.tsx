import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportSetting } from './importSettings';
import { ImportWarnings } from './ImportWarnings';
import type { ImportedRisk } from '../../api/types';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText } from '../Common/AppText';
import { Chip } from '../Common/Chip';
import { ListGroupItem } from '../Common/ListGroup';
import { RiskPreviewRow } from '../Common/RiskPreviewRow';
import { ScreenList } from '../Common/ScreenList';
import { TitleBlock } from '../Common/TitleBlock';

function formatSetting({ label, options, value }: ImportSetting): string {
  const selectedOption = options.find((option) => option.value === value);
  return selectedOption ? `${label}: ${selectedOption.label}` : label;
}

interface ImportPreviewListProps {
  sourceName: string;
  risks: readonly ImportedRisk[];
  warnings: readonly string[];
  settings: readonly ImportSetting[];
  onOpenSetting: (setting: ImportSetting) => void;
}

export function ImportPreviewList({
  sourceName,
  risks,
  warnings,
  settings,
  onOpenSetting,
}: ImportPreviewListProps): ReactElement {
  const header = (
    <View style={styles.header}>
      <TitleBlock
        title={
          risks.length > 0 ? `${formatCount(risks.length, 'risk')} found` : 'No new risks found'
        }
      >
        <AppText variant="secondary" color="secondaryText">
          {sourceName}
        </AppText>
      </TitleBlock>
      <View style={styles.settings}>
        {settings.map((setting) => (
          <Chip
            key={setting.label}
            label={formatSetting(setting)}
            isSelected={false}
            trailingIcon="chevron-down"
            onPress={() => onOpenSetting(setting)}
          />
        ))}
      </View>
      {warnings.length > 0 && <ImportWarnings warnings={warnings} />}
    </View>
  );

  return (
    <ScreenList
      data={risks}
      keyExtractor={(risk) => risk.title}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === risks.length - 1}>
          <RiskPreviewRow risk={item} />
        </ListGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  settings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
