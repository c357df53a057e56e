import { useState, type ReactElement } from 'react';

import { ImportPreviewList } from './ImportPreviewList';
import { getImportSettings, type ImportSetting } from './importSettings';
import type { ImportSource } from '../../api/imports';
import type { ImportLayout, ImportPreview } from '../../api/types';
import { selectAddableRisks, useLibraryDraft } from '../../stores/libraryDraft';
import { formatCount } from '../../utils/text';
import { Button } from '../Common/Button';
import { OptionSheet } from '../Common/OptionSheet';
import { Screen, ScreenFooter } from '../Common/Screen';
import { BackButton, ScreenHeader } from '../Common/ScreenHeader';
import { useBackHandler } from '../Common/useBackHandler';

interface ImportConfirmationProps {
  source: ImportSource;
  preview: ImportPreview;
  isLoading: boolean;
  onChangeLayout: (layout: ImportLayout) => void;
  onBack: () => void;
  onImported: () => void;
}

/** The import's second step: check the risks, adjust how they are read, and add them. */
export function ImportConfirmation({
  source,
  preview,
  isLoading,
  onChangeLayout,
  onBack,
  onImported,
}: ImportConfirmationProps): ReactElement {
  const { risks, addRisks } = useLibraryDraft();
  // Without this snapshot, the added risks would show as duplicates while the screen closes.
  const [existingRisks] = useState(risks);
  const [openSetting, setOpenSetting] = useState<ImportSetting>();
  const { addableRisks, warnings } = selectAddableRisks(existingRisks, preview.risks);
  useBackHandler(onBack);

  function importRisks(): void {
    addRisks(addableRisks);
    onImported();
  }

  const header = <ScreenHeader title="Import risks" leading={<BackButton onPress={onBack} />} />;

  const footer = (
    <ScreenFooter>
      {addableRisks.length > 0 ? (
        <Button
          label={`Add ${formatCount(addableRisks.length, 'risk')}`}
          icon="plus"
          isLoading={isLoading}
          onPress={importRisks}
        />
      ) : (
        <Button label="Try another file or list" variant="outline" onPress={onBack} />
      )}
    </ScreenFooter>
  );

  const sheet = openSetting && (
    <OptionSheet
      title={openSetting.label}
      options={openSetting.options}
      value={openSetting.value}
      onChange={(index) => onChangeLayout(openSetting.getLayout(index))}
      onClose={() => setOpenSetting(undefined)}
    />
  );

  return (
    <Screen header={header} footer={footer} sheet={sheet}>
      <ImportPreviewList
        sourceName={'file' in source ? source.file.name : 'Pasted text'}
        risks={addableRisks}
        warnings={[...preview.warnings, ...warnings]}
        settings={getImportSettings(preview)}
        onOpenSetting={setOpenSetting}
      />
    </Screen>
  );
}
