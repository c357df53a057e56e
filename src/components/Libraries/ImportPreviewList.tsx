import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportSetting } from './importSettings';
import { ImportWarnings } from './ImportWarnings';
import { RiskPreviewRow } from './RiskPreviewRow';
import type { ImportedRisk } from '../../api/types';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText } from '../Common/AppText';
import { ListGroup, ListGroupItem } from '../Common/ListGroup';
import { ListRow } from '../Common/ListRow';
import { ScreenList } from '../Common/ScreenList';
import { TitleBlock } from '../Common/TitleBlock';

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
      {warnings.length > 0 && <ImportWarnings warnings={warnings} />}
      <ListGroup>
        {settings.map((setting) => (
          <ListRow
            key={setting.label}
            title={setting.label}
            trailing={
              <AppText
                variant="secondary"
                color="secondaryText"
                numberOfLines={1}
                style={styles.value}
              >
                {setting.options.find((option) => option.value === setting.value)?.label}
              </AppText>
            }
            hasChevron
            onPress={() => onOpenSetting(setting)}
          />
        ))}
      </ListGroup>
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
  header: { gap: spacing.lg, paddingBottom: spacing.lg },
  value: { maxWidth: '40%' },
});
