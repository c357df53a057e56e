import type { ReactElement } from 'react';

import type { ImportSource } from '../../api/imports';
import { MAX_UPLOAD_MEGABYTES } from '../../config/limits';
import { useDeviceServices } from '../../hooks/deviceServices';
import { useNotices } from '../../hooks/notices';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { Card } from '../Common/Card';
import { ErrorText } from '../Common/ErrorText';
import { ScreenScrollView } from '../Common/ScreenScrollView';
import { TextField } from '../Common/TextField';

interface ImportSourceFormProps {
  pastedText: string;
  onChangePastedText: (text: string) => void;
  /** The source that `isLoading` and `errorMessage` refer to. */
  requestedSource: ImportSource | undefined;
  isLoading: boolean;
  errorMessage: string | undefined;
  onSubmit: (source: ImportSource) => void;
}

export function ImportSourceForm({
  pastedText,
  onChangePastedText,
  requestedSource,
  isLoading,
  errorMessage,
  onSubmit,
}: ImportSourceFormProps): ReactElement {
  const { pickFile } = useDeviceServices();
  const { showError } = useNotices();
  const isFileRequested = requestedSource !== undefined && 'file' in requestedSource;

  function chooseFile(): void {
    pickFile().then((file) => file && onSubmit({ file }), showError);
  }

  return (
    <ScreenScrollView>
      <Card>
        <AppText role="heading" variant="heading">
          Bring your risk register
        </AppText>
        <AppText color="secondaryText">
          An Excel, CSV or TSV file of up to {MAX_UPLOAD_MEGABYTES} MB, just as it is. You check the
          risks before anything is added.
        </AppText>
        <Button
          label="Choose a file"
          icon="upload"
          isLoading={isLoading && isFileRequested}
          onPress={chooseFile}
        />
        {isFileRequested && <ErrorText message={errorMessage} />}
      </Card>
      <TextField
        label="Or paste rows or a list"
        placeholder="One risk on each line"
        value={pastedText}
        onChangeText={onChangePastedText}
        error={isFileRequested ? undefined : errorMessage}
        multiline
      />
      <Button
        label="Preview"
        icon="eye"
        variant="outline"
        isDisabled={pastedText.trim() === ''}
        isLoading={isLoading && !isFileRequested}
        onPress={() => onSubmit({ text: pastedText })}
      />
    </ScreenScrollView>
  );
}
