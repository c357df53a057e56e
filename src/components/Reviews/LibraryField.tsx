import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { formatDeckSize } from './reviewForm';
import type { LibrarySummary } from '../../api/types';
import type { RootNavigation } from '../../navigation/types';
import { Field } from '../Common/Field';
import { ListGroup } from '../Common/ListGroup';
import { ListRow } from '../Common/ListRow';
import { LibraryIcon } from '../Libraries/LibraryIcon';

interface LibraryFieldProps {
  /** Undefined until the libraries have loaded. The picker offers the retry. */
  library: LibrarySummary | undefined;
  error: string | undefined;
}

export function LibraryField({ library, error }: LibraryFieldProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const title = library?.name ?? 'Choose a library';
  const subtitle = library ? formatDeckSize(library.riskCount) : 'The risks to swipe through';

  function openPicker(): void {
    Keyboard.dismiss();
    navigation.navigate('LibraryPicker', { selectedLibraryId: library?.id });
  }

  return (
    <Field label="Library" error={error}>
      <ListGroup>
        <ListRow
          aria-label={`Library: ${title}, ${subtitle}`}
          leading={<LibraryIcon builtInKey={library?.builtInKey ?? null} />}
          title={title}
          subtitle={subtitle}
          hasChevron
          onPress={openPicker}
        />
      </ListGroup>
    </Field>
  );
}
