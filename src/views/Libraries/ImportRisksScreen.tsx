import { useState, type ReactElement } from 'react';

import { getErrorMessage } from '../../api/errors';
import type { ImportRequest, ImportSource } from '../../api/imports';
import type { ImportPreview } from '../../api/types';
import { Screen } from '../../components/Common/Screen';
import { ScreenHeader } from '../../components/Common/ScreenHeader';
import { useDiscardGuard } from '../../components/Common/useDiscardGuard';
import { ImportConfirmation } from '../../components/Libraries/ImportConfirmation';
import { ImportSourceForm } from '../../components/Libraries/ImportSourceForm';
import { usePreviewImport } from '../../hooks/libraries';
import { useNotices } from '../../hooks/notices';

interface LoadedImport {
  source: ImportSource;
  preview: ImportPreview;
}

export function ImportRisksScreen(): ReactElement {
  const previewImport = usePreviewImport();
  const { showError } = useNotices();
  const [pastedText, setPastedText] = useState('');
  const [loadedImport, setLoadedImport] = useState<LoadedImport>();
  const { closeForm } = useDiscardGuard(pastedText !== '' || loadedImport !== undefined);

  function loadPreview(request: ImportRequest, onError?: (error: unknown) => void): void {
    previewImport.mutate(request, {
      onSuccess: (preview) => setLoadedImport({ source: request.source, preview }),
      onError,
    });
  }

  if (loadedImport) {
    return (
      <ImportConfirmation
        {...loadedImport}
        isLoading={previewImport.isPending}
        onChangeLayout={(layout) => loadPreview({ source: loadedImport.source, layout }, showError)}
        onBack={() => {
          previewImport.reset();
          setLoadedImport(undefined);
        }}
        onImported={closeForm}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title="Import risks" />}>
      <ImportSourceForm
        pastedText={pastedText}
        onChangePastedText={setPastedText}
        requestedSource={previewImport.variables?.source}
        isLoading={previewImport.isPending}
        errorMessage={previewImport.isError ? getErrorMessage(previewImport.error) : undefined}
        onSubmit={(source) => loadPreview({ source })}
      />
    </Screen>
  );
}
